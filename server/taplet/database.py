import asyncio
import threading
from collections.abc import Awaitable, Callable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, Concatenate, ParamSpec, TypeVar

from sqlalchemy import DateTime, Enum, MetaData, NullPool, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from taplet.settings import DatabaseSettings

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_engine(settings: DatabaseSettings, **options: Any) -> AsyncEngine:
    url = make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg")
    return create_async_engine(
        url, hide_parameters=True, connect_args={"connect_timeout": 5}, **options
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


class ServiceRunner(threading.local):
    """Calls async services from synchronous code: Celery tasks and the command line.

    It is thread-local, because an engine that two event loops use at once can deadlock.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        # Each call has its own event loop, which a pooled connection could not outlive.
        self._engine = create_engine(settings, poolclass=NullPool)

    def call_service(
        self,
        service: Callable[Concatenate[AsyncSession, Parameters], Awaitable[ResultT]],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        async def call_with_session() -> ResultT:
            async with create_session(self._engine) as session:
                return await service(session, *args, **kwargs)

        return asyncio.run(call_with_session())
