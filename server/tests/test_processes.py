"""Runs the API, the worker, the scheduler and a private Redis as real processes, and kills them."""

import json
from contextlib import contextmanager
from datetime import UTC, date, datetime

import pytest
import redis
from sqlalchemy import func, select, text, update
from websockets.sync.client import connect

from taplet.models import Card, PaymentKey
from tests.harness.clients import read_json
from tests.harness.infrastructure import CHANGE_CHANNEL
from tests.harness.processes import TIMEOUT_SECONDS, find_free_port, kill_process, wait_until

CHANGED = {"type": "changed"}

pytestmark = pytest.mark.environment(PERIODIC_JOB_INTERVAL_SECONDS=1)


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture(autouse=True)
def redis_process(processes, redis_port, monkeypatch):
    monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{redis_port}")
    return processes.start_redis(redis_port)


@pytest.fixture
def api(start_api):
    """Not cached, because its Redis ends with the test."""
    return start_api()


@pytest.fixture
def open_websocket(processes, redis_port):
    """Connects a phone to a second API process, and consumes the initial message."""
    second_api = processes.start_api()

    @contextmanager
    def connect_phone(phone):
        # A subscription that starts later would send a message of its own.
        with redis.Redis("127.0.0.1", redis_port, decode_responses=True) as client:
            wait_until(lambda: client.pubsub_numsub(CHANGE_CHANNEL) == [(CHANGE_CHANNEL, 2)])
        url = second_api.base_url.copy_with(scheme="ws", path="/live")
        with connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
            websocket.send(json.dumps({"sessionToken": phone.session["sessionToken"]}))
            assert receive_message(websocket) == CHANGED
            yield websocket

    return connect_phone


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def wait_until_provisioned(phone):
    wait_until(lambda: phone.list_wallet_cards()[0]["status"] == "active")


def test_change_through_one_api_process_reaches_websocket_on_another(
    open_websocket, bank, phone, card
):
    with open_websocket(phone) as websocket:
        bank.report_result(bank.authorize_payment(card.build_payment()), "approved")

        assert receive_message(websocket) == CHANGED


def test_worker_announces_provisioned_card_without_scheduler(
    processes, open_websocket, bank, phone
):
    processes.start_worker()

    with open_websocket(phone) as websocket:
        phone.add_card(bank.create_card())
        receive_message(websocket)

    assert phone.list_wallet_cards()[0]["status"] == "active"


def test_worker_killed_during_provisioning_loses_no_card(processes, bank, phone, database):
    blocked_inserts = text(
        "SELECT count(*) FROM pg_locks WHERE relation = 'payment_keys'::regclass AND NOT granted"
    )
    wallet_card = read_json(phone.add_card(bank.create_card()))
    database.execute(text("BEGIN; LOCK TABLE payment_keys"))
    worker_process = processes.start_worker()
    wait_until(lambda: database.scalar(blocked_inserts) == 1)

    kill_process(worker_process)
    database.execute(text("ROLLBACK"))
    processes.start_worker()
    processes.start_scheduler()

    wait_until_provisioned(phone)
    assert phone.refill_atcs(wallet_card["id"]) == list(range(1, 11))


def test_work_accepted_while_redis_is_stopped_finishes_when_it_returns(
    processes, redis_process, redis_port, bank, phone, smtp_server
):
    processes.start_worker()
    processes.start_scheduler()
    wait_until(lambda: len(smtp_server.messages) == 1)
    kill_process(redis_process)
    read_json(phone.add_card(bank.create_card()))

    processes.start_redis(redis_port)

    wait_until_provisioned(phone)
    wait_until(lambda: "A card was added to Taplet" in smtp_server.get_subjects())


@pytest.mark.usefixtures("card")
def test_periodic_jobs_finish_work_whose_messages_were_lost(
    processes, redis_process, redis_port, database, smtp_server
):
    kill_process(redis_process)
    processes.start_redis(redis_port)

    processes.start_worker()
    processes.start_scheduler()

    wait_until(lambda: len(smtp_server.messages) == 2)
    wait_until(lambda: database.scalar(select(func.max(PaymentKey.atc))) == 30)


@pytest.mark.usefixtures("card")
def test_scheduler_expires_card(processes, phone, database):
    database.execute(update(Card).values(expiry_month=date(2020, 1, 1)))

    processes.start_worker()
    processes.start_scheduler()

    wait_until(lambda: phone.list_wallet_cards()[0]["issuerStatus"] == "expired")


@pytest.mark.usefixtures("card")
def test_scheduler_deletes_expired_key(processes, database):
    expires_at = datetime(2020, 1, 1, tzinfo=UTC)
    database.execute(update(PaymentKey).where(PaymentKey.atc == 1).values(expires_at=expires_at))

    processes.start_worker()
    processes.start_scheduler()

    wait_until(lambda: database.scalar(select(func.min(PaymentKey.atc))) == 2)


def test_websocket_tells_phone_to_sync_when_redis_returns(
    processes, redis_process, redis_port, open_websocket, phone
):
    with open_websocket(phone) as websocket:
        kill_process(redis_process)
        processes.start_redis(redis_port)

        assert receive_message(websocket) == CHANGED


def test_payment_is_approved_while_redis_is_stopped(redis_process, bank, phone, card):
    kill_process(redis_process)

    bank.report_result(bank.authorize_payment(card.build_payment()), "approved")

    assert phone.list_transactions()[0]["status"] == "approved"


def test_refill_works_while_redis_is_stopped(redis_process, phone, card):
    kill_process(redis_process)

    assert phone.refill_atcs(card.id, last_used_atc=10) == list(range(11, 21))


@pytest.mark.environment(SIGN_IN_RATE_LIMIT="1/hour")
def test_rate_limit_holds_while_redis_is_stopped(redis_process, sign_in):
    kill_process(redis_process)

    assert [sign_in().status_code for _ in range(2)] == [200, 429]


def test_api_stays_ready_while_redis_is_stopped(redis_process, api):
    kill_process(redis_process)

    assert read_json(api.get("/health/ready")) == {"status": "degraded"}
