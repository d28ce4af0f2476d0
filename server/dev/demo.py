"""The demo account of the development server."""

from pathlib import Path

from jorum_server.auth.hashing import hash_token
from jorum_server.auth.service import sign_in_user
from jorum_server.auth.sessions import delete_session
from jorum_server.config import DatabaseSettings
from jorum_server.database import begin_transaction, open_database_engine
from jorum_server.sync.push import store_records
from jorum_server.sync.schemas import PushRequest

DEMO_EMAIL = "demo@example.com"
DEMO_RECORDS_PATH = Path(__file__).with_name("demo_records.json")


async def seed_demo_account(settings: DatabaseSettings) -> None:
    """Push the demo records. Edits made since an earlier start are later, so they are kept."""
    rows = PushRequest.model_validate_json(DEMO_RECORDS_PATH.read_bytes()).records
    async with open_database_engine(settings) as engine:
        async with begin_transaction(engine) as connection:
            token_hash = hash_token((await sign_in_user(connection, DEMO_EMAIL)).token)
        await store_records(engine, token_hash, rows)
        await delete_session(engine, token_hash)
