import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from taplet import cli
from taplet.models import Agent
from tests.harness.clients import AGENT_PASSWORD, get_problem, log_in_agent

pytestmark = pytest.mark.usefixtures("environment")


def run_command(*arguments, stdin=AGENT_PASSWORD):
    return CliRunner().invoke(cli.app, arguments, input=stdin)


@pytest.mark.parametrize("line_ending", ["", "\n", "\r\n"])
def test_created_agent_can_log_in(api, line_ending):
    run_command("create-agent", "kim", stdin=AGENT_PASSWORD + line_ending)

    assert log_in_agent(api, "kim").status_code == 200


def test_password_is_stored_as_argon2id_hash(database):
    run_command("create-agent", "kim")

    assert database.scalar(select(Agent.password_hash)).startswith("$argon2id$")


@pytest.mark.parametrize(("length", "expected_exit_code"), [(11, 1), (12, 0)])
def test_password_needs_12_characters(length, expected_exit_code):
    assert run_command("create-agent", "kim", stdin="p" * length).exit_code == expected_exit_code


def test_existing_username_is_refused():
    run_command("create-agent", "kim")

    result = run_command("create-agent", "Kim")

    assert (result.exit_code, result.output) == (1, "Agent kim already exists\n")


def test_unknown_agent_cannot_be_disabled():
    result = run_command("disable-agent", "kim")

    assert (result.exit_code, result.output) == (1, "Agent kim does not exist\n")


def test_disabled_agent_loses_session(support):
    run_command("disable-agent", "sam")

    assert get_problem(support.request("GET", "/admin/audit-events")) == (401, "unauthorized")


@pytest.mark.usefixtures("support")
def test_disabled_agent_cannot_log_in(api):
    run_command("disable-agent", "sam")

    assert get_problem(log_in_agent(api, "sam")) == (401, "unauthorized")


@pytest.mark.usefixtures("support")
def test_login_ignores_case_and_padding_of_username(api):
    assert log_in_agent(api, " Sam ").status_code == 200


@pytest.mark.usefixtures("support")
@pytest.mark.parametrize("credentials", [{"password": "incorrect"}, {"username": "kim"}], ids=str)
def test_incorrect_credentials_are_refused(api, credentials):
    assert get_problem(log_in_agent(api, **credentials)) == (401, "unauthorized")


def test_failed_login_is_audited(api, support):
    log_in_agent(api, password="incorrect")

    assert support.get_json("/admin/audit-events")["items"][0]["action"] == "login_failed"
