"""Fixtures that give each test an empty database, no Redis keys and its own settings.

DATABASE_URL and REDIS_URL only say where the servers are. No existing data is touched.
"""

import hashlib
import os
import sys
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import pytest
import redis
from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

from taplet.models import Model
from taplet.settings import ApiSettings, WorkerSettings
from tests.harness.clients import ISSUER_API_KEY
from tests.harness.http_server import serve_json
from tests.harness.openid_provider import CLIENT_ID, CLIENT_SECRET, OpenIdProvider
from tests.harness.processes import Processes, find_free_port
from tests.harness.smtp_server import SmtpServer

SERVER_DIRECTORY = Path(__file__).parents[2]
ALEMBIC_CONFIG = Config(SERVER_DIRECTORY / "alembic.ini")
POSTGRES_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///")).set(database="postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
REDIS_KEY_PREFIX = f"taplet-test-{uuid4()}"
CHANGE_CHANNEL = f"{REDIS_KEY_PREFIX}:device-changes"

SESSION_SECRET = "session-secret-of-at-least-32-characters"
KEY_ENCRYPTION_KEY = "ab" * 32
_CONSTANT_SETTINGS = {
    "DATABASE_POOL_SIZE": 5,
    "SIGN_IN_RATE_LIMIT": "1000/second",
    "PROVISIONING_RATE_LIMIT": "1000/second",
    "REFILL_RATE_LIMIT": "1000/second",
    "REDIS_URL": REDIS_URL,
    "REDIS_KEY_PREFIX": REDIS_KEY_PREFIX,
    "KEY_ENCRYPTION_KEY": KEY_ENCRYPTION_KEY,
    "SESSION_SECRET": SESSION_SECRET,
    "ISSUER_API_KEY_SHA256": hashlib.sha256(ISSUER_API_KEY.encode()).hexdigest(),
    "ISSUER_MASTER_KEY": "000102030405060708090A0B0C0D0E0F",
    "OIDC_CLIENT_ID": CLIENT_ID,
    "OIDC_CLIENT_SECRET": CLIENT_SECRET,
    "OIDC_AUTHORIZATION_URL": "https://bank.example.com/authorize",
    "BANK_NAME": "Example Bank",
    "BANK_COUNTRY_CODE": "528",
    "SUPPORT_PHONE_NUMBER": "+31 20 000 0000",
    "FAQ_URL": "https://bank.example.com/faq",
    "VISA_TOKEN_PREFIX": "489537",
    "MASTERCARD_TOKEN_PREFIX": "520473",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "wallet@bank.example.com",
}


def connect_to_database(url):
    url = make_url(url).set(drivername="postgresql+psycopg")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


@pytest.fixture(scope="session")
def database_url():
    name = f"taplet_test_{uuid4().hex}"
    url = POSTGRES_URL.set(database=name).render_as_string(hide_password=False)
    with connect_to_database(POSTGRES_URL) as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        # Shows that no result depends on the time zone of the database.
        connection.execute(text(f"ALTER DATABASE {name} SET timezone = 'Asia/Tokyo'"))
        try:
            with pytest.MonkeyPatch.context() as monkeypatch:
                monkeypatch.setenv("DATABASE_URL", url)
                command.upgrade(ALEMBIC_CONFIG, "head")
            yield url
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture
def database(database_url):
    """An autocommit connection, for set-up that the API does not offer, such as ageing a row."""
    with connect_to_database(database_url) as connection:
        connection.execute(text("ALTER TABLE audit_events DISABLE TRIGGER USER"))
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())
        connection.execute(text("ALTER TABLE audit_events ENABLE TRIGGER USER"))
        yield connection


@pytest.fixture
def redis_client():
    with redis.from_url(REDIS_URL, decode_responses=True) as client:
        yield client
        for key in client.scan_iter(f"{REDIS_KEY_PREFIX}:*", count=1000):
            client.delete(key)


@pytest.fixture(scope="session")
def openid_provider():
    provider = OpenIdProvider()
    with serve_json(provider.handle_request) as url:
        provider.issuer = url
        yield provider


@pytest.fixture
def smtp_server():
    server = SmtpServer(find_free_port())
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture
def environment(
    request,
    monkeypatch,
    tmp_path_factory,
    database,
    database_url,
    redis_client,
    openid_provider,
    smtp_server,
):
    """Sets the server's environment. `@pytest.mark.environment(NAME=value)` overrides it."""
    for name in ApiSettings.model_fields | WorkerSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    variables = _CONSTANT_SETTINGS | {
        "DATABASE_URL": database_url,
        "OIDC_ISSUER": openid_provider.issuer,
        "SMTP_PORT": smtp_server.controller.port,
        "TERMS_DIRECTORY": tmp_path_factory.getbasetemp() / "terms",
    }
    for marker in request.node.iter_markers("environment"):
        variables |= marker.kwargs
    for name, value in variables.items():
        monkeypatch.setenv(name, str(value))


@pytest.fixture
def processes(environment, tmp_path):
    with ExitStack() as exit_stack:
        processes = Processes(exit_stack, tmp_path)
        yield processes
    # pytest shows this output if the test failed.
    sys.stdout.write(processes.read_output())
