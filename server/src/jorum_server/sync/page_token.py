"""The `pageToken` of a pull: two timestamps, as microseconds since the Unix epoch."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple

# 17 digits reach the year 5138, so every match is a valid datetime.
PAGE_TOKEN_PATTERN = r"^[0-9]{1,17}-[0-9]{1,17}$"

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PageCursor(NamedTuple):
    changed_after: datetime
    next_since: datetime


def encode_page_token(cursor: PageCursor) -> str:
    return "-".join(str((timestamp - EPOCH) // MICROSECOND) for timestamp in cursor)


def decode_page_token(page_token: str) -> PageCursor:
    return PageCursor(*(EPOCH + int(part) * MICROSECOND for part in page_token.split("-")))
