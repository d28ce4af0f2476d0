"""Creating and dropping databases for development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import asyncpg
from sqlalchemy import make_url

from jorum_server.config import DatabaseSettings
from jorum_server.database import CONNECT_TIMEOUT_SECONDS
from jorum_server.migrate import migrate_database


def run_sql(database_url: str, statement: str, *parameters: object) -> list[tuple[Any, ...]]:
    async def fetch_rows() -> list[tuple[Any, ...]]:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            return [tuple(row) for row in await connection.fetch(statement, *parameters)]
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        run_sql(database_url, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        quoted_name = (make_url(database_url).database or "").replace('"', '""')
        run_sql(replace_database_name(database_url, "postgres"), f'CREATE DATABASE "{quoted_name}"')
    migrate_database(DatabaseSettings(database_url=database_url))


@contextmanager
def create_empty_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of `server_url`, and drop it on exit."""
    name = f"jorum_temporary_{secrets.token_hex(6)}"
    run_sql(server_url, f"CREATE DATABASE {name}")
    try:
        yield replace_database_name(server_url, name)
    finally:
        run_sql(server_url, f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Like `create_empty_database`, with the migrations applied."""
    with create_empty_database(server_url) as database_url:
        migrate_database(DatabaseSettings(database_url=database_url))
        yield database_url
