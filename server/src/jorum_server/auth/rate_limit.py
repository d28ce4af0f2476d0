"""Sliding-window limits on code requests, counted in PostgreSQL to hold across workers."""

import math
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import ColumnElement, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from jorum_server.auth.hashing import compute_hmac
from jorum_server.auth.models import CodeRequest
from jorum_server.config import Settings
from jorum_server.database import begin_transaction, execute_statement
from jorum_server.errors import RateLimitedError

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


async def record_code_request(
    engine: AsyncEngine, settings: Settings, email_hmac: bytes, client_host: str
) -> int:
    """Count the request and return its id, or raise RateLimitedError."""
    client_hmac = compute_hmac(settings.secret_key, get_client_network(client_host))
    has_same_email = CodeRequest.email_hmac == email_hmac
    rate_limits = [
        (has_same_email, 1, timedelta(seconds=settings.code_resend_interval_seconds)),
        (has_same_email, settings.codes_per_email_per_hour, HOUR),
        (has_same_email, settings.codes_per_email_per_day, DAY),
        (CodeRequest.client_hmac == client_hmac, settings.codes_per_ip_per_hour, HOUR),
    ]
    async with begin_transaction(engine) as connection:
        # Without the locks, concurrent requests would all read a count below the limit.
        for digest in (email_hmac, client_hmac):
            lock_key = int.from_bytes(digest[:8], signed=True)
            await connection.execute(select(func.pg_advisory_xact_lock(lock_key)))
        delay = max([await _get_delay(connection, *rate_limit) for rate_limit in rate_limits])
        if delay > timedelta(0):
            raise RateLimitedError(math.ceil(delay.total_seconds()))
        result = await connection.execute(
            insert(CodeRequest)
            .values(
                email_hmac=email_hmac, client_hmac=client_hmac, requested_at=func.clock_timestamp()
            )
            .returning(CodeRequest.id)
        )
        return result.scalar_one()


async def _get_delay(
    connection: AsyncConnection, condition: ColumnElement[bool], max_count: int, window: timedelta
) -> timedelta:
    """Return the time until fewer than `max_count` matching requests are inside `window`."""
    age: timedelta | None = await connection.scalar(
        select(func.clock_timestamp() - CodeRequest.requested_at)
        .where(condition)
        .order_by(CodeRequest.requested_at.desc())
        .offset(max_count - 1)
        .limit(1)
    )
    return timedelta(0) if age is None else window - age


def get_client_network(client_host: str) -> str:
    """Map an IPv6 address to its /64, all of which one subscriber controls."""
    try:
        address = IPv6Address(client_host)
    except ValueError:
        return client_host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def exclude_from_email_limits(engine: AsyncEngine, request_id: int) -> None:
    await execute_statement(
        engine, update(CodeRequest).where(CodeRequest.id == request_id).values(email_hmac=None)
    )


async def purge_code_requests(engine: AsyncEngine) -> None:
    await execute_statement(
        engine, delete(CodeRequest).where(CodeRequest.requested_at < func.now() - DAY)
    )
