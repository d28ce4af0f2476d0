"""Reading the changes after a server timestamp, one page at a time."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.auth.sessions import AuthenticatedUser
from jorum_server.database import execute_statement
from jorum_server.errors import SinceExpiredError, UnauthenticatedError
from jorum_server.limits import MAX_PAGE_BYTES, MAX_PAGE_RECORDS
from jorum_server.sync.page_token import EPOCH, PageCursor

# One statement reads the page and purged_until from one snapshot. With two, a purge between them
# could remove tombstones without the client getting a 410.
_SELECT_PAGE = text("""
    SELECT users.changed_at, users.purged_until, page.joined_bodies, page.last_changed_at
    FROM users, (
        SELECT string_agg(body, ',') AS joined_bodies, max(changed_at) AS last_changed_at
        FROM (
            SELECT body, changed_at, sum(octet_length(body)) OVER (
                ORDER BY changed_at ROWS UNBOUNDED PRECEDING
            ) AS cumulative_bytes
            FROM records
            WHERE user_id = :user_id AND changed_at > :changed_after
            ORDER BY changed_at
            LIMIT :max_records
        ) AS candidates
        WHERE cumulative_bytes <= :max_bytes
    ) AS page
    WHERE users.id = :user_id
""").bindparams(max_records=MAX_PAGE_RECORDS, max_bytes=MAX_PAGE_BYTES)


class Page(NamedTuple):
    # The records' JSON objects, joined by commas.
    joined_bodies: str
    next_cursor: PageCursor | None
    next_since: datetime


async def read_page(
    engine: AsyncEngine, user: AuthenticatedUser, since: datetime | None, cursor: PageCursor | None
) -> Page:
    # next_since is read before the first page, so a write during the pull is never skipped.
    changed_after, next_since = cursor or (since or EPOCH, user.changed_at)
    if cursor is None and changed_after >= user.changed_at:
        return Page("", None, next_since)

    parameters = {"user_id": user.id, "changed_after": changed_after}
    row = (await execute_statement(engine, _SELECT_PAGE, parameters)).first()
    if row is None:
        raise UnauthenticatedError
    if since is not None and row.purged_until is not None and since < row.purged_until:
        raise SinceExpiredError
    has_more = row.last_changed_at is not None and row.last_changed_at < row.changed_at
    next_cursor = PageCursor(row.last_changed_at, next_since) if has_more else None
    return Page(row.joined_bodies or "", next_cursor, next_since)
