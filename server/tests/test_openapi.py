import subprocess
import sys

import hypothesis
import pytest

from taplet.openapi import render_openapi_document
from tests.harness.infrastructure import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()

    assert is_current, "openapi.json is stale: run `poetry run taplet-admin export-openapi`"


@pytest.mark.environment(LOG_LEVEL="WARNING")
def test_generated_requests_get_documented_responses(
    processes, bank, phone, card, support, tmp_path
):
    authorization = bank.authorize_payment(card.build_payment())
    # Real ids take requests past the ownership checks. Removals get generated ids, because
    # removing the device would turn the rest of the run into 401 responses.
    (tmp_path / "schemathesis.toml").write_text(f"""
        warnings.fail-on = ["missing_auth"]
        phases.coverage.extra-data-sources.responses = false
        phases.fuzzing.extra-data-sources.responses = false

        [auth.openapi]
        DeviceSession.bearer = "{phone.session["sessionToken"]}"
        AgentSession.bearer = "{support.access_token}"
        IssuerApiKey.api_key = "{bank.headers["X-API-Key"]}"

        [[operations]]
        exclude-method = "DELETE"

        [operations.parameters]
        "path.device_id" = "{phone.id}"
        "path.wallet_card_id" = "{card.id}"
        "path.authorization_id" = "{authorization["id"]}"
        "body.walletCardId" = "{card.id}"
        "body.cardId" = "{bank.create_card()}"
    """)
    options = [
        f"--url={processes.start_api().base_url}",
        f"--checks={','.join(CHECKS)}",
        f"--max-examples={hypothesis.settings().max_examples}",
        "--phases=coverage,fuzzing",
        "--seed=1",
    ]

    result = subprocess.run(
        [sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH, *options], cwd=tmp_path
    )

    assert result.returncode == 0
