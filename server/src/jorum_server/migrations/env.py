import asyncio

from alembic import context
from sqlalchemy import Connection

import jorum_server.auth.models
import jorum_server.photos.models
import jorum_server.sync.models  # noqa: F401 (importing a model registers its table)
from jorum_server.config import DatabaseSettings, load_settings
from jorum_server.database import Base, begin_transaction, open_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()


async def connect_and_migrate() -> None:
    settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
    settings = settings.model_copy(update={"database_timeout_seconds": None})
    async with open_database_engine(settings) as engine, begin_transaction(engine) as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
