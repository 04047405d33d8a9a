from datetime import UTC, datetime, timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import update

from taplet.models import PaymentKey
from tests.harness.payments import TAGS_UNDER_MAC, encode_tags, sign_tags


@pytest.mark.parametrize("network", ["visa", "mastercard"])
def test_valid_cryptogram_is_verified(bank, phone, provision_card, network):
    card = provision_card(phone, network=network)

    assert bank.authorize_payment(card.build_payment()) == {
        "id": ANY,
        "decision": "verified",
        "cardId": card.card_id,
        "authLevel": "screen",
        "declineReason": None,
    }


def test_unknown_token_is_declined(bank, card):
    assert bank.authorize_payment(card.build_payment(), tokenNumber="4111111111111111") == {
        "id": ANY,
        "decision": "declined",
        "cardId": None,
        "authLevel": None,
        "declineReason": "unknown_token",
    }


@pytest.mark.parametrize("tag", [*TAGS_UNDER_MAC, "9F26"])
def test_flipped_bit_invalidates_cryptogram(bank, card, tag):
    value = sign_tags(card.keys[0])[tag]
    payment = card.build_payment(tampered_tags={tag: f"{int(value, 16) ^ 2:0{len(value)}X}"})

    assert bank.authorize_payment(payment)["declineReason"] == "invalid_cryptogram"


@pytest.mark.parametrize(
    "charge",
    [
        {"amountMinor": 1199},
        {"amountMinor": 1201},
        {"currency": "GBP"},
        {"currency": "QQQ"},
        {"type": "refund"},
    ],
    ids=str,
)
def test_charge_that_differs_from_cryptogram_is_declined(bank, card, charge):
    authorization = bank.authorize_payment(card.build_payment(), **charge)

    assert authorization["declineReason"] == "transaction_mismatch"


@pytest.mark.parametrize(
    ("transaction_type", "expected_reason"),
    [("refund", None), ("purchase", "transaction_mismatch")],
)
def test_refund_cryptogram_is_valid_only_for_refund(bank, card, transaction_type, expected_reason):
    payment = card.build_payment(signed_tags={"9C": "20"})

    authorization = bank.authorize_payment(payment, type=transaction_type)

    assert authorization["declineReason"] == expected_reason


def test_currency_code_with_leading_zero_is_verified(bank, card):
    payment = card.build_payment(signed_tags={"5F2A": "0036"})

    assert bank.authorize_payment(payment, currency="AUD")["decision"] == "verified"


def test_key_of_another_token_is_declined(bank, phone, card, provision_card):
    payment = card.build_payment(provision_card(phone).keys[0])

    assert bank.authorize_payment(payment)["declineReason"] == "invalid_cryptogram"


def test_prepared_key_that_was_never_issued_is_declined(bank, card, database):
    database.execute(update(PaymentKey).values(expires_at=None))

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "invalid_cryptogram"


@pytest.mark.parametrize(("minutes_left", "expected_reason"), [(1, None), (-1, "key_expired")])
def test_key_pays_until_it_expires(bank, card, database, minutes_left, expected_reason):
    expires_at = datetime.now(UTC) + timedelta(minutes=minutes_left)
    database.execute(update(PaymentKey).values(expires_at=expires_at))

    assert bank.authorize_payment(card.build_payment())["declineReason"] == expected_reason


def test_card_suspended_by_user_is_declined(bank, phone, card):
    phone.update_card(card.id, status="suspended")

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "wallet_card_inactive"


def test_removed_wallet_card_is_declined(bank, phone, card):
    phone.remove_card(card.id)

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "wallet_card_inactive"


@pytest.mark.parametrize("status", ["suspended", "expired", "closed"])
def test_card_that_bank_deactivated_is_declined(bank, card, status):
    bank.save_card(card.card_id, status=status)

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "card_inactive"


def test_locked_device_is_declined(bank, phone, card):
    phone.report_lock()

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "device_inactive"


@pytest.mark.parametrize(
    "signed_tags",
    [
        pytest.param({"9F10": "060101012000"}, id="short IAD"),
        pytest.param({"9F10": "0601010120000000"}, id="long IAD"),
        pytest.param({"9F10": "07010101200000"}, id="IAD length byte"),
        pytest.param({"9F10": "06020101200000"}, id="IAD format"),
        pytest.param({"9F10": "06010301200000"}, id="unknown network"),
        pytest.param({"9F10": "06010201200000"}, id="IAD of other network"),
        pytest.param({"9F10": "06010104200000"}, id="unknown level"),
        pytest.param({"9F10": "06010101000000"}, id="IAD of AAC"),
        pytest.param({"9F27": "00"}, id="CID of AAC"),
        pytest.param({"84": "A0000000041010"}, id="AID of other network"),
        pytest.param({"5F34": "02"}, id="sequence number"),
    ],
)
def test_chip_data_in_foreign_format_is_declined(bank, card, signed_tags):
    payment = card.build_payment(signed_tags=signed_tags)

    assert bank.authorize_payment(payment)["declineReason"] == "invalid_chip_data"


def test_mastercard_chip_data_is_declined_for_visa_token(bank, card):
    chip_data = encode_tags(sign_tags(card.keys[0], "mastercard"))

    authorization = bank.authorize_payment(card.build_payment(), chipData=chip_data)

    assert authorization["declineReason"] == "invalid_chip_data"


@pytest.mark.parametrize("tag", ["9F02", "9F26", "9F6C"])
def test_missing_tag_is_declined(bank, card, tag):
    payment = card.build_payment(tampered_tags={tag: None})

    assert bank.authorize_payment(payment)["declineReason"] == "invalid_chip_data"


def test_repeated_tag_is_declined(bank, card):
    payment = card.build_payment()

    authorization = bank.authorize_payment(payment, chipData=payment["chipData"] + "9C0100")

    assert authorization["declineReason"] == "invalid_chip_data"


def test_unknown_tags_are_ignored(bank, card):
    payment = card.build_payment(tampered_tags={"9F33": "E0F8C8", "DF8116": "00"})

    assert bank.authorize_payment(payment)["decision"] == "verified"


@pytest.mark.parametrize(
    ("network", "claim"),
    [
        ("visa", {"9F6C": "0080"}),
        ("mastercard", {"9F34": "010002"}),
        ("mastercard", {"9F34": "410302"}),
    ],
)
def test_claimed_device_verification_is_declined_at_level_screen(
    bank, phone, provision_card, network, claim
):
    payment = provision_card(phone, network=network).build_payment(tampered_tags=claim)

    assert bank.authorize_payment(payment)["declineReason"] == "verification_mismatch"


@pytest.mark.parametrize(("level_code", "expected_level"), [("02", "unlock"), ("03", "app")])
def test_device_verification_is_accepted_above_level_screen(bank, card, level_code, expected_level):
    payment = card.build_payment(signed_tags={"9F10": f"060101{level_code}200100", "9F6C": "0080"})

    assert bank.authorize_payment(payment)["authLevel"] == expected_level
