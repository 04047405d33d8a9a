from datetime import UTC, datetime, timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest
from sqlalchemy import update

from taplet.models import Authorization
from tests.harness.clients import get_problem


@pytest.fixture
def authorization(bank, card):
    return bank.authorize_payment(card.build_payment())


def test_transaction_is_initiated_until_host_reports(phone, card, authorization):
    assert phone.list_transactions() == [
        {
            "id": authorization["id"],
            "walletCardId": card.id,
            "atc": 1,
            "at": ANY,
            "amountMinor": 1200,
            "currency": "EUR",
            "type": "purchase",
            "merchantName": "ACME Peanuts",
            "authLevel": "screen",
            "isAbroad": False,
            "status": "initiated",
            "declineReason": None,
        }
    ]


@pytest.mark.parametrize("status", ["approved", "declined", "reversed"])
def test_result_updates_transaction(bank, phone, authorization, status):
    bank.report_result(authorization, status)

    assert phone.list_transactions()[0]["status"] == status


@pytest.mark.parametrize(
    ("reason", "expected_reason"),
    [("insufficient_funds", "insufficient_funds"), (None, "issuer_declined")],
)
def test_decline_reason_reaches_phone(bank, phone, authorization, reason, expected_reason):
    bank.report_result(authorization, "declined", declineReason=reason)

    assert phone.list_transactions()[0]["declineReason"] == expected_reason


def test_approved_transaction_can_be_reversed(bank, phone, authorization):
    bank.report_result(authorization, "approved")

    bank.report_result(authorization, "reversed")

    assert phone.list_transactions()[0]["status"] == "reversed"


def test_result_can_be_repeated(bank, authorization):
    bank.report_result(authorization, "approved")

    assert bank.report_result(authorization, "approved").status_code == 204


def test_late_approval_does_not_undo_reversal(bank, authorization):
    bank.report_result(authorization, "reversed")

    assert get_problem(bank.report_result(authorization, "approved")) == (409, "conflict")


def test_host_cannot_approve_what_server_declined(bank, card):
    authorization = bank.authorize_payment(card.build_payment(), amountMinor=9900)

    assert get_problem(bank.report_result(authorization, "approved")) == (409, "conflict")


def test_approval_with_decline_reason_is_rejected(bank, authorization):
    response = bank.report_result(authorization, "approved", declineReason="suspected_fraud")

    assert get_problem(response) == (422, "invalid_request")


def test_result_of_unknown_authorization_is_rejected(bank):
    assert get_problem(bank.report_result({"id": uuid4()}, "approved")) == (404, "not_found")


@pytest.mark.parametrize(
    ("tags", "currency"), [({"9F1A": "0276"}, "EUR"), ({"5F2A": "0826"}, "GBP")]
)
def test_foreign_country_or_currency_is_abroad(bank, phone, card, tags, currency):
    bank.authorize_payment(card.build_payment(signed_tags=tags), currency=currency)

    assert phone.list_transactions()[0]["isAbroad"]


def test_merchant_name_loses_padding_and_control_characters(bank, phone, card):
    bank.authorize_payment(card.build_payment(), merchantName=" Café\r\n\u202eNoord \0\0")

    assert phone.list_transactions()[0]["merchantName"] == "Café Noord"


def test_history_keeps_transaction_of_removed_card(phone, card, authorization):
    phone.remove_card(card.id)

    assert phone.list_transactions()[0]["id"] == authorization["id"]


@pytest.mark.usefixtures("authorization")
@pytest.mark.parametrize(("extra_minutes", "expected_count"), [(-1, 1), (1, 0)])
def test_history_covers_30_days(phone, database, extra_minutes, expected_count):
    at = datetime.now(UTC) - timedelta(days=30, minutes=extra_minutes)
    database.execute(update(Authorization).values(at=at))

    assert len(phone.list_transactions()) == expected_count


def test_history_holds_newest_50_transactions(bank, phone, card, worker):
    for last_used_atc in range(0, 60, 10):
        for key in phone.refill_card(card.id, last_used_atc)["keys"]:
            bank.authorize_payment(card.build_payment(key))
        worker.replenish_keys(card.id)

    assert [entry["atc"] for entry in phone.list_transactions()] == list(range(60, 10, -1))
