import pytest

from tests.harness.clients import get_problem, read_json


def test_first_card_is_default(phone, card, provision_card):
    provision_card(phone)

    assert phone.list_default_ids() == [card.id]


@pytest.mark.usefixtures("card")
def test_new_default_replaces_previous_default(phone, provision_card):
    second_card = provision_card(phone)

    phone.update_card(second_card.id, isDefault=True)

    assert phone.list_default_ids() == [second_card.id]


def test_removing_default_promotes_oldest_card(phone, provision_card):
    oldest_card, default_card, _ = [provision_card(phone) for _ in range(3)]
    phone.update_card(default_card.id, isDefault=True)

    phone.remove_card(default_card.id)

    assert phone.list_default_ids() == [oldest_card.id]


def test_removing_other_card_keeps_default(phone, provision_card):
    _, removed_card, default_card = [provision_card(phone) for _ in range(3)]
    phone.update_card(default_card.id, isDefault=True)

    phone.remove_card(removed_card.id)

    assert phone.list_default_ids() == [default_card.id]


@pytest.mark.usefixtures("card")
def test_suspended_card_cannot_become_default(phone, provision_card):
    second_card = provision_card(phone)
    phone.update_card(second_card.id, status="suspended")

    response = phone.update_card(second_card.id, isDefault=True)

    assert get_problem(response) == (409, "card_not_active")


def test_removal_can_be_repeated(phone, card):
    phone.remove_card(card.id)

    assert phone.remove_card(card.id).status_code == 204


def test_repeated_removal_keeps_card_that_was_added_again(phone, card, provision_card):
    phone.remove_card(card.id)
    new_card = provision_card(phone, card.card_id)

    phone.remove_card(card.id)

    assert phone.list_default_ids() == [new_card.id]


def test_removed_card_cannot_be_updated(phone, card):
    phone.remove_card(card.id)

    assert get_problem(phone.update_card(card.id, status="active")) == (404, "not_found")


def test_removal_leaves_card_on_other_phone(phone, card, enrol_phone, provision_card):
    second_phone = enrol_phone()
    second_card = provision_card(second_phone, card.card_id)

    phone.remove_card(card.id)

    assert second_phone.list_default_ids() == [second_card.id]


def test_user_can_suspend_card(phone, card):
    wallet_card = read_json(phone.update_card(card.id, status="suspended"))

    assert (wallet_card["status"], wallet_card["isSuspendedByUser"]) == ("suspended", True)


def test_user_can_lift_own_suspension(phone, card):
    phone.update_card(card.id, status="suspended")

    assert read_json(phone.update_card(card.id, status="active"))["status"] == "active"


def test_resume_rejects_card_suspended_by_issuer(bank, phone, card):
    bank.save_card(card.card_id, status="suspended")

    response = phone.update_card(card.id, status="active")

    assert get_problem(response) == (409, "card_suspended_by_issuer")


def test_resume_by_bank_keeps_suspension_by_user(bank, phone, card):
    phone.update_card(card.id, status="suspended")
    bank.save_card(card.card_id, status="suspended")

    bank.save_card(card.card_id, status="active")

    assert phone.list_wallet_cards()[0]["status"] == "suspended"
