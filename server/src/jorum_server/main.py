"""The application factory: `uvicorn --factory jorum_server.main:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from jorum_server.account.router import router as account_router
from jorum_server.auth.router import router as auth_router
from jorum_server.config import Settings, load_settings
from jorum_server.database import open_database_engine
from jorum_server.error_handlers import add_error_handlers
from jorum_server.health.router import router as health_router
from jorum_server.photos.router import router as photos_router
from jorum_server.photos.storage import PhotoStorage
from jorum_server.purge import create_purge_scheduler
from jorum_server.sync.router import router as sync_router


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.large_body_lock = asyncio.Lock()
    app.state.photo_storage = PhotoStorage(settings.photo_directory)
    async with open_database_engine(settings) as engine:
        app.state.engine = engine
        scheduler = create_purge_scheduler(engine, app.state.photo_storage)
        scheduler.start()
        yield
        scheduler.shutdown()


def create_app(settings: Settings | None = None) -> FastAPI:
    app = FastAPI(
        title="Jorum API",
        summary="Accounts, sync and journal photos for Jorum and its sibling apps.",
        version=version("jorum-server"),
        lifespan=manage_lifespan,
        # Swagger UI would load its scripts from a third party.
        docs=None,
        # While these are on, FastAPI looks for OpenTelemetry providers on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings or load_settings(Settings)
    add_error_handlers(app)
    for router in (sync_router, auth_router, account_router, photos_router, health_router):
        app.include_router(router)
    return app
