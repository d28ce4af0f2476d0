from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from jorum_server.database import execute_statement
from jorum_server.dependencies import EngineDep
from jorum_server.errors import describe_errors
from jorum_server.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(engine: EngineDep) -> HealthResponse:
    """Answer 200 when the database answers."""
    await execute_statement(engine, select(1))
    return HealthResponse(status="ok")
