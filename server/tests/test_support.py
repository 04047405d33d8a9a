from unittest.mock import ANY
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.harness.clients import get_problem


def get_ids(page):
    return [item["id"] for item in page["items"]]


def get_latest_event(support):
    return support.get_json("/admin/audit-events")["items"][0]


@pytest.mark.parametrize(
    "query", ["anna", "anna@example.com", " Anna@Example.com\n", "\u200banna@example.com\u200e"]
)
def test_search_finds_devices_of_one_customer(support, phone, enrol_phone, query):
    enrol_phone("bram")

    assert get_ids(support.get_json("/admin/devices", query=query)) == [phone.id]


def test_search_shows_last_payment_of_each_device(support, bank, phone, card, enrol_phone):
    enrol_phone(deviceLabel="iPhone")
    bank.authorize_payment(card.build_payment())

    devices = support.get_json("/admin/devices", query="anna")["items"]

    assert [(device["label"], device["lastPaymentAt"]) for device in devices] == [
        ("iPhone", None),
        ("Pixel 9", phone.list_transactions()[0]["at"]),
    ]


def test_declined_attempt_is_not_shown_as_last_payment(support, bank, phone, card):
    support.remove_device(phone.id)

    bank.authorize_payment(card.build_payment())

    assert support.get_json(f"/admin/devices/{phone.id}")["lastPaymentAt"] is None


def test_search_is_paged_newest_first(support, enrol_phone):
    first_id, second_id, third_id = [enrol_phone().id for _ in range(3)]

    page = support.get_json("/admin/devices", query="anna", limit=2)
    last_page = support.get_json("/admin/devices", query="anna", cursor=page["nextCursor"])

    assert get_ids(page) == [third_id, second_id]
    assert (get_ids(last_page), last_page["nextCursor"]) == ([first_id], None)


def test_detail_shows_last_sync(support, phone):
    phone.sync_wallet()

    device = support.get_json(f"/admin/devices/{phone.id}")

    assert device["lastSyncedAt"] > device["enrolledAt"]


def test_detail_shows_cards(support, phone, card):
    device = support.get_json(f"/admin/devices/{phone.id}")

    assert [wallet_card["id"] for wallet_card in device["walletCards"]] == [card.id]


def test_detail_shows_latest_decline_reasons(support, bank, phone, card):
    authorization = bank.authorize_payment(card.build_payment())
    bank.report_result(authorization, "declined", declineReason="insufficient_funds")
    bank.authorize_payment(card.build_payment())

    declines = support.get_json(f"/admin/devices/{phone.id}")["latestDeclines"]

    reasons = [decline["declineReason"] for decline in declines]
    assert reasons == ["key_already_used", "insufficient_funds"]


def test_offline_keys_of_lost_phone_are_declined(support, bank, phone, card):
    support.remove_device(phone.id)

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "device_inactive"


def test_support_can_remove_locked_device(support, phone):
    phone.report_lock()

    support.remove_device(phone.id)

    assert get_problem(phone.request("GET", "/sync")) == (401, "unauthorized")


def test_unlock_does_not_restore_removed_device(support, phone):
    phone.report_lock()
    support.remove_device(phone.id)

    assert get_problem(support.unlock_device(phone.id)) == (409, "device_not_locked")


def test_unknown_device_is_not_found(support):
    assert get_problem(support.remove_device(uuid4())) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path_suffix", "expected_action"),
    [
        ("GET", "", "device_viewed"),
        ("POST", "/unlock", "device_unlocked"),
        ("DELETE", "", "device_removed"),
    ],
)
def test_device_action_is_audited(support, phone, method, path_suffix, expected_action):
    phone.report_lock()

    support.request(method, f"/admin/devices/{phone.id}{path_suffix}")

    assert get_latest_event(support) == {
        "id": ANY,
        "at": ANY,
        "username": "sam",
        "action": expected_action,
        "deviceId": phone.id,
        "query": None,
    }


def test_search_is_audited(support):
    support.get_json("/admin/devices", query="anna")

    assert get_latest_event(support)["query"] == "anna"


@pytest.mark.parametrize(
    "query", ["4111111111111111", "4111 1111 1111 1111", "4111-1111-1111-1111"]
)
def test_card_number_in_search_is_redacted_in_audit_log(support, query):
    support.get_json("/admin/devices", query=query)

    assert get_latest_event(support)["query"] == "[redacted]"


def test_numeric_customer_id_is_kept_in_audit_log(support, enrol_phone):
    enrol_phone("1000000000000017")

    support.get_json("/admin/devices", query="1000000000000017")

    assert get_latest_event(support)["query"] == "1000000000000017"


@pytest.fixture
def failing_audit_log(support, database):
    database.execute(text("ALTER TABLE audit_events ADD CONSTRAINT fault CHECK (false) NOT VALID"))
    yield
    database.execute(text("ALTER TABLE audit_events DROP CONSTRAINT fault"))


@pytest.mark.usefixtures("failing_audit_log")
def test_action_is_rolled_back_when_audit_event_fails(support, phone):
    phone.report_lock()

    with pytest.raises(DBAPIError):
        support.unlock_device(phone.id)

    assert phone.sync_wallet()["device"]["status"] == "locked"


def test_audit_log_is_paged_newest_first(support):
    page = support.get_json("/admin/audit-events", limit=1)
    last_page = support.get_json("/admin/audit-events", limit=1, cursor=page["nextCursor"])

    actions = [event["action"] for event in page["items"] + last_page["items"]]
    assert (actions, last_page["nextCursor"]) == (["login_succeeded", "agent_created"], None)


def test_audit_log_is_filtered_by_device(support, phone):
    support.remove_device(phone.id)

    page = support.get_json("/admin/audit-events", deviceId=phone.id)

    assert [event["action"] for event in page["items"]] == ["device_removed"]


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET query = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_audit_log_is_append_only(database, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        database.execute(text(statement))
