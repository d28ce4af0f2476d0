"""The scheduled job that deletes expired data."""

from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.auth.rate_limit import purge_code_requests
from jorum_server.auth.service import purge_expired_codes
from jorum_server.auth.sessions import purge_expired_sessions
from jorum_server.database import begin_transaction
from jorum_server.photos.purge import purge_unused_photos
from jorum_server.photos.storage import PhotoStorage
from jorum_server.sync.purge import purge_tombstones

PURGE_INTERVAL = timedelta(hours=1)
# Shorter than the interval, so that a server that restarts often still purges.
FIRST_PURGE_DELAY = timedelta(minutes=5)
PURGE_LOCK_KEY = 1


def create_purge_scheduler(engine: AsyncEngine, photo_storage: PhotoStorage) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        purge_expired_data,
        "interval",
        args=(engine, photo_storage),
        seconds=PURGE_INTERVAL.total_seconds(),
        next_run_time=datetime.now(UTC) + FIRST_PURGE_DELAY,
        misfire_grace_time=None,
    )
    return scheduler


async def purge_expired_data(engine: AsyncEngine, photo_storage: PhotoStorage) -> None:
    """Run every purge, unless another worker is doing so."""
    async with begin_transaction(engine) as lock_connection:
        if not await lock_connection.scalar(select(func.pg_try_advisory_xact_lock(PURGE_LOCK_KEY))):
            return
        await purge_tombstones(engine)
        await purge_expired_codes(engine)
        await purge_code_requests(engine)
        await purge_expired_sessions(engine)
        await purge_unused_photos(engine, photo_storage)
        await photo_storage.delete_abandoned_uploads()
