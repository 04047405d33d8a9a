import time
from datetime import timedelta

import jwt
import pytest

from tests.harness.clients import Phone, get_problem
from tests.harness.infrastructure import SESSION_SECRET
from tests.harness.openid_provider import generate_signing_key
from tests.harness.processes import run_concurrently


def build_phone_with_session(api, device_id, seconds_left, secret=SESSION_SECRET):
    claims = {"sub": device_id, "aud": "taplet:device", "exp": time.time() + seconds_left}
    session_token = jwt.encode(claims, jwt.Key.from_secret(secret, "HS256"))
    return Phone(api, {"deviceId": device_id, "sessionToken": session_token})


def read_lifetime(session_token):
    claims = jwt.decode(session_token, options={"verify_signature": False})
    return timedelta(seconds=claims["exp"] - claims["iat"])


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example.com"},
        {"aud": "other-client"},
        {"nonce": "other-nonce"},
        {"nonce": None},
        {"exp": 1},
        {"auth_time": None},
        {"sub": None},
    ],
    ids=str,
)
def test_sign_in_rejects_invalid_id_token_claim(sign_in, claims):
    assert get_problem(sign_in(claims=claims)) == (400, "sign_in_failed")


def test_sign_in_rejects_id_token_with_foreign_signature(sign_in, openid_provider):
    code = openid_provider.issue_code(generate_signing_key(), sub="anna")

    assert get_problem(sign_in(code=code)) == (400, "sign_in_failed")


@pytest.mark.parametrize("field", ["code", "codeVerifier", "redirectUri"])
def test_sign_in_fails_when_provider_rejects_exchange(sign_in, field):
    assert get_problem(sign_in(**{field: "incorrect"})) == (400, "sign_in_failed")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(270, 200), (302, 400)])
def test_sign_in_requires_recent_authentication(sign_in, age_seconds, expected_status):
    response = sign_in(claims={"auth_time": int(time.time()) - age_seconds})

    assert response.status_code == expected_status


class TestProviderOutage:
    @pytest.fixture
    def api(self, start_api, openid_provider):
        return start_api(oidc_issuer=f"{openid_provider.issuer}/unavailable")

    def test_sign_in_reports_unavailable_bank(self, sign_in):
        assert get_problem(sign_in()) == (503, "bank_unavailable")


def test_session_lasts_180_days(phone):
    assert read_lifetime(phone.session["sessionToken"]) == timedelta(days=180)


def test_sync_renews_session(api, phone):
    state = build_phone_with_session(api, phone.id, seconds_left=60).sync_wallet()

    assert read_lifetime(state["sessionToken"]) == timedelta(days=180)


def test_expired_session_is_rejected(api, phone):
    response = build_phone_with_session(api, phone.id, seconds_left=-1).request("GET", "/sync")

    assert get_problem(response) == (401, "unauthorized")


def test_session_with_foreign_signature_is_rejected(api, phone):
    client = build_phone_with_session(api, phone.id, seconds_left=60, secret="x" * 32)

    assert get_problem(client.request("GET", "/sync")) == (401, "unauthorized")


def test_resumed_device_keeps_its_cards(enrol_phone, phone, card):
    resumed_phone = enrol_phone(hardwareId="hardware-1", resumeDeviceId=phone.id)

    assert resumed_phone.list_default_ids() == [card.id]


def test_resumed_device_keeps_its_lock(enrol_phone, phone):
    phone.report_lock()

    resumed_phone = enrol_phone(hardwareId="hardware-1", resumeDeviceId=phone.id)

    assert resumed_phone.sync_wallet()["device"]["status"] == "locked"


def test_removed_device_is_not_resumed(enrol_phone, phone):
    phone.remove_device()

    assert enrol_phone(hardwareId="hardware-1", resumeDeviceId=phone.id).id != phone.id


def test_other_customer_does_not_resume_device(enrol_phone, phone):
    assert enrol_phone("bram", hardwareId="hardware-1", resumeDeviceId=phone.id).id != phone.id


def test_other_hardware_does_not_resume_device(enrol_phone, phone):
    assert enrol_phone(hardwareId="hardware-2", resumeDeviceId=phone.id).id != phone.id


@pytest.mark.usefixtures("phone")
def test_reinstall_replaces_previous_device(enrol_phone):
    new_phone = enrol_phone(hardwareId="hardware-1")

    assert [device["id"] for device in new_phone.get_json("/devices")] == [new_phone.id]


def test_reinstall_does_not_clear_lock(sign_in, phone):
    phone.report_lock()

    assert get_problem(sign_in(hardwareId="hardware-1")) == (409, "device_locked")


@pytest.mark.usefixtures("phone")
@pytest.mark.environment(MAX_DEVICES_PER_CUSTOMER=1)
def test_device_above_limit_is_refused(sign_in):
    assert get_problem(sign_in()) == (409, "device_limit_reached")


@pytest.mark.usefixtures("phone")
@pytest.mark.environment(MAX_DEVICES_PER_CUSTOMER=1)
def test_reinstall_works_at_device_limit(sign_in):
    assert sign_in(hardwareId="hardware-1").status_code == 200


@pytest.mark.environment(MAX_DEVICES_PER_CUSTOMER=2)
def test_concurrent_sign_ins_respect_device_limit(sign_in):
    responses = run_concurrently([sign_in] * 6)

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 4
