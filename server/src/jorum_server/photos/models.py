from datetime import datetime

from sqlalchemy import Uuid
from sqlalchemy.orm import Mapped, mapped_column

from jorum_server.account.models import UserId
from jorum_server.database import Base


class Photo(Base):
    __tablename__ = "photos"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    size_bytes: Mapped[int]
    # When the purge job first found no journal entry with this photoId.
    unused_since: Mapped[datetime | None]
