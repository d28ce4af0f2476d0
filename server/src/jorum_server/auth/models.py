from datetime import datetime

from sqlalchemy import Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from jorum_server.account.models import UserId
from jorum_server.database import Base


class UserSession(Base):
    __tablename__ = "sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    code_hmac: Mapped[bytes]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class CodeRequest(Base):
    """One request for a code, kept for as long as a rate limit counts it."""

    __tablename__ = "code_requests"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # NULL once sending has failed, so that the request counts against the client IP only.
    email_hmac: Mapped[bytes | None] = mapped_column(index=True)
    client_hmac: Mapped[bytes] = mapped_column(index=True)
    requested_at: Mapped[datetime]
