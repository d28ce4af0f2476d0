"""Dependencies for the resources that `create_app` keeps in `app.state`."""

from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from jorum_server.config import Settings
from jorum_server.photos.storage import PhotoStorage


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.app.state.engine
    return engine


async def get_photo_storage(request: Request) -> PhotoStorage:
    photo_storage: PhotoStorage = request.app.state.photo_storage
    return photo_storage


SettingsDep = Annotated[Settings, Depends(get_settings)]
EngineDep = Annotated[AsyncEngine, Depends(get_engine)]
PhotoStorageDep = Annotated[PhotoStorage, Depends(get_photo_storage)]
