from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from jorum_server.account.models import User
from jorum_server.database import begin_transaction
from jorum_server.photos.storage import PhotoStorage


async def lock_user(connection: AsyncConnection, user_id: int) -> bool:
    """Lock the user's row until the transaction ends. Return False if the user was deleted."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    return await connection.scalar(statement) is not None


async def delete_account(engine: AsyncEngine, photo_storage: PhotoStorage, user_id: int) -> None:
    async with begin_transaction(engine) as connection:
        await connection.execute(delete(User).where(User.id == user_id))
        # Before the commit: after a crash the session still exists, so the client can retry.
        await photo_storage.delete_user_directory(user_id)
