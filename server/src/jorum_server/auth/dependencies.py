from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jorum_server.auth.sessions import AuthenticatedUser, authenticate_token
from jorum_server.dependencies import EngineDep
from jorum_server.errors import UnauthenticatedError

bearer_scheme = HTTPBearer(auto_error=False, description="The token from /auth/verify-code.")


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    engine: EngineDep,
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(engine, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
