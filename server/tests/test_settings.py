import subprocess
import sys

import pytest

from taplet.settings import ApiSettings, load_settings
from tests.harness.processes import TIMEOUT_SECONDS

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize(
    ("command", "variable"),
    [
        ("uvicorn --factory taplet.app:create_app --port 0", "SESSION_SECRET"),
        ("celery -A taplet.worker worker", "ISSUER_MASTER_KEY"),
    ],
)
def test_missing_secret_stops_start_up(monkeypatch, command, variable):
    monkeypatch.delenv(variable)

    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert result.stderr == f"Environment variable {variable}: Field required\n"


@pytest.mark.parametrize(
    "variable", ["SESSION_SECRET", "KEY_ENCRYPTION_KEY", "DATABASE_URL", "REFILL_RATE_LIMIT"]
)
def test_invalid_setting_is_named(monkeypatch, variable):
    monkeypatch.setenv(variable, "invalid")

    with pytest.raises(SystemExit, match=variable):
        load_settings(ApiSettings)


@pytest.mark.environment(SESSION_SECRET="hunter2")
def test_invalid_secret_is_not_printed():
    with pytest.raises(SystemExit) as exit_info:
        load_settings(ApiSettings)

    assert "hunter2" not in str(exit_info.value)


@pytest.mark.environment(ISSUER_MASTER_KEY="")
def test_api_runs_without_issuer_master_key(api):
    assert api.get("/health/ready").json() == {"status": "ok"}
