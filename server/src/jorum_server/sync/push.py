"""Storing pushed records by last-write-wins."""

from collections.abc import Iterable

from sqlalchemy import column, select, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.auth.sessions import RENEWAL_INTERVAL, authenticate_session
from jorum_server.database import execute_statement
from jorum_server.errors import RecordQuotaExceededError
from jorum_server.sync.models import StoredRecord
from jorum_server.sync.rows import RecordRow

# One statement, hence one transaction and one round trip.
#  - `owner` is empty unless the session exists and was renewed recently. It locks the user's row
#    until the commit, so changed_at follows commit order, and greatest() keeps changed_at
#    increasing when the clock steps back.
#  - xmax is 0 in an inserted row and non-zero in an updated one.
#  - The CHECK constraint on users.record_count aborts a push that would exceed the quota.
_UPSERT_SQL = """
    WITH owner AS (
        SELECT users.id, greatest(users.changed_at, now()) AS base_time
        FROM sessions JOIN users ON users.id = sessions.user_id
        WHERE token_hash = :token_hash AND now() - last_used_at <= :renewal_interval
        FOR NO KEY UPDATE OF users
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
        FROM totals WHERE id = (SELECT id FROM owner) AND written_ids IS NOT NULL
    )
    SELECT owner.id AS user_id, coalesce(written_ids, '{}') AS written_ids FROM owner, totals
"""
_UPSERT_RECORDS = (
    text(_UPSERT_SQL)
    .bindparams(renewal_interval=RENEWAL_INTERVAL)
    .columns(column("user_id"), column("written_ids"))
)


async def store_records(
    engine: AsyncEngine, token_hash: bytes, pushed_rows: list[RecordRow]
) -> Iterable[str]:
    """Return the stored JSON of each pushed identity, in order of first appearance."""
    rows = _keep_latest(pushed_rows)
    columns = {name: [row[index] for row in rows] for index, name in enumerate(RecordRow._fields)}
    try:
        result = await execute_statement(
            engine, _UPSERT_RECORDS, {"token_hash": token_hash, **columns}
        )
    except IntegrityError:
        raise RecordQuotaExceededError from None
    outcome = result.first()
    if outcome is None:
        # This either rejects the session or renews it.
        await authenticate_session(engine, token_hash)
        return await store_records(engine, token_hash, rows)

    bodies = {row.id: row.body for row in rows}
    unwritten_ids = bodies.keys() - outcome.written_ids
    if not unwritten_ids:
        return bodies.values()
    stored_bodies = await _fetch_bodies(engine, outcome.user_id, unwritten_ids)
    if len(stored_bodies) < len(unwritten_ids):
        # A tombstone was purged between the two statements. Repeating a push is harmless.
        return await store_records(engine, token_hash, rows)
    return (bodies | stored_bodies).values()


def _keep_latest(rows: list[RecordRow]) -> list[RecordRow]:
    """Reduce rows with one id as consecutive pushes would: only a later updated_at replaces."""
    latest_by_id: dict[str, RecordRow] = {}
    for row in rows:
        if row.id not in latest_by_id or row.updated_at > latest_by_id[row.id].updated_at:
            latest_by_id[row.id] = row
    return list(latest_by_id.values())


async def _fetch_bodies(engine: AsyncEngine, user_id: int, record_ids: set[str]) -> dict[str, str]:
    """A separate statement, because the upsert's snapshot predates any push that it waited for."""
    result = await execute_statement(
        engine,
        select(StoredRecord.id, StoredRecord.body).where(
            StoredRecord.user_id == user_id, StoredRecord.id.in_(record_ids)
        ),
    )
    return {row.id: row.body for row in result}
