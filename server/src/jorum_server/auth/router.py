from fastapi import APIRouter, Request

from jorum_server.auth.dependencies import CurrentUser
from jorum_server.auth.schemas import RequestCodeRequest, VerifyCodeRequest, VerifyCodeResponse
from jorum_server.auth.service import issue_code, redeem_code
from jorum_server.auth.sessions import delete_session
from jorum_server.body_limit import create_limited_route_class
from jorum_server.dependencies import EngineDep, SettingsDep
from jorum_server.errors import (
    VALIDATION_RESPONSE,
    AuthRequestTooLargeError,
    InvalidCodeError,
    InvalidRequestError,
    MailUnavailableError,
    RateLimitedError,
    UnauthenticatedError,
    describe_errors,
)
from jorum_server.limits import MAX_AUTH_BODY_BYTES

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    route_class=create_limited_route_class(MAX_AUTH_BODY_BYTES, AuthRequestTooLargeError),
)


@router.post(
    "/request-code",
    status_code=204,
    responses=VALIDATION_RESPONSE
    | describe_errors(
        InvalidRequestError, AuthRequestTooLargeError, RateLimitedError, MailUnavailableError
    ),
)
async def request_code(
    body: RequestCodeRequest, request: Request, engine: EngineDep, settings: SettingsDep
) -> None:
    """Send a six-digit code to the address. It replaces any earlier code."""
    # request.client is None on a Unix socket without X-Forwarded-For.
    client_host = request.client.host if request.client else ""
    await issue_code(engine, settings, body.email, client_host)


@router.post(
    "/verify-code",
    responses=VALIDATION_RESPONSE
    | describe_errors(InvalidCodeError, InvalidRequestError, AuthRequestTooLargeError),
)
async def verify_code(
    body: VerifyCodeRequest, engine: EngineDep, settings: SettingsDep
) -> VerifyCodeResponse:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    return await redeem_code(engine, settings, body.email, body.code)


@router.post("/sign-out", status_code=204, responses=describe_errors(UnauthenticatedError))
async def sign_out(user: CurrentUser, engine: EngineDep) -> None:
    """End the session of this token. Other devices stay signed in."""
    await delete_session(engine, user.token_hash)
