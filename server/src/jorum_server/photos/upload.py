"""Reading and validating the multipart body of an upload."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from PIL import Image
from starlette.datastructures import UploadFile

from jorum_server.body_limit import limit_body
from jorum_server.errors import PhotoQuotaExceededError, PhotoTooLargeError
from jorum_server.limits import KB, MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS

# Allowance for the multipart boundaries and part headers.
MULTIPART_OVERHEAD_BYTES = 4 * KB
# One thread, because decoding a large progressive JPEG takes tens of megabytes.
_DECODER_EXECUTOR = ThreadPoolExecutor(max_workers=1)


async def read_uploaded_jpeg(request: Request, available_bytes: int) -> bytes:
    """Return the `file` part, and stop reading once it cannot fit in `available_bytes`."""
    for max_bytes, error_class in (
        (MAX_PHOTO_BYTES, PhotoTooLargeError),
        (available_bytes, PhotoQuotaExceededError),
    ):
        request = limit_body(request, max_bytes + MULTIPART_OVERHEAD_BYTES, error_class)

    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise _create_file_error("missing", "A multipart part with a filename is required")
        content = await file.read()
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    await asyncio.get_running_loop().run_in_executor(_DECODER_EXECUTOR, _validate_jpeg, content)
    return content


def _validate_jpeg(content: bytes) -> None:
    try:
        image = Image.open(BytesIO(content), formats=["JPEG"])
        if max(image.size) > MAX_PHOTO_SIDE_PIXELS:
            raise Image.DecompressionBombError
        # Decoding at the smallest scale finds truncated data with a fraction of the memory.
        image.draft(None, (1, 1))
        image.load()
    except Image.DecompressionBombError:
        message = f"A photo is limited to {MAX_PHOTO_SIDE_PIXELS} pixels a side"
        raise _create_file_error("image_too_large", message) from None
    except (OSError, SyntaxError, ValueError):
        raise _create_file_error("invalid_jpeg", "The file is not a complete JPEG image") from None


def _create_file_error(error_type: str, message: str) -> RequestValidationError:
    return RequestValidationError([{"type": error_type, "loc": ("body", "file"), "msg": message}])
