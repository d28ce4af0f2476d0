from sqlalchemy import and_, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.account.models import User
from jorum_server.account.service import lock_user
from jorum_server.database import begin_transaction, execute_statement
from jorum_server.limits import TOMBSTONE_RETENTION
from jorum_server.sync.models import StoredRecord

_IS_EXPIRED_TOMBSTONE = and_(
    StoredRecord.deleted, StoredRecord.changed_at < func.now() - TOMBSTONE_RETENTION
)


async def purge_tombstones(engine: AsyncEngine) -> None:
    result = await execute_statement(
        engine, select(StoredRecord.user_id).where(_IS_EXPIRED_TOMBSTONE).distinct()
    )
    for user_id in result.scalars():
        await _purge_user_tombstones(engine, user_id)


async def _purge_user_tombstones(engine: AsyncEngine, user_id: int) -> None:
    async with begin_transaction(engine) as connection:
        await lock_user(connection, user_id)
        result = await connection.scalars(
            delete(StoredRecord)
            .where(StoredRecord.user_id == user_id, _IS_EXPIRED_TOMBSTONE)
            .returning(StoredRecord.changed_at)
        )
        purged_times = result.all()
        await connection.execute(
            update(User)
            .where(User.id == user_id)
            .values(
                purged_until=func.greatest(User.purged_until, max(purged_times, default=None)),
                record_count=User.record_count - len(purged_times),
            )
        )
