from datetime import timedelta

import pytest
from sqlalchemy import select
from stdnum import luhn

from taplet.models import WalletCard
from taplet.wallet_cards.provisioning import list_overdue_wallet_cards
from tests.harness.clients import get_problem, read_json
from tests.harness.processes import run_concurrently


@pytest.fixture
def pending_card(bank, phone):
    return read_json(phone.add_card(bank.create_card()))


def list_overdue_ids(worker, max_wait=timedelta(0)):
    return [str(card.id) for card in worker.call_service(list_overdue_wallet_cards, max_wait)]


def test_card_saved_before_first_sign_in_is_eligible(bank, enrol_phone):
    card_id = bank.create_card(network="mastercard", kind="business", funding="credit")

    assert enrol_phone().get_json("/cards/eligible") == [
        {
            "id": card_id,
            "last4": "4242",
            "expiry": "12/60",
            "network": "mastercard",
            "kind": "business",
            "funding": "credit",
            "isInWallet": False,
        }
    ]


@pytest.mark.parametrize(
    "fields", [{"isEligible": False}, {"status": "suspended"}, {"expiry": "01/20"}], ids=str
)
def test_eligible_cards_omit_unusable_card(bank, phone, fields):
    bank.create_card(**fields)

    assert phone.get_json("/cards/eligible") == []


@pytest.mark.usefixtures("card")
def test_eligible_card_is_marked_only_on_phone_that_holds_it(phone, enrol_phone):
    assert phone.get_json("/cards/eligible")[0]["isInWallet"]
    assert not enrol_phone().get_json("/cards/eligible")[0]["isInWallet"]


def test_add_card_answers_before_worker_runs(bank, phone):
    response = phone.add_card(bank.create_card())

    assert (response.status_code, response.json()["status"]) == (202, "provisioning")


def test_worker_activates_card(phone, pending_card, worker):
    worker.provision_card(pending_card["id"])

    assert phone.list_wallet_cards()[0]["status"] == "active"


@pytest.mark.parametrize(
    ("network", "prefix", "aip"), [("visa", "489537", "0040"), ("mastercard", "520473", "1A80")]
)
def test_token_has_profile_of_its_network(phone, provision_card, network, prefix, aip):
    token = provision_card(phone, network=network).token

    assert (token["number"][:6], token["aip"]) == (prefix, aip)


def test_token_number_is_valid_card_number(card):
    assert len(luhn.validate(card.token["number"])) == 16


def test_retry_returns_same_wallet_card(phone, pending_card):
    assert read_json(phone.add_card(pending_card["cardId"])) == pending_card


def test_concurrent_jobs_provision_card_once(pending_card, worker):
    device_ids = run_concurrently([lambda: worker.provision_card(pending_card["id"])] * 4)

    assert device_ids.count(None) == 3


def test_repeated_job_keeps_token(phone, card, worker):
    worker.provision_card(card.id)

    assert phone.refill_card(card.id)["token"] == card.token


def test_card_removed_while_provisioning_gets_no_token(phone, pending_card, worker, database):
    phone.remove_card(pending_card["id"])

    worker.provision_card(pending_card["id"])

    assert database.scalars(select(WalletCard.token_number)).all() == [None]


def test_active_card_cannot_be_added_again(phone, card):
    assert get_problem(phone.add_card(card.card_id)) == (409, "card_already_in_wallet")


def test_card_added_after_removal_gets_new_token(phone, card, provision_card):
    phone.remove_card(card.id)

    assert provision_card(phone, card.card_id).token["number"] != card.token["number"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"isEligible": False}, "card_not_eligible"),
        ({"status": "suspended"}, "provisioning_refused"),
    ],
)
def test_unusable_card_is_refused(bank, phone, fields, expected_code):
    assert get_problem(phone.add_card(bank.create_card(**fields))) == (409, expected_code)


@pytest.mark.usefixtures("card")
@pytest.mark.environment(MAX_CARDS_PER_DEVICE=1)
def test_card_above_limit_is_refused(bank, phone):
    assert get_problem(phone.add_card(bank.create_card())) == (409, "card_limit_reached")


def test_recovery_finds_unprovisioned_card(pending_card, worker):
    assert list_overdue_ids(worker) == [pending_card["id"]]


def test_recovery_finds_card_that_waits_for_keys(card, worker):
    assert list_overdue_ids(worker) == [card.id]


@pytest.mark.usefixtures("pending_card")
def test_recovery_ignores_recent_request(worker):
    assert list_overdue_ids(worker, max_wait=timedelta(minutes=1)) == []


def test_recovery_ignores_finished_work(pending_card, worker):
    worker.provision_card(pending_card["id"])

    assert list_overdue_ids(worker) == []
