"""Storing pushed records by last-write-wins."""

from collections.abc import Iterable

from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.errors import RecordQuotaExceededError, UnauthenticatedError
from jorum_server.sync.models import StoredRecord
from jorum_server.sync.records import RecordRow

# One statement, hence one transaction and one round trip. It returns the ids that were written.
#  - `owner` locks the user's row until the commit, so changed_at follows commit order, and
#    greatest() keeps changed_at increasing when the clock steps back.
#  - xmax is 0 in an inserted row and non-zero in an updated one.
#  - The CHECK constraint on users.record_count aborts a push that would exceed the quota.
_UPSERT_RECORDS = text("""
    WITH owner AS (
        SELECT id, greatest(changed_at, now()) AS base_time
        FROM users WHERE id = :user_id FOR NO KEY UPDATE
    ), written AS (
        INSERT INTO records (user_id, id, updated_at, deleted, photo_id, body, changed_at)
        SELECT owner.id, pushed.id, updated_at, deleted, photo_id, body,
               base_time + ordinal * interval '1 microsecond'
        FROM owner, unnest(
            CAST(:id AS text[]), CAST(:updated_at AS timestamptz[]), CAST(:deleted AS boolean[]),
            CAST(:photo_id AS uuid[]), CAST(:body AS text[])
        ) WITH ORDINALITY AS pushed (id, updated_at, deleted, photo_id, body, ordinal)
        ON CONFLICT (user_id, id) DO UPDATE
        SET updated_at = excluded.updated_at, deleted = excluded.deleted,
            photo_id = excluded.photo_id, body = excluded.body, changed_at = excluded.changed_at
        WHERE excluded.updated_at > records.updated_at
        RETURNING id, changed_at, xmax = 0 AS is_new
    ), totals AS (
        SELECT array_agg(id) AS written_ids, max(changed_at) AS changed_at,
               count(*) FILTER (WHERE is_new) AS new_count
        FROM written
    ), updated_user AS (
        UPDATE users
        SET changed_at = totals.changed_at, record_count = record_count + new_count
        FROM totals WHERE id = :user_id AND written_ids IS NOT NULL
    )
    SELECT coalesce(written_ids, '{}') FROM owner, totals
""")


async def store_records(engine: AsyncEngine, user_id: int, rows: list[RecordRow]) -> Iterable[str]:
    """Return the stored JSON of each identity in `rows`, in order of first appearance."""
    latest_rows = _keep_latest(rows)
    if not latest_rows:
        return []
    bodies = {row.id: row.body for row in latest_rows}
    columns = dict(zip(RecordRow._fields, zip(*latest_rows, strict=True), strict=True))

    async with engine.connect() as connection:
        try:
            written_ids = await connection.scalar(_UPSERT_RECORDS, {"user_id": user_id, **columns})
        except IntegrityError:
            raise RecordQuotaExceededError from None
        if written_ids is None:
            raise UnauthenticatedError
        if len(written_ids) == len(bodies):
            return bodies.values()

        # A new statement, because the upsert's snapshot predates any push that it waited for.
        unwritten_ids = bodies.keys() - written_ids
        result = await connection.execute(
            select(StoredRecord.id, StoredRecord.body).where(
                StoredRecord.user_id == user_id, StoredRecord.id.in_(unwritten_ids)
            )
        )
        stored_bodies = {row.id: row.body for row in result}

    if len(stored_bodies) < len(unwritten_ids):
        # A tombstone was purged between the two statements. Repeating a push is harmless.
        return await store_records(engine, user_id, latest_rows)
    return (bodies | stored_bodies).values()


def _keep_latest(rows: list[RecordRow]) -> list[RecordRow]:
    """Reduce rows with one id as consecutive pushes would: only a later updated_at replaces."""
    latest_by_id: dict[str, RecordRow] = {}
    for row in rows:
        if row.id not in latest_by_id or row.updated_at > latest_by_id[row.id].updated_at:
            latest_by_id[row.id] = row
    return list(latest_by_id.values())
