from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, update

from taplet.emv.cryptogram import derive_card_key, derive_session_key
from taplet.keys.maintenance import delete_expired_keys
from taplet.models import PaymentKey
from tests.harness.clients import get_problem, read_json

IS_ISSUED = PaymentKey.expires_at.is_not(None)


def set_remaining_lifetime(database, lifetime):
    expires_at = datetime.now(UTC) + lifetime
    database.execute(update(PaymentKey).where(IS_ISSUED).values(expires_at=expires_at))


def test_first_refill_issues_10_keys(card):
    assert [key["atc"] for key in card.keys] == list(range(1, 11))


@pytest.mark.environment(ISSUER_MASTER_KEY="77" * 16)
def test_keys_derive_from_master_key_and_token(card):
    card_key = derive_card_key(b"\x77" * 16, card.token["number"], card.token["sequenceNumber"])

    assert bytes.fromhex(card.keys[2]["sessionKey"]) == derive_session_key(card_key, 3)


def test_keys_are_stored_encrypted(card, database):
    stored_key = database.scalar(select(PaymentKey.encrypted_key).where(PaymentKey.atc == 1))

    assert bytes.fromhex(card.keys[0]["sessionKey"]) not in stored_key


def test_key_expires_90_days_after_issue(card):
    lifetime = datetime.fromisoformat(card.keys[0]["expiresAt"]) - datetime.now(UTC)

    assert timedelta(days=90, minutes=-1) < lifetime <= timedelta(days=90)


def test_repeated_refill_returns_same_keys(phone, card):
    assert phone.refill_card(card.id)["keys"] == card.keys


def test_refill_tops_up_to_10_keys(phone, card):
    assert phone.refill_atcs(card.id, last_used_atc=7) == list(range(8, 18))


def test_delayed_refill_returns_no_used_key(phone, card):
    phone.refill_card(card.id, last_used_atc=7)

    assert phone.refill_atcs(card.id, last_used_atc=0) == list(range(8, 18))


def test_refill_omits_consumed_key(bank, phone, card):
    bank.authorize_payment(card.build_payment(card.keys[0]))

    assert phone.refill_atcs(card.id) == list(range(2, 12))


def test_refill_does_not_revoke_key_of_payment_in_transit(bank, phone, card):
    phone.refill_card(card.id, last_used_atc=10)

    assert bank.authorize_payment(card.build_payment())["decision"] == "verified"


@pytest.mark.parametrize(("extra_minutes", "expected_count"), [(1, 10), (-1, 20)])
def test_key_counts_toward_10_until_30_days_are_left(
    phone, card, database, extra_minutes, expected_count
):
    set_remaining_lifetime(database, timedelta(days=30, minutes=extra_minutes))

    assert len(phone.refill_atcs(card.id)) == expected_count


def test_refill_replaces_expired_keys(phone, card, database):
    set_remaining_lifetime(database, timedelta(minutes=-1))

    assert phone.refill_atcs(card.id) == list(range(11, 21))


def test_refill_returns_fewer_keys_when_too_few_are_prepared(phone, card):
    assert phone.refill_atcs(card.id, last_used_atc=17) == [18, 19, 20]


def test_worker_notifies_phone_after_short_refill(phone, card, worker):
    phone.refill_card(card.id, last_used_atc=17)

    assert worker.replenish_keys(card.id) == UUID(phone.id)


def test_worker_does_not_notify_phone_after_full_refill(card, worker):
    assert worker.replenish_keys(card.id) is None


def test_repeated_replenishment_prepares_keys_once(card, worker, database):
    worker.replenish_keys(card.id)
    worker.replenish_keys(card.id)

    assert database.scalar(select(func.count()).where(~IS_ISSUED)) == 20


def test_keys_end_at_highest_atc(phone, card, worker):
    phone.refill_card(card.id, last_used_atc=65533)
    worker.replenish_keys(card.id)

    assert phone.refill_atcs(card.id, last_used_atc=65533) == [65534, 65535]


def test_refill_omits_suspended_card(phone, card):
    phone.update_card(card.id, status="suspended")

    assert read_json(phone.request_keys(card.id)) == {"cards": []}


def test_refill_omits_removed_card(phone, card):
    phone.remove_card(card.id)

    assert read_json(phone.request_keys(card.id)) == {"cards": []}


@pytest.mark.parametrize(
    ("atc", "expected_reason"), [(2, None), (3, "key_revoked"), (9, "key_revoked"), (10, None)]
)
def test_revocation_covers_exactly_its_range(bank, phone, card, atc, expected_reason):
    phone.revoke_keys(card.id, first_atc=3, last_atc=9)

    authorization = bank.authorize_payment(card.build_payment(card.keys[atc - 1]))

    assert authorization["declineReason"] == expected_reason


def test_revocation_does_not_cover_keys_issued_later(phone, card):
    phone.revoke_keys(card.id, first_atc=1, last_atc=100)

    assert phone.refill_atcs(card.id) == list(range(11, 21))


def test_revocation_is_accepted_for_removed_card(phone, card):
    phone.remove_card(card.id)

    assert phone.revoke_keys(card.id, first_atc=1, last_atc=10).status_code == 204


def test_revocation_rejects_reversed_range(phone, card):
    response = phone.revoke_keys(card.id, first_atc=5, last_atc=4)

    assert get_problem(response) == (422, "invalid_request")


@pytest.mark.parametrize(("extra_minutes", "expected_count"), [(-1, 20), (1, 10)])
def test_issued_keys_are_deleted_7_days_after_expiry(
    card, worker, database, extra_minutes, expected_count
):
    set_remaining_lifetime(database, -timedelta(days=7, minutes=extra_minutes))

    worker.call_service(delete_expired_keys)

    assert database.scalar(select(func.count(PaymentKey.atc))) == expected_count
