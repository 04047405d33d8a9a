from unittest.mock import ANY

import pytest

from tests.harness.clients import get_problem

PREFERENCES = {"paymentMode": "secure", "biometricsEnabled": True}


def get_lock_state(phone):
    device = phone.sync_wallet()["device"]
    return device["status"], device["lockNumber"], device["clearedLockNumber"]


@pytest.mark.usefixtures("card")
def test_device_list_describes_device(phone):
    assert phone.get_json("/devices") == [
        {
            "id": phone.id,
            "label": "Pixel 9",
            "platform": "android",
            "status": "active",
            "enrolledAt": ANY,
            "lastUsedAt": ANY,
            "cardCount": 1,
        }
    ]


@pytest.mark.usefixtures("card")
def test_device_list_counts_current_cards_of_each_device(phone, enrol_phone, provision_card):
    second_phone = enrol_phone()
    second_phone.remove_card(provision_card(second_phone).id)

    assert [device["cardCount"] for device in phone.get_json("/devices")] == [1, 0]


def test_preferences_are_stored(phone):
    phone.request("PATCH", f"/devices/{phone.id}", PREFERENCES)

    assert PREFERENCES.items() <= phone.sync_wallet()["device"].items()


def test_removed_device_loses_its_session(phone):
    phone.remove_device()

    assert get_problem(phone.request("GET", "/sync")) == (401, "unauthorized")


def test_lock_report_locks_device(phone):
    phone.report_lock(1)

    assert get_lock_state(phone) == ("locked", 1, 0)


def test_support_unlock_clears_latest_lock_number(phone, support):
    phone.report_lock(3)

    support.unlock_device(phone.id)

    assert get_lock_state(phone) == ("active", 3, 3)


@pytest.mark.parametrize(
    ("lock_number", "expected_state"),
    [(1, ("active", 2, 2)), (2, ("active", 2, 2)), (3, ("locked", 3, 2))],
)
def test_only_higher_lock_number_locks_again(phone, support, lock_number, expected_state):
    phone.report_lock(2)
    support.unlock_device(phone.id)

    phone.report_lock(lock_number)

    assert get_lock_state(phone) == expected_state


def test_unlock_rejects_device_that_is_not_locked(phone, support):
    assert get_problem(support.unlock_device(phone.id)) == (409, "device_not_locked")


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda phone, card: phone.add_card(card.card_id), id="add card"),
        pytest.param(lambda phone, card: phone.update_card(card.id, status="active"), id="resume"),
        pytest.param(lambda phone, card: phone.request_keys(card.id), id="refill"),
        pytest.param(lambda phone, _: phone.remove_device(), id="remove device"),
    ],
)
def test_locked_device_is_refused(phone, card, send_request):
    phone.report_lock()

    assert get_problem(send_request(phone, card)) == (409, "device_locked")


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(
            lambda phone, card: phone.update_card(card.id, status="suspended"), id="suspend"
        ),
        pytest.param(lambda phone, card: phone.update_card(card.id, isDefault=True), id="default"),
        pytest.param(lambda phone, card: phone.remove_card(card.id), id="remove card"),
        pytest.param(lambda phone, card: phone.revoke_keys(card.id, 1, 10), id="revoke keys"),
    ],
)
def test_locked_device_can_drain_its_outbox(phone, card, send_request):
    phone.report_lock()

    assert send_request(phone, card).is_success
