import pytest
from sqlalchemy import Engine, event

from tests.harness.clients import get_problem, read_json


def upload_rates(bank, *rates):
    body = {"rates": [{"currency": currency, "unitsPerEur": units} for currency, units in rates]}
    return bank.request("PUT", "/issuer/exchange-rates", body)


def count_queries(send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    send_request()
    event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_config_is_public(api):
    assert read_json(api.get("/config")) == {
        "bankName": "Example Bank",
        "supportPhoneNumber": "+31 20 000 0000",
        "faqUrl": "https://bank.example.com/faq",
        "signIn": {
            "authorizationUrl": "https://bank.example.com/authorize",
            "clientId": "taplet",
            "scope": "openid email",
        },
    }


def test_sync_response_is_not_cacheable(phone):
    assert phone.request("GET", "/sync").headers["Cache-Control"] == "no-store"


def test_sync_returns_default_limits(phone):
    assert phone.sync_wallet()["limits"] == {
        "maxScreenOnAmountCents": 1500,
        "maxScreenOnTotalCents": 6500,
        "maxUnlockedAmountCents": 3500,
        "maxUnlockedTotalCents": 32000,
        "maxRecentAuthAmountCents": 10500,
    }


@pytest.mark.environment(MAX_UNLOCKED_TOTAL_CENTS=15000)
def test_sync_returns_configured_limit(phone):
    assert phone.sync_wallet()["limits"]["maxUnlockedTotalCents"] == 15000


@pytest.mark.usefixtures("card")
def test_times_are_utc(phone):
    assert phone.list_wallet_cards()[0]["addedAt"].endswith("Z")


@pytest.mark.parametrize("units", ["24.315", "17000", "0.00000012"])
def test_exchange_rate_reaches_phone_unchanged(bank, phone, units):
    upload_rates(bank, ("CZK", units))

    assert phone.sync_wallet()["exchangeRates"] == [{"currency": "CZK", "unitsPerEur": units}]


def test_rate_upload_replaces_previous_table(bank, phone):
    upload_rates(bank, ("CZK", "24.3"), ("GBP", "0.85"))

    upload_rates(bank, ("GBP", "0.86"))

    assert phone.sync_wallet()["exchangeRates"] == [{"currency": "GBP", "unitsPerEur": "0.86"}]


@pytest.mark.parametrize("units", ["0", "0.00", "-1", "1e3", "24,315"])
def test_invalid_rate_is_rejected(bank, units):
    assert get_problem(upload_rates(bank, ("CZK", units))) == (422, "invalid_request")


def test_repeated_currency_is_rejected(bank):
    response = upload_rates(bank, ("CZK", "24"), ("CZK", "25"))

    assert "CZK has 2 rates" in response.json()["detail"]


@pytest.mark.usefixtures("card")
@pytest.mark.parametrize("path", ["/sync", "/devices", "/cards/eligible"])
def test_query_count_is_independent_of_card_count(phone, provision_card, path):
    expected_count = count_queries(lambda: phone.get_json(path))
    provision_card(phone)
    provision_card(phone)

    assert count_queries(lambda: phone.get_json(path)) == expected_count > 0
