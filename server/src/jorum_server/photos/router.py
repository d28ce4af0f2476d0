import errno
import logging
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from jorum_server.auth.dependencies import CurrentUser
from jorum_server.dependencies import EngineDep, PhotoStorageDep
from jorum_server.errors import (
    VALIDATION_RESPONSE,
    InvalidRequestError,
    PhotoNotFoundError,
    PhotoQuotaExceededError,
    PhotoTooLargeError,
    StorageFullError,
    UnauthenticatedError,
    describe_errors,
)
from jorum_server.photos.service import get_available_bytes, load_photo, save_photo
from jorum_server.photos.upload import read_uploaded_jpeg
from jorum_server.schemas import LowercaseUuid

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/photos", tags=["photos"])

PhotoId = Annotated[LowercaseUuid, Path(alias="photoId")]

BINARY_SCHEMA = {"type": "string", "format": "binary"}
# Declared by hand: with an UploadFile parameter, FastAPI would read the whole body before the
# token and the quota are checked.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": BINARY_SCHEMA},
            }
        }
    },
}


@router.put(
    "/{photoId}",
    status_code=204,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
    responses=VALIDATION_RESPONSE
    | describe_errors(
        InvalidRequestError,
        UnauthenticatedError,
        PhotoTooLargeError,
        PhotoQuotaExceededError,
        StorageFullError,
    ),
)
async def upload_photo(
    photo_id: PhotoId,
    request: Request,
    user: CurrentUser,
    engine: EngineDep,
    storage: PhotoStorageDep,
) -> None:
    """Store a JPEG, before or after the entry that names it. Repeating the call is safe."""
    async with engine.connect() as connection:
        available_bytes = await get_available_bytes(connection, user.id, photo_id)
    try:
        content = await read_uploaded_jpeg(request, available_bytes)
        await save_photo(engine, storage, user.id, photo_id, content)
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("PHOTO_DIRECTORY or the temporary directory is full: %r", error)
        raise StorageFullError from error


@router.get(
    "/{photoId}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {"schema": BINARY_SCHEMA}}}}
    | VALIDATION_RESPONSE
    | describe_errors(UnauthenticatedError, PhotoNotFoundError),
)
async def download_photo(
    photo_id: PhotoId, user: CurrentUser, engine: EngineDep, storage: PhotoStorageDep
) -> Response:
    """Return one of the account's photos, byte for byte as it was uploaded."""
    content = await load_photo(engine, storage, user.id, photo_id)
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type="image/jpeg", headers=headers)
