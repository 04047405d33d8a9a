from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from taplet.schemas import Schema
from taplet.web.dependencies import ResourcesDep, SessionDep

router = APIRouter()


class Health(Schema):
    status: Literal["ok", "degraded"]


@router.get("/live")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def check_readiness(session: SessionDep, resources: ResourcesDep) -> Health:
    """Answer 503 without PostgreSQL. Without Redis the status is `degraded`: payments work."""
    await session.execute(select(1))
    try:
        await resources.redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
