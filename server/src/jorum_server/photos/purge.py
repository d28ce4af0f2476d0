"""Deleting the photos that no journal entry has used for UNUSED_PHOTO_RETENTION.

A photo may arrive long before its entry, so being unused at one moment is not enough.
"""

from sqlalchemy import and_, case, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.account.service import lock_user
from jorum_server.database import begin_transaction, execute_statement
from jorum_server.limits import UNUSED_PHOTO_RETENTION
from jorum_server.photos.models import Photo
from jorum_server.photos.storage import PhotoStorage
from jorum_server.sync.models import StoredRecord

_IS_USED = exists().where(StoredRecord.user_id == Photo.user_id, StoredRecord.photo_id == Photo.id)
_HAS_USAGE_CHANGED = or_(
    and_(_IS_USED, Photo.unused_since.is_not(None)), and_(~_IS_USED, Photo.unused_since.is_(None))
)
_IS_EXPIRED = Photo.unused_since < func.now() - UNUSED_PHOTO_RETENTION


async def purge_unused_photos(engine: AsyncEngine, storage: PhotoStorage) -> None:
    result = await execute_statement(
        engine, select(Photo.user_id).where(_HAS_USAGE_CHANGED | _IS_EXPIRED).distinct()
    )
    for user_id in result.scalars():
        await _purge_user_photos(engine, storage, user_id)


async def _purge_user_photos(engine: AsyncEngine, storage: PhotoStorage, user_id: int) -> None:
    async with begin_transaction(engine) as connection:
        await lock_user(connection, user_id)
        await connection.execute(
            update(Photo)
            .where(Photo.user_id == user_id, _HAS_USAGE_CHANGED)
            .values(unused_since=case((Photo.unused_since.is_(None), func.now())))
        )
        photo_ids = await connection.scalars(
            delete(Photo).where(Photo.user_id == user_id, _IS_EXPIRED).returning(Photo.id)
        )
        # Under the lock, so that the file of a concurrent upload with this id is not deleted.
        for photo_id in photo_ids:
            await storage.delete_photo(user_id, photo_id)
