"""Creates and deletes a stack's data in PostgreSQL and Redis.

This runs in the server's virtual environment, so DATABASE_URL and REDIS_URL are read by the same
drivers as in the server. A failure prints one line with the cause and the fix.
"""

import os
import sys

import psycopg
import redis
import typer
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])
REDIS_URL = os.environ["REDIS_URL"]

app = typer.Typer()


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL ({cause}). Start it and create your role "
            "(sudo -u postgres createuser --createdb $USER), or set DATABASE_URL."
        )


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(REDIS_URL, socket_connect_timeout=5)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis ({error}). Start redis-server, or set REDIS_URL.")
    return client


@app.command("create")
def create_database() -> None:
    """Checks both connections, and creates the database if it does not exist."""
    connect_to_redis().close()
    with connect_to_postgresql() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [DATABASE_NAME]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(DATABASE_NAME)))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            sys.exit(
                f"PostgreSQL role {role} cannot create databases. "
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB'
            )


@app.command()
def count_agents() -> None:
    """Prints the number of support agents."""
    with psycopg.connect(DATABASE_URL) as connection:
        typer.echo(connection.execute("SELECT 1 FROM agents").rowcount)


@app.command("delete")
def delete_data() -> None:
    """Drops the database, and deletes the Redis keys under REDIS_KEY_PREFIX."""
    with connect_to_postgresql() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))
    with connect_to_redis() as client:
        for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*"):
            client.delete(key)


if __name__ == "__main__":
    app()
