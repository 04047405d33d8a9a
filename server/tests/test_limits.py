import pytest

from tests.harness.clients import get_problem, log_in_agent

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.environment(SIGN_IN_RATE_LIMIT="2/hour")
def test_sign_in_is_rate_limited(sign_in):
    assert [sign_in().status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.environment(SIGN_IN_RATE_LIMIT="1/hour")
def test_rate_limit_states_when_to_retry(sign_in):
    sign_in()

    assert 3500 < int(sign_in().headers["Retry-After"]) <= 3601


@pytest.mark.environment(STAFF_LOGIN_RATE_LIMIT="2/hour")
def test_staff_login_is_rate_limited_per_address(api):
    assert [log_in_agent(api, name).status_code for name in ["a", "b", "c"]] == [401, 401, 429]


@pytest.mark.environment(STAFF_LOGIN_RATE_LIMIT="1/hour")
def test_staff_login_is_rate_limited_per_agent_across_processes(start_api):
    log_in_agent(start_api(client_address="first-client"), "sam")

    response = log_in_agent(start_api(client_address="second-client"), "SAM")

    assert get_problem(response) == (429, "rate_limited")


@pytest.mark.environment(PROVISIONING_RATE_LIMIT="2/hour")
def test_provisioning_is_rate_limited(bank, phone):
    assert [phone.add_card(bank.create_card()).status_code for _ in range(3)] == [202, 202, 429]


@pytest.mark.environment(REFILL_RATE_LIMIT="1/hour")
def test_refill_is_rate_limited(phone, card):
    assert get_problem(phone.request_keys(card.id)) == (429, "rate_limited")


@pytest.mark.environment(REFILL_RATE_LIMIT="1/hour")
def test_refill_limit_is_per_device(card, enrol_phone):
    assert enrol_phone().request_keys(card.id).status_code == 200


@pytest.mark.environment(MAX_BODY_BYTES=100)
@pytest.mark.parametrize(
    ("size", "expected_code"), [(100, "invalid_request"), (101, "body_too_large")]
)
def test_body_size_is_limited(api, size, expected_code):
    response = api.post("/session", content=b"{}".ljust(size), headers=JSON_HEADERS)

    assert response.json()["code"] == expected_code


@pytest.mark.environment(MAX_BODY_BYTES=100)
def test_body_without_content_length_is_limited(api):
    response = api.post("/session", content=iter([b" " * 101]), headers=JSON_HEADERS)

    assert get_problem(response) == (413, "body_too_large")


def test_deeply_nested_json_is_refused(api):
    response = api.post("/session", content=b"[" * 200_000, headers=JSON_HEADERS)

    assert response.is_client_error


def test_lone_surrogate_is_refused(api):
    content = rb'{"username": "\ud800", "password": "\ud800"}'

    response = api.post("/admin/session", content=content, headers=JSON_HEADERS)

    assert get_problem(response) == (422, "invalid_request")
