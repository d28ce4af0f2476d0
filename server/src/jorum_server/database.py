"""The engine, transactions and the declarative base."""

from collections.abc import AsyncIterator, Mapping
from contextlib import AbstractAsyncContextManager, aclosing, asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import BigInteger, CursorResult, DateTime, Executable, MetaData, Text, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

from jorum_server.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), int: BigInteger, str: Text}


@asynccontextmanager
async def open_database_engine(settings: DatabaseSettings) -> AsyncIterator[AsyncEngine]:
    """Yield an engine in autocommit mode; `begin_transaction` groups several statements.

    Most requests run single statements, where BEGIN and COMMIT would triple the round trips.
    """
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so libpq options such as sslmode work.
            "dsn": settings.database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": settings.database_timeout_seconds,
        },
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        # Parameters hold journal text, which must not reach the logs through an exception.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    try:
        yield engine
    finally:
        await engine.dispose()


def _reject_closed_connection(_dbapi: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping's round trip."""
    driver_connection: Any = entry.driver_connection
    if driver_connection.is_closed():
        raise DisconnectionError


async def execute_statement(
    engine: AsyncEngine, statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run one statement as its own transaction, and return its buffered result."""
    # `async with engine.connect()` would close the connection in a separate task, which is slower.
    async with aclosing(await engine.connect()) as connection:
        return await connection.execute(statement, parameters)


def begin_transaction(engine: AsyncEngine) -> AbstractAsyncContextManager[AsyncConnection]:
    return engine.execution_options(isolation_level="READ COMMITTED").begin()
