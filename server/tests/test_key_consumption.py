from collections import Counter

from tests.harness.clients import get_problem
from tests.harness.processes import run_concurrently


def test_replayed_cryptogram_is_declined(bank, card):
    bank.authorize_payment(card.build_payment())

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "key_already_used"


def test_replay_leaves_first_transaction_unchanged(bank, phone, card):
    bank.report_result(bank.authorize_payment(card.build_payment()), "approved")
    [transaction] = phone.list_transactions()

    bank.authorize_payment(card.build_payment(), merchantName="Other merchant")

    assert phone.list_transactions() == [transaction]


def test_atcs_may_arrive_out_of_order(bank, card):
    bank.authorize_payment(card.build_payment(card.keys[5]))

    assert bank.authorize_payment(card.build_payment(card.keys[0]))["decision"] == "verified"


def test_invalid_cryptogram_consumes_no_key(bank, card):
    bank.authorize_payment(card.build_payment(tampered_tags={"9F26": "00" * 8}))

    assert bank.authorize_payment(card.build_payment())["decision"] == "verified"


def test_invalid_cryptogram_is_not_in_history(bank, phone, card):
    bank.authorize_payment(card.build_payment(tampered_tags={"9F26": "00" * 8}))

    assert phone.list_transactions() == []


def test_cryptogram_declined_during_suspension_cannot_pay_later(bank, phone, card):
    phone.update_card(card.id, status="suspended")
    bank.authorize_payment(card.build_payment())
    phone.update_card(card.id, status="active")

    assert bank.authorize_payment(card.build_payment())["declineReason"] == "key_already_used"


def test_retry_returns_first_answer(bank, card):
    first_answer = bank.authorize_payment(card.build_payment(), reference="r1")

    assert bank.authorize_payment(card.build_payment(), reference="r1") == first_answer


def test_retry_returns_first_answer_after_host_declined(bank, card):
    first_answer = bank.authorize_payment(card.build_payment(), reference="r1")
    bank.report_result(first_answer, "declined", declineReason="insufficient_funds")

    assert bank.authorize_payment(card.build_payment(), reference="r1") == first_answer


def test_retry_returns_first_decline_after_card_is_resumed(bank, card):
    bank.save_card(card.card_id, status="suspended")
    first_answer = bank.authorize_payment(card.build_payment(), reference="r1")
    bank.save_card(card.card_id, status="active")

    assert bank.authorize_payment(card.build_payment(), reference="r1") == first_answer


def test_reference_cannot_be_reused_for_another_amount(bank, card):
    bank.authorize_payment(card.build_payment(), reference="r1")

    response = bank.send_authorization(card.build_payment(), reference="r1", amountMinor=9900)

    assert get_problem(response) == (409, "conflict")


def test_reused_reference_consumes_no_key(bank, card):
    bank.authorize_payment(card.build_payment(card.keys[0]), reference="r1")
    bank.send_authorization(card.build_payment(card.keys[1]), reference="r1")

    assert bank.authorize_payment(card.build_payment(card.keys[1]))["decision"] == "verified"


def test_50_concurrent_requests_with_one_cryptogram_give_one_approval(bank, card):
    answers = run_concurrently([lambda: bank.authorize_payment(card.build_payment())] * 50)

    reason_counts = Counter(answer["declineReason"] for answer in answers)
    assert reason_counts == {None: 1, "key_already_used": 49}


def test_concurrent_retries_get_one_verified_answer(bank, card):
    payment = card.build_payment()

    answers = run_concurrently([lambda: bank.authorize_payment(payment, reference="r1")] * 50)

    assert answers == [answers[0] | {"decision": "verified"}] * 50
