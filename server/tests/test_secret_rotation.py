import hashlib

import pytest
from typer.testing import CliRunner

from taplet import cli
from tests.harness.clients import ISSUER_API_KEY, Bank, Phone
from tests.harness.infrastructure import KEY_ENCRYPTION_KEY, SESSION_SECRET
from tests.harness.worker import Worker

NEW_SECRET = "cd" * 32


def compute_digest(api_key):
    return hashlib.sha256(api_key.encode()).hexdigest()


def test_sync_moves_session_to_new_secret(start_api, phone):
    rotating_api = start_api(session_secret=NEW_SECRET, previous_session_secret=SESSION_SECRET)
    renewed_token = Phone(rotating_api, phone.session).sync_wallet()["sessionToken"]

    rotated_api = start_api(session_secret=NEW_SECRET)

    renewed_phone = Phone(rotated_api, phone.session | {"sessionToken": renewed_token})
    assert renewed_phone.sync_wallet()["device"]["id"] == phone.id


@pytest.mark.parametrize("api_key", [ISSUER_API_KEY, NEW_SECRET], ids=["previous", "new"])
def test_both_api_keys_authorize_during_rotation(start_api, card, api_key):
    api = start_api(
        issuer_api_key_sha256=compute_digest(NEW_SECRET),
        previous_issuer_api_key_sha256=compute_digest(ISSUER_API_KEY),
    )

    assert Bank(api, api_key).authorize_payment(card.build_payment())["decision"] == "verified"


def test_previous_key_encryption_key_still_decrypts(start_api, card):
    api = start_api(key_encryption_key=NEW_SECRET, previous_key_encryption_key=KEY_ENCRYPTION_KEY)

    assert Bank(api).authorize_payment(card.build_payment())["decision"] == "verified"


def test_reencrypted_keys_do_not_need_previous_key(start_api, card):
    keys = {"KEY_ENCRYPTION_KEY": NEW_SECRET, "PREVIOUS_KEY_ENCRYPTION_KEY": KEY_ENCRYPTION_KEY}

    result = CliRunner().invoke(cli.app, ["reencrypt-keys"], env=keys)

    assert result.output == "Re-encrypted 20 payment keys\n"
    bank = Bank(start_api(key_encryption_key=NEW_SECRET))
    assert bank.authorize_payment(card.build_payment())["decision"] == "verified"


@pytest.mark.usefixtures("card")
def test_reencryption_without_previous_key_names_variable():
    result = CliRunner().invoke(cli.app, ["reencrypt-keys"], env={"KEY_ENCRYPTION_KEY": NEW_SECRET})

    assert "PREVIOUS_KEY_ENCRYPTION_KEY" in result.output


def test_keys_of_both_master_keys_pay(bank, phone, card):
    Worker(issuer_master_key="ef" * 16).replenish_keys(card.id)
    keys = [card.keys[0], phone.refill_card(card.id, last_used_atc=20)["keys"][0]]

    decisions = [bank.authorize_payment(card.build_payment(key))["decision"] for key in keys]

    assert decisions == ["verified", "verified"]
