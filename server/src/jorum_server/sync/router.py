"""The most frequent requests. They skip CurrentUser and EngineDep, which are slow to resolve."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from pydantic_core import to_json

from jorum_server.auth.dependencies import UnverifiedTokenHash
from jorum_server.auth.sessions import authenticate_session
from jorum_server.body_limit import create_limited_route_class
from jorum_server.errors import (
    VALIDATION_RESPONSE,
    InvalidRequestError,
    PushTooLargeError,
    RecordQuotaExceededError,
    SinceExpiredError,
    UnauthenticatedError,
    describe_errors,
)
from jorum_server.limits import MAX_PUSH_BYTES
from jorum_server.sync.page_token import PAGE_TOKEN_PATTERN, decode_page_token, encode_page_token
from jorum_server.sync.pull import read_page
from jorum_server.sync.push import store_records
from jorum_server.sync.records import Timestamp
from jorum_server.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(
    tags=["sync"], route_class=create_limited_route_class(MAX_PUSH_BYTES, PushTooLargeError)
)


@router.get(
    "/sync",
    response_model=PullResponse,
    responses=VALIDATION_RESPONSE | describe_errors(UnauthenticatedError, SinceExpiredError),
)
async def pull_records(
    token_hash: UnverifiedTokenHash,
    request: Request,
    since: Annotated[
        Timestamp | None, Query(description="The last pull's `nextSince`, the same on every page.")
    ] = None,
    page_token: Annotated[
        str | None,
        Query(
            alias="pageToken",
            pattern=PAGE_TOKEN_PATTERN,
            description="The previous page's `nextPageToken`.",
        ),
    ] = None,
) -> Response:
    """Return one page of the records that changed after `since`, tombstones included."""
    engine = request.app.state.engine
    page = await read_page(
        engine,
        user=await authenticate_session(engine, token_hash),
        since=datetime.fromisoformat(since) if since else None,
        cursor=decode_page_token(page_token) if page_token else None,
    )
    fields = {
        "nextPageToken": encode_page_token(page.next_cursor) if page.next_cursor else None,
        "nextSince": _format_timestamp(page.next_since, "microseconds"),
    }
    return _build_records_response(page.joined_bodies, fields)


@router.post(
    "/sync",
    response_model=PushResponse,
    responses=VALIDATION_RESPONSE
    | describe_errors(
        InvalidRequestError, UnauthenticatedError, PushTooLargeError, RecordQuotaExceededError
    ),
)
async def push_records(
    body: PushRequest, token_hash: UnverifiedTokenHash, request: Request
) -> Response:
    """Store each record whose `updatedAt` is later than the stored one's, in one transaction."""
    bodies = await store_records(request.app.state.engine, token_hash, body.records)
    return _build_records_response(",".join(bodies), {})


def _build_records_response(joined_bodies: str, fields: dict[str, str | None]) -> Response:
    """Embed stored JSON as it is: it was validated when it was pushed."""
    server_time = _format_timestamp(datetime.now(UTC), "milliseconds")
    other_members = to_json({**fields, "serverTime": server_time}).removeprefix(b"{")
    content = b'{"records":[%b],%b' % (joined_bodies.encode(), other_members)
    return Response(content, media_type="application/json", headers={"Cache-Control": "no-store"})


def _format_timestamp(utc_time: datetime, timespec: str) -> str:
    """Use "Z", since the "+" of an offset would need escaping in a query string."""
    return utc_time.isoformat(timespec=timespec).replace("+00:00", "Z")
