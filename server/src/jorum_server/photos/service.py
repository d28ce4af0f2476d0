from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from jorum_server.account.service import lock_user
from jorum_server.database import begin_transaction, execute_statement
from jorum_server.errors import PhotoNotFoundError, PhotoQuotaExceededError, UnauthenticatedError
from jorum_server.limits import MAX_PHOTO_BYTES_PER_USER
from jorum_server.photos.models import Photo
from jorum_server.photos.storage import PhotoStorage


async def get_available_bytes(connection: AsyncConnection, user_id: int, photo_id: str) -> int:
    """Return the quota left for `photo_id`. A repeated upload reuses its own share."""
    used_bytes = await connection.scalar(
        select(func.sum(Photo.size_bytes)).where(Photo.user_id == user_id, Photo.id != photo_id)
    )
    return MAX_PHOTO_BYTES_PER_USER - int(used_bytes or 0)


async def save_photo(
    engine: AsyncEngine, storage: PhotoStorage, user_id: int, photo_id: str, content: bytes
) -> None:
    # The file is written before the user's row is locked, so that it does not delay pushes.
    async with (
        storage.write_temporary_file(content) as temporary_path,
        begin_transaction(engine) as connection,
    ):
        if not await lock_user(connection, user_id):
            raise UnauthenticatedError
        if len(content) > await get_available_bytes(connection, user_id, photo_id):
            raise PhotoQuotaExceededError
        values = {"size_bytes": len(content), "unused_since": None}
        await connection.execute(
            insert(Photo)
            .values(user_id=user_id, id=photo_id, **values)
            .on_conflict_do_update(index_elements=[Photo.user_id, Photo.id], set_=values)
        )
        await storage.publish_photo(temporary_path, user_id, photo_id)


async def load_photo(
    engine: AsyncEngine, storage: PhotoStorage, user_id: int, photo_id: str
) -> bytes:
    statement = select(Photo.id).where(Photo.user_id == user_id, Photo.id == photo_id)
    if (await execute_statement(engine, statement)).first() is None:
        raise PhotoNotFoundError
    try:
        return await storage.read_photo(user_id, photo_id)
    except FileNotFoundError:
        raise PhotoNotFoundError from None
