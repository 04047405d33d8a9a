from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from taplet.cards.service import expire_cards
from taplet.models import Card
from tests.harness.clients import get_problem


@pytest.fixture
def phones(phone, card, enrol_phone, provision_card):
    """Two phones that hold `card`."""
    second_phone = enrol_phone()
    provision_card(second_phone, card.card_id)
    return [phone, second_phone]


def collect_fields(phones, *names):
    wallet_cards = [entry for phone in phones for entry in phone.list_wallet_cards()]
    return [tuple(entry[name] for name in names) for entry in wallet_cards]


def get_current_month():
    return datetime.now(UTC).date().replace(day=1)


def get_previous_month():
    return (get_current_month() - timedelta(days=1)).replace(day=1)


@pytest.mark.parametrize("status", ["suspended", "expired"])
def test_deactivation_reaches_every_phone(bank, card, phones, status):
    bank.save_card(card.card_id, status=status)

    assert collect_fields(phones, "status", "issuerStatus") == [("suspended", status)] * 2


def test_resume_reaches_every_phone(bank, card, phones):
    bank.save_card(card.card_id, status="suspended")

    bank.save_card(card.card_id, status="active")

    assert collect_fields(phones, "status", "issuerStatus") == [("active", "active")] * 2


def test_closure_removes_card_from_every_phone(bank, card, phones):
    bank.save_card(card.card_id, status="closed")

    assert collect_fields(phones, "id") == []


def test_closure_of_default_promotes_remaining_card(bank, phone, card, provision_card):
    second_card = provision_card(phone)

    bank.save_card(card.card_id, status="closed")

    assert phone.list_default_ids() == [second_card.id]


def test_reissue_reaches_every_phone(bank, card, phones):
    bank.save_card(card.card_id, last4="9001", expiry="03/65")

    assert collect_fields(phones, "last4", "expiry") == [("9001", "03/65")] * 2


def test_reissued_card_pays_with_keys_issued_earlier(bank, card):
    bank.save_card(card.card_id, status="expired")

    bank.save_card(card.card_id, status="active", last4="9001", expiry="03/65")

    assert bank.authorize_payment(card.build_payment())["decision"] == "verified"


def test_reissue_keeps_token_data(bank, phone, card):
    bank.save_card(card.card_id, last4="9001", expiry="03/65")

    assert phone.refill_card(card.id)["token"] == card.token


@pytest.mark.parametrize("fields", [{"customerId": "bram"}, {"network": "mastercard"}], ids=str)
def test_owner_and_network_cannot_change(bank, fields):
    assert get_problem(bank.save_card(bank.create_card(), **fields)) == (409, "conflict")


def test_periodic_job_expires_card_after_its_last_month(phones, worker, database):
    database.execute(update(Card).values(expiry_month=get_previous_month()))

    worker.call_service(expire_cards)

    assert collect_fields(phones, "status", "issuerStatus") == [("suspended", "expired")] * 2


def test_periodic_job_keeps_card_during_its_last_month(phones, worker, database):
    database.execute(update(Card).values(expiry_month=get_current_month()))

    worker.call_service(expire_cards)

    assert collect_fields(phones, "status", "issuerStatus") == [("active", "active")] * 2
