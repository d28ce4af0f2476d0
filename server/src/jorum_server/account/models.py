from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from jorum_server.database import Base
from jorum_server.limits import MAX_RECORDS_PER_USER

UserId = Annotated[int, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    """An account. Every write to its records or photos locks this row first."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint(f"record_count <= {MAX_RECORDS_PER_USER}", "record_quota"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # The API's userId. It is replaced after a restore, which makes devices upload everything.
    public_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    email: Mapped[str] = mapped_column(unique=True)
    # The last changed_at assigned to one of the user's records.
    changed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The newest changed_at among the user's purged tombstones.
    purged_until: Mapped[datetime | None]
    record_count: Mapped[int] = mapped_column(server_default="0")
