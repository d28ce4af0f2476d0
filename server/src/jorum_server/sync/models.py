from datetime import datetime

from sqlalchemy import Index, Text, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from jorum_server.account.models import UserId
from jorum_server.database import Base


class StoredRecord(Base):
    """A record's JSON, which responses embed unparsed, and the fields that queries need."""

    __tablename__ = "records"
    __table_args__ = (
        Index("ix_records_user_id_changed_at", "user_id", "changed_at"),
        Index("ix_records_tombstones", "changed_at", postgresql_where=text("deleted")),
        Index(
            "ix_records_user_id_photo_id",
            "user_id",
            "photo_id",
            postgresql_where=text("photo_id IS NOT NULL"),
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # "<type>/<key>". The C collation compares bytes, which is faster than a locale's rules.
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # The client's time of the edit, which decides conflicts.
    updated_at: Mapped[datetime]
    # The server's time of the write: unique per user and increasing in commit order.
    changed_at: Mapped[datetime]
    deleted: Mapped[bool]
    # NULL for a tombstone, which does not keep its photo in use.
    photo_id: Mapped[str | None] = mapped_column(Uuid(as_uuid=False))
    body: Mapped[str]
