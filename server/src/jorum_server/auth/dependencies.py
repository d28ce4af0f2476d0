from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from jorum_server.auth.hashing import hash_token
from jorum_server.auth.sessions import AuthenticatedUser, authenticate_session
from jorum_server.dependencies import EngineDep
from jorum_server.errors import UnauthenticatedError


class HashingBearer(HTTPBearer):
    """Returns the token's hash, so that the token itself goes no further."""

    async def __call__(self, request: Request) -> bytes:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError
        return hash_token(credentials.credentials)


bearer_scheme = HashingBearer(
    scheme_name="HTTPBearer", description="The token from /auth/verify-code.", auto_error=False
)
# Not yet checked against the sessions table: routes use CurrentUser unless their query does that.
UnverifiedTokenHash = Annotated[bytes, Depends(bearer_scheme)]


async def get_current_user(token_hash: UnverifiedTokenHash, engine: EngineDep) -> AuthenticatedUser:
    return await authenticate_session(engine, token_hash)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
