"""Request body limits. FastAPI's `max_body_size` answers plain text that names no limit."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from jorum_server.errors import ApiError
from jorum_server.limits import MB

# Handling a body takes several times its size in memory, so a worker handles one large body at
# a time.
LARGE_BODY_BYTES = 1 * MB


def limit_body(request: Request, max_bytes: int, create_error: Callable[[], ApiError]) -> Request:
    """Return a request that raises as soon as its body is known to exceed `max_bytes`."""
    if int(request.headers.get("content-length", 0)) > max_bytes:
        raise create_error()
    received_bytes = 0

    async def receive() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            raise create_error()
        return message

    return Request(request.scope, receive)


def create_limited_route_class(
    max_bytes: int, create_error: Callable[[], ApiError]
) -> type[APIRoute]:
    """Create a `route_class` that applies `limit_body` before FastAPI reads the body."""

    class LimitedRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle_request = super().get_route_handler()
            if self.body_field is None:
                return handle_request

            async def handle_limited_request(request: Request) -> Response:
                request = limit_body(request, max_bytes, create_error)
                if len(await request.body()) < LARGE_BODY_BYTES:
                    return await handle_request(request)
                # Taken once the body has arrived, so that a slow client cannot hold it.
                async with request.app.state.large_body_lock:
                    return await handle_request(request)

            return handle_limited_request

    return LimitedRoute
