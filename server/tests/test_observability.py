import gzip
import json

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from tests.harness.clients import ISSUER_API_KEY, Bank, get_problem, read_json
from tests.harness.http_server import serve_json
from tests.harness.processes import wait_until


@pytest.fixture
def api_without_database(start_api, tmp_path):
    return start_api(database_url=f"postgresql:///taplet?host={tmp_path}")


@pytest.fixture
def crash_reports(environment, monkeypatch):
    """The error events that a local stand-in for Sentry has received."""
    reports = []

    def receive_envelope(_path, _headers, body):
        envelope = gzip.decompress(body).decode()
        if '"exception"' in envelope:
            reports.append(envelope)
        return 200, {}

    with serve_json(receive_envelope) as url:
        monkeypatch.setenv("SENTRY_DSN", url.replace("//", "//public@") + "/1")
        yield reports


@pytest.fixture
def crashing_payment(card, database):
    """A payment whose insert fails with an error that quotes the token number and the key."""
    message = f"injected fault {card.token['number']} {card.keys[0]['sessionKey']}"
    database.execute(
        text(f"""
            CREATE FUNCTION raise_fault() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE EXCEPTION '{message}'; END $$;
            CREATE TRIGGER fault BEFORE INSERT ON authorizations EXECUTE FUNCTION raise_fault()
        """)
    )
    yield card.build_payment()
    database.execute(text("DROP FUNCTION raise_fault CASCADE"))


def find_secrets(output, card):
    payment = card.build_payment()
    body_values = [payment[field] for field in ["tokenNumber", "chipData", "merchantName"]]
    secrets = [*body_values, card.keys[0]["sessionKey"], ISSUER_API_KEY]
    return [secret for secret in secrets if secret in output]


def read_log_until(processes, expected_text):
    wait_until(lambda: expected_text in processes.read_output())
    return processes.read_output()


def test_liveness_does_not_need_database(api_without_database):
    assert read_json(api_without_database.get("/health/live")) == {"status": "ok"}


def test_readiness_needs_database(api_without_database):
    assert get_problem(api_without_database.get("/health/ready")) == (503, "service_unavailable")


def test_websocket_closes_with_try_again_later_without_database(api_without_database, phone):
    with api_without_database.websocket_connect("/live") as websocket:
        websocket.send_json({"sessionToken": phone.session["sessionToken"]})

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 1013


def test_request_id_of_caller_is_returned(api):
    response = api.get("/config", headers={"X-Request-ID": "host-42"})

    assert response.headers["X-Request-ID"] == "host-42"


def test_request_is_logged_as_json_with_its_id(processes):
    request_id = "0123456789abcdef" * 2
    processes.start_api().get("/config?query=anna", headers={"X-Request-ID": request_id})

    entries = [json.loads(line) for line in read_log_until(processes, request_id).splitlines()]

    expected_fields = {"request_id": request_id, "method": "GET", "path": "/config", "status": 200}
    assert expected_fields.items() <= entries[-1].items()


def test_validation_error_names_field_without_its_value(bank, card):
    response = bank.send_authorization(card.build_payment(), tokenNumber=card.token["number"] + "x")

    assert response.json()["detail"].startswith("body.tokenNumber: ")
    assert find_secrets(response.text, card) == []


def test_validation_error_names_incorrect_content_type(api):
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    response = api.post("/admin/session", content=b"{}", headers=headers)

    assert response.json()["detail"] == "Content-Type must be application/json"


def test_crash_is_logged_without_secrets(processes, card, crashing_payment):
    response = Bank(processes.start_api()).send_authorization(crashing_payment)

    assert get_problem(response) == (500, "internal_error")
    assert find_secrets(read_log_until(processes, "injected fault"), card) == []


def test_crash_is_reported_without_secrets(processes, card, crashing_payment, crash_reports):
    response = Bank(processes.start_api()).send_authorization(crashing_payment)

    wait_until(lambda: response.headers["X-Request-ID"] in "".join(crash_reports))

    assert "injected fault" in crash_reports[0]
    assert find_secrets(crash_reports[0], card) == []
