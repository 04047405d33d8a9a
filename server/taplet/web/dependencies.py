"""Shared dependencies. All are async: FastAPI runs a synchronous one in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.database import create_session
from taplet.settings import ApiSettings
from taplet.web.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def get_settings(resources: ResourcesDep) -> ApiSettings:
    return resources.settings


async def open_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with create_session(resources.engine) as session:
        yield session


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


SettingsDep = Annotated[ApiSettings, Depends(get_settings)]
# The function scope returns the connection to the pool before background tasks run.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
