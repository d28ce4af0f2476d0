from fastapi import APIRouter

from jorum_server.account.service import delete_account
from jorum_server.auth.dependencies import CurrentUser
from jorum_server.dependencies import EngineDep, PhotoStorageDep
from jorum_server.errors import UnauthenticatedError, describe_errors

router = APIRouter(tags=["account"])


@router.delete("/me/data", status_code=204, responses=describe_errors(UnauthenticatedError))
async def delete_my_data(
    user: CurrentUser, engine: EngineDep, photo_storage: PhotoStorageDep
) -> None:
    """Delete the account with its records, photos and sessions."""
    await delete_account(engine, photo_storage, user.id)
