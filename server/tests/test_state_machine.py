"""Drives the real server with generated sequences of events, and compares it with a small model.

Payments reach the bank late, out of order and more than once. Responses are lost, requests are
repeated and the worker runs at arbitrary moments.
"""

from dataclasses import dataclass, field
from uuid import uuid4

import pytest
from hypothesis import event, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.harness.clients import read_json
from tests.harness.payments import PaymentCard

# Suspensions are the rarer choice, so that most payments meet an active card.
STATUSES = st.sampled_from(["active", "active", "active", "suspended"])


@dataclass
class CardModel:
    card: PaymentCard
    user_status: str = "active"
    issuer_status: str = "active"
    last_used_atc: int = 0
    revoked_atcs: set = field(default_factory=set)


@dataclass
class PaymentModel:
    card_model: CardModel
    atc: int
    request: dict
    first_answer: dict | None = None


class WalletMachine(RuleBasedStateMachine):
    cards = Bundle("cards")
    payments = Bundle("payments")

    def __init__(self, bank, support, worker, enrol_phone, provision_card):
        super().__init__()
        self.bank = bank
        self.support = support
        self.worker = worker
        self.provision_card = provision_card
        self.customer_id = str(uuid4())
        self.phone = enrol_phone(self.customer_id)
        self.wallet = []
        self.default_card = None
        self.lock_number = 0
        self.is_locked = False
        self.transaction_statuses = {}
        self.all_payments = []

    def is_active(self, model):
        return model in self.wallet and model.user_status == model.issuer_status == "active"

    @initialize(target=cards)
    def add_first_card(self):
        return self.add_card()

    @precondition(lambda self: not self.is_locked and len(self.wallet) < 3)
    @rule(target=cards)
    def add_card(self):
        model = CardModel(self.provision_card(self.phone, customerId=self.customer_id))
        self.wallet.append(model)
        self.default_card = self.default_card or model
        return model

    @precondition(lambda self: len(self.wallet) > 1)
    @rule(model=cards, is_closed_by_bank=st.booleans())
    def remove_card(self, model, is_closed_by_bank):
        if is_closed_by_bank:
            self.set_issuer_status(model, "closed")
        else:
            self.phone.remove_card(model.card.id).raise_for_status()
        self.wallet = [entry for entry in self.wallet if entry is not model]
        if self.default_card is model:
            self.default_card = self.wallet[0]

    @rule(model=cards)
    def set_default(self, model):
        self.phone.update_card(model.card.id, isDefault=True)
        if self.is_active(model):
            self.default_card = model

    @rule(model=cards, status=STATUSES)
    def set_user_status(self, model, status):
        self.phone.update_card(model.card.id, status=status)
        if status == "suspended" or (model.issuer_status == "active" and not self.is_locked):
            model.user_status = status

    @rule(model=cards, status=STATUSES)
    def set_issuer_status(self, model, status):
        self.bank.save_card(model.card.card_id, customerId=self.customer_id, status=status)
        model.issuer_status = status

    @rule(offset=st.integers(-1, 1))
    def report_lock(self, offset):
        self.phone.report_lock(max(0, self.lock_number + offset)).raise_for_status()
        if offset > 0:
            self.lock_number += offset
            self.is_locked = True

    @rule()
    def unlock_device(self):
        assert self.support.unlock_device(self.phone.id).is_success == self.is_locked
        self.is_locked = False

    @precondition(lambda self: not self.is_locked)
    @rule(model=cards, is_response_lost=st.booleans())
    def refill_keys(self, model, is_response_lost):
        cards = read_json(self.phone.request_keys(model.card.id, model.last_used_atc))["cards"]
        assert bool(cards) == self.is_active(model)
        for card_keys in cards:
            keys = card_keys["keys"]
            assert len(keys) <= 10
            assert all(key["atc"] > model.last_used_atc for key in keys)
            assert keys[: len(model.card.keys)] == model.card.keys
            if not is_response_lost:
                model.card.keys = keys

    @rule(model=cards)
    def run_worker(self, model):
        self.worker.provision_card(model.card.id)
        self.worker.replenish_keys(model.card.id)

    @rule(target=payments, model=cards)
    def wipe_keys(self, model):
        """Return a payment made with a copy of a wiped key."""
        keys, model.card.keys = model.card.keys, []
        if not keys:
            return multiple()
        self.phone.revoke_keys(model.card.id, model.last_used_atc + 1, keys[-1]["atc"])
        model.revoked_atcs.update(key["atc"] for key in keys)
        return self.use_key(model, keys[-1])

    @rule(target=payments, model=cards, tap_count=st.integers(1, 6), is_delayed=st.booleans())
    def tap_terminal(self, model, tap_count, is_delayed):
        keys, model.card.keys = model.card.keys[:tap_count], model.card.keys[tap_count:]
        payments = [self.use_key(model, key) for key in keys]
        if payments and not is_delayed:
            self.deliver_payment(payments[-1])
        return multiple(*payments)

    def use_key(self, model, key):
        model.last_used_atc = key["atc"]
        request = model.card.build_payment(key) | {"reference": str(uuid4())}
        payment = PaymentModel(model, key["atc"], request)
        self.all_payments.append(payment)
        return payment

    @rule(payment=payments)
    def deliver_payment(self, payment):
        answer = self.bank.authorize_payment(payment.request)
        if payment.first_answer is not None:
            assert answer == payment.first_answer
            return
        event(f"first answer: {answer['declineReason'] or 'verified'}")
        model = payment.card_model
        is_revoked = payment.atc in model.revoked_atcs
        is_valid = self.is_active(model) and not self.is_locked and not is_revoked
        assert answer["decision"] == ("verified" if is_valid else "declined")
        payment.first_answer = answer
        self.transaction_statuses[answer["id"]] = "initiated" if is_valid else "declined"

    @rule(payment=payments)
    def replay_payment(self, payment):
        self.deliver_payment(payment)
        answer = self.bank.authorize_payment(payment.request, reference=str(uuid4()))
        assert answer["decision"] == "declined"

    @rule(payment=payments)
    def approve_payment(self, payment):
        self.deliver_payment(payment)
        self.bank.report_result(payment.first_answer, "approved")
        if payment.first_answer["decision"] == "verified":
            self.transaction_statuses[payment.first_answer["id"]] = "approved"

    @invariant()
    def check_sync_matches_model(self):
        state = self.phone.sync_wallet()
        assert (state["device"]["status"] == "locked") == self.is_locked
        assert [
            (card["id"], card["status"] == "active", card["isDefault"])
            for card in state["walletCards"]
        ] == [
            (model.card.id, self.is_active(model), model is self.default_card)
            for model in self.wallet
        ]
        history = [(entry["id"], entry["status"]) for entry in reversed(state["transactions"])]
        assert history == list(self.transaction_statuses.items())[-50:]

    def teardown(self):
        """Deliver the payments still in transit to an active wallet, where only keys decide."""
        self.unlock_device()
        for model in self.wallet:
            self.set_issuer_status(model, "active")
            self.set_user_status(model, "active")
        for payment in self.all_payments:
            if payment.first_answer is None:
                self.deliver_payment(payment)


@pytest.mark.timeout(30 * settings().max_examples)
def test_server_matches_model(bank, support, worker, enrol_phone, provision_card):
    run_state_machine_as_test(
        lambda: WalletMachine(bank, support, worker, enrol_phone, provision_card)
    )
