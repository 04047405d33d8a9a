import json
import re
from uuid import uuid4

import pytest

from tests.harness.clients import ApiClient, Bank, get_problem, read_json
from tests.harness.infrastructure import SERVER_DIRECTORY

PUBLIC_PATHS = {"/config", "/session", "/admin/session", "/health/live", "/health/ready"}
OPENAPI_PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]


def collect_statuses(client, excluded_tag=None):
    """Call every protected operation that does not have `excluded_tag`."""
    return {
        client.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code
        for path, operations in OPENAPI_PATHS.items()
        for method, operation in operations.items()
        if path not in PUBLIC_PATHS and excluded_tag not in operation["tags"]
    }


def test_protected_operations_require_credential(api):
    assert collect_statuses(ApiClient(api, {})) == {401}


@pytest.mark.parametrize("tag", ["app", "issuer", "support"])
def test_credential_works_only_on_its_own_operations(api, phone, bank, support, tag):
    credential = {
        "app": phone.session["sessionToken"],
        "issuer": bank.headers["X-API-Key"],
        "support": support.access_token,
    }[tag]
    client = ApiClient(api, {"Authorization": f"Bearer {credential}", "X-API-Key": credential})

    assert collect_statuses(client, excluded_tag=tag) == {401}


def test_incorrect_api_key_is_refused(api):
    assert get_problem(Bank(api, "incorrect").save_card("c1")) == (401, "unauthorized")


@pytest.fixture(params=["anna", "bram"], ids=["same customer", "other customer"])
def other_phone(request, enrol_phone):
    return enrol_phone(request.param)


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"paymentMode": "secure", "biometricsEnabled": True}),
        ("DELETE", "", None),
        ("POST", "/lock", {"lockNumber": 1}),
        ("POST", "/keys", {"cards": []}),
        ("POST", "/key-revocations", {"walletCardId": str(uuid4()), "firstAtc": 1, "lastAtc": 9}),
    ],
)
def test_device_cannot_act_as_other_device(phone, other_phone, method, path_suffix, body):
    response = other_phone.request(method, f"/devices/{phone.id}{path_suffix}", body)

    assert get_problem(response) == (404, "not_found")


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(
            lambda phone, card: phone.update_card(card.id, status="suspended"), id="update"
        ),
        pytest.param(lambda phone, card: phone.remove_card(card.id), id="remove"),
        pytest.param(lambda phone, card: phone.revoke_keys(card.id, 1, 10), id="revoke keys"),
    ],
)
def test_device_cannot_change_wallet_card_of_other_device(card, other_phone, send_request):
    assert get_problem(send_request(other_phone, card)) == (404, "not_found")


def test_device_gets_no_keys_of_other_device(card, other_phone):
    assert read_json(other_phone.request_keys(card.id)) == {"cards": []}


def test_sync_holds_no_data_of_other_device(bank, card, other_phone):
    bank.authorize_payment(card.build_payment())

    state = other_phone.sync_wallet()

    assert (state["walletCards"], state["transactions"]) == ([], [])


@pytest.mark.usefixtures("card")
def test_eligible_cards_omit_other_customer(enrol_phone):
    assert enrol_phone("bram").get_json("/cards/eligible") == []


def test_card_of_other_customer_cannot_be_added(card, enrol_phone):
    assert get_problem(enrol_phone("bram").add_card(card.card_id)) == (404, "not_found")


def test_device_list_omits_other_customer_on_same_hardware(phone, enrol_phone):
    enrol_phone("bram", hardwareId="hardware-1")

    assert [device["id"] for device in phone.get_json("/devices")] == [phone.id]
