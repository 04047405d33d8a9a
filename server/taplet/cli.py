"""The `taplet-admin` command line."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from cryptography.fernet import InvalidToken
from sqlalchemy.exc import OperationalError

from taplet.database import ServiceRunner
from taplet.errors import TapletError
from taplet.keys import maintenance
from taplet.keys.cipher import create_key_cipher
from taplet.openapi import render_openapi_document
from taplet.settings import DatabaseSettings, KeyStoreSettings, load_settings
from taplet.support import agents

app = typer.Typer(
    help="Administer the Taplet server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command()
def create_agent(username: str) -> None:
    """Create a support agent. The password is read from a prompt or from standard input."""
    with _open_runner(load_settings(DatabaseSettings)) as runner:
        runner.call_service(agents.create_agent, username, _read_password())
    typer.echo(f"Created agent {username}")


@app.command()
def disable_agent(username: str) -> None:
    """Disable a support agent and end their sessions."""
    with _open_runner(load_settings(DatabaseSettings)) as runner:
        runner.call_service(agents.disable_agent, username)
    typer.echo(f"Disabled agent {username}")


@app.command()
def reencrypt_keys() -> None:
    """Encrypt all stored payment keys with the current KEY_ENCRYPTION_KEY."""
    settings = load_settings(KeyStoreSettings)
    with _open_runner(settings) as runner:
        try:
            key_count = runner.call_service(maintenance.reencrypt_keys, create_key_cipher(settings))
        except InvalidToken:
            sys.exit("Neither KEY_ENCRYPTION_KEY nor PREVIOUS_KEY_ENCRYPTION_KEY decrypts a key")
    typer.echo(f"Re-encrypted {key_count} payment keys")


@app.command()
def export_openapi(path: Annotated[Path, typer.Argument()] = Path("openapi.json")) -> None:
    """Write the API's OpenAPI document."""
    path.write_text(render_openapi_document(), encoding="utf-8")


@contextmanager
def _open_runner(settings: DatabaseSettings) -> Iterator[ServiceRunner]:
    """Yield a runner, and turn its expected errors into a message and exit status 1."""
    try:
        yield ServiceRunner(settings)
    except TapletError as error:
        sys.exit(error.detail)
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.orig}")


def _read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")
