import pytest
from fastapi import WebSocketDisconnect

from tests.harness.infrastructure import CHANGE_CHANNEL
from tests.harness.processes import TIMEOUT_SECONDS


@pytest.fixture
def capture_notification(redis_client):
    """Runs a function and returns the ids of the devices that it tells to sync."""

    def run_and_capture(make_change):
        with redis_client.pubsub() as pubsub:
            pubsub.subscribe(CHANGE_CHANNEL)
            assert pubsub.get_message(timeout=TIMEOUT_SECONDS)["type"] == "subscribe"
            make_change()
            return set(pubsub.get_message(timeout=TIMEOUT_SECONDS)["data"].split())

    return run_and_capture


def test_first_message_tells_phone_to_sync(api, phone):
    with api.websocket_connect("/live") as websocket:
        websocket.send_json({"sessionToken": phone.session["sessionToken"]})

        assert websocket.receive_json() == {"type": "changed"}


@pytest.mark.parametrize(
    "message",
    [{"text": '{"sessionToken": "invalid"}'}, {"text": "not JSON"}, {"bytes": b"\xff"}],
    ids=str,
)
def test_invalid_credentials_close_websocket(api, message):
    with api.websocket_connect("/live") as websocket:
        websocket.send({"type": "websocket.receive"} | message)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 4401


def test_session_of_agent_closes_websocket(api, support):
    with api.websocket_connect("/live") as websocket:
        websocket.send_json({"sessionToken": support.access_token})

        assert websocket.receive()["code"] == 4401


def test_card_change_notifies_exactly_phones_that_hold_it(
    bank, phone, card, enrol_phone, provision_card, capture_notification
):
    second_phone = enrol_phone()
    provision_card(second_phone, card.card_id)
    provision_card(enrol_phone())

    device_ids = capture_notification(lambda: bank.save_card(card.card_id, status="closed"))

    assert device_ids == {phone.id, second_phone.id}


def test_decline_by_server_notifies_phone(bank, phone, card, capture_notification):
    payment = card.build_payment() | {"amountMinor": 9900}

    assert capture_notification(lambda: bank.authorize_payment(payment)) == {phone.id}


def test_unlock_notifies_phone(support, phone, capture_notification):
    phone.report_lock()

    assert capture_notification(lambda: support.unlock_device(phone.id)) == {phone.id}


def test_removal_notifies_phone(support, phone, capture_notification):
    assert capture_notification(lambda: support.remove_device(phone.id)) == {phone.id}
