from functools import partial

import pytest
from sqlalchemy import func, select

from taplet.models import PaymentKey
from tests.harness.processes import run_concurrently


def test_concurrent_adds_of_one_card_create_one_wallet_card(bank, phone):
    responses = run_concurrently([partial(phone.add_card, bank.create_card())] * 10)

    assert len({response.json()["id"] for response in responses}) == 1


def test_concurrent_adds_to_empty_wallet_make_one_default(bank, phone):
    run_concurrently([partial(phone.add_card, bank.create_card()) for _ in range(8)])

    assert len(phone.list_default_ids()) == 1


@pytest.mark.environment(MAX_CARDS_PER_DEVICE=3)
def test_concurrent_adds_respect_card_limit(bank, phone):
    run_concurrently([partial(phone.add_card, bank.create_card()) for _ in range(8)])

    assert len(phone.list_wallet_cards()) == 3


def test_card_closed_during_add_does_not_stay_in_wallet(bank, phone):
    operations = []
    for card_id in [bank.create_card() for _ in range(8)]:
        operations.append(partial(phone.add_card, card_id))
        operations.append(partial(bank.save_card, card_id, status="closed"))

    run_concurrently(operations)

    assert phone.list_wallet_cards() == []


class TestMixedOperations:
    """Adds, removals, default changes, refills and key preparation, all at once."""

    @pytest.fixture(autouse=True)
    def responses(self, bank, phone, provision_card, worker):
        cards = [provision_card(phone) for _ in range(5)]
        requests = [partial(phone.remove_card, card.id) for card in cards[:2]]
        for card in cards:
            requests.append(partial(phone.update_card, card.id, isDefault=True))
            requests.append(partial(phone.add_card, bank.create_card()))
            requests.extend([partial(phone.request_keys, card.id, last_used_atc=4)] * 3)
        jobs = [partial(worker.replenish_keys, card.id) for card in cards]
        return run_concurrently(requests + jobs)[: len(requests)]

    def test_no_request_fails(self, responses):
        assert {response.status_code for response in responses} <= {200, 202, 204, 404}

    def test_one_default_remains(self, phone):
        assert len(phone.list_default_ids()) == 1

    def test_no_card_has_more_than_10_usable_keys(self, database):
        key_counts = database.scalars(
            select(func.count())
            .where(PaymentKey.expires_at.is_not(None), PaymentKey.atc > 4)
            .group_by(PaymentKey.wallet_card_id)
        )

        assert max(key_counts) == 10
