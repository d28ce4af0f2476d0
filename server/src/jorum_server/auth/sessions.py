"""Bearer-token sessions."""

import secrets
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import Interval, bindparam, delete, func, insert, select, type_coerce, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from jorum_server.account.models import User
from jorum_server.auth.hashing import hash_token
from jorum_server.auth.models import UserSession
from jorum_server.database import execute_statement
from jorum_server.errors import UnauthenticatedError
from jorum_server.limits import SESSION_IDLE_LIFETIME

# last_used_at is written at most this often, so that most pulls write nothing.
RENEWAL_INTERVAL = timedelta(days=1)

_IDLE_TIME = type_coerce(func.now() - UserSession.last_used_at, Interval)
_SELECT_SESSION = (
    select(User.id, User.changed_at, _IDLE_TIME)
    .join_from(UserSession, User)
    .where(UserSession.token_hash == bindparam("token_hash"))
)


class AuthenticatedUser(NamedTuple):
    id: int
    # Read with the session, so that a pull with nothing new needs no second query.
    changed_at: datetime
    token_hash: bytes


async def create_session(connection: AsyncConnection, user_id: int) -> str:
    token = secrets.token_urlsafe(32)
    await connection.execute(
        insert(UserSession).values(token_hash=hash_token(token), user_id=user_id)
    )
    return token


async def authenticate_session(engine: AsyncEngine, token_hash: bytes) -> AuthenticatedUser:
    """Return the session's user and renew the session, or raise UnauthenticatedError."""
    row = (await execute_statement(engine, _SELECT_SESSION, {"token_hash": token_hash})).first()
    if row is None:
        raise UnauthenticatedError
    user_id, changed_at, idle_time = row
    if idle_time > SESSION_IDLE_LIFETIME:
        raise UnauthenticatedError
    if idle_time > RENEWAL_INTERVAL:
        await execute_statement(
            engine,
            update(UserSession)
            .where(UserSession.token_hash == token_hash)
            .values(last_used_at=func.now()),
        )
    return AuthenticatedUser(user_id, changed_at, token_hash)


async def delete_session(engine: AsyncEngine, token_hash: bytes) -> None:
    await execute_statement(engine, delete(UserSession).where(UserSession.token_hash == token_hash))


async def purge_expired_sessions(engine: AsyncEngine) -> None:
    await execute_statement(engine, delete(UserSession).where(_IDLE_TIME > SESSION_IDLE_LIFETIME))
