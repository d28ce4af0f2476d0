"""Conversion of exceptions to responses."""

import json
import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from jorum_server.errors import ApiError, ErrorCode, InvalidRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_class in (
        OSError,
        sqlalchemy_errors.InterfaceError,
        # From asyncpg, between a backend's termination notice and the close of its socket.
        sqlalchemy_errors.InternalError,
        sqlalchemy_errors.OperationalError,
        sqlalchemy_errors.TimeoutError,
    ):
        app.add_exception_handler(error_class, handle_outage)


async def handle_http_error(_request: Request, error: HTTPException) -> Response:
    code = error.code if isinstance(error, ApiError) else ErrorCode.INVALID_REQUEST
    return JSONResponse({"code": code, "detail": error.detail}, error.status_code, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    # FastAPI's own handler echoes the input, and fails to encode it if it has a lone surrogate.
    issues = [{key: issue[key] for key in ("type", "loc", "msg")} for issue in error.errors()]
    return Response(json.dumps({"detail": issues}), 422, media_type="application/json")


async def handle_client_disconnect(request: Request, _error: ClientDisconnect) -> Response:
    """An interrupted upload is routine on a phone, and no reason to log a traceback."""
    return await handle_http_error(request, InvalidRequestError())


async def handle_outage(request: Request, error: Exception) -> Response:
    logger.error("%s %s answered 503: %r", request.method, request.url.path, error)
    return await handle_http_error(request, ServiceUnavailableError())
