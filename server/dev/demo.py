"""The demo account of the development server."""

from pathlib import Path

from sqlalchemy.dialects.postgresql import insert

from jorum_server.account.models import User
from jorum_server.config import DatabaseSettings
from jorum_server.database import open_database_engine
from jorum_server.sync.push import store_records
from jorum_server.sync.schemas import PushRequest

DEMO_EMAIL = "demo@example.com"
DEMO_RECORDS_PATH = Path(__file__).with_name("demo_records.json")


async def seed_demo_account(settings: DatabaseSettings) -> None:
    """Create the account with its records. An existing account keeps its edits."""
    rows = PushRequest.model_validate_json(DEMO_RECORDS_PATH.read_bytes()).records
    async with open_database_engine(settings) as engine:
        async with engine.connect() as connection:
            user_id = await connection.scalar(
                insert(User).values(email=DEMO_EMAIL).on_conflict_do_nothing().returning(User.id)
            )
        if user_id is not None:
            await store_records(engine, user_id, rows)
