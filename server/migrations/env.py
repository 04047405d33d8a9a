import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

from taplet.database import create_engine
from taplet.models import Model
from taplet.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Model.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: DatabaseSettings) -> None:
    async with create_engine(settings, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database(load_settings(DatabaseSettings)))
