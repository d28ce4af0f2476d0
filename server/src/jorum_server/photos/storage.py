"""Photo files: `<user id>/<photo id>.jpg`, and uploads in progress under `incoming/`."""

import asyncio
import os
import shutil
import time
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import aiofiles
import aiofiles.os

ABANDONED_UPLOAD_AGE_SECONDS = 3600


class PhotoStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._incoming_directory = directory / "incoming"
        self._incoming_directory.mkdir(parents=True, exist_ok=True)

    @asynccontextmanager
    async def write_temporary_file(self, content: bytes) -> AsyncIterator[Path]:
        """Write `content` durably. The file is deleted on exit unless it has been published."""
        path = self._incoming_directory / uuid.uuid4().hex
        try:
            async with aiofiles.open(path, "xb") as file:
                await file.write(content)
            await asyncio.to_thread(_flush_to_disk, path)
            yield path
        finally:
            await _delete_file(path)

    async def publish_photo(self, temporary_path: Path, user_id: int, photo_id: str) -> None:
        """Rename atomically, so that a photo's path never holds a partial file."""
        path = self._get_photo_path(user_id, photo_id)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        await aiofiles.os.replace(temporary_path, path)
        await asyncio.to_thread(_flush_to_disk, path.parent, self._directory)

    async def read_photo(self, user_id: int, photo_id: str) -> bytes:
        async with aiofiles.open(self._get_photo_path(user_id, photo_id), "rb") as file:
            return await file.read()

    async def delete_photo(self, user_id: int, photo_id: str) -> None:
        await _delete_file(self._get_photo_path(user_id, photo_id))

    async def delete_user_directory(self, user_id: int) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(user_id))

    async def delete_abandoned_uploads(self) -> None:
        """Delete the temporary files of workers that were killed during an upload."""
        cutoff_time = time.time() - ABANDONED_UPLOAD_AGE_SECONDS
        for name in await aiofiles.os.listdir(self._incoming_directory):
            path = self._incoming_directory / name
            with suppress(FileNotFoundError):
                if await aiofiles.os.path.getmtime(path) < cutoff_time:
                    await aiofiles.os.remove(path)

    def _get_photo_path(self, user_id: int, photo_id: str) -> Path:
        return self._directory / str(user_id) / f"{photo_id}.jpg"


async def _delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


def _flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)
