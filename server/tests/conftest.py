from contextlib import ExitStack
from functools import lru_cache
from uuid import uuid4

import hypothesis
import pytest
import structlog
from fastapi.testclient import TestClient

from taplet.app import build_app
from taplet.settings import ApiSettings
from taplet.support.agents import create_agent
from tests.harness.clients import AGENT_PASSWORD, Bank, Phone, SupportDesk, read_json
from tests.harness.openid_provider import CODE_VERIFIER, NONCE, REDIRECT_URI
from tests.harness.payments import PaymentCard
from tests.harness.worker import Worker

pytest_plugins = ["tests.harness.infrastructure"]

# The default renderer takes seconds to print a traceback with all its local variables.
structlog.configure([structlog.processors.format_exc_info, structlog.processors.JSONRenderer()])

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=20,
    stateful_step_count=40,
    suppress_health_check=list(hypothesis.HealthCheck),
)
# pytest --hypothesis-profile=long [--hypothesis-seed=N]
hypothesis.settings.register_profile(
    "long", hypothesis.settings.get_profile("seeded"), derandomize=False, max_examples=300
)


@pytest.fixture
def start_api(environment):
    """Starts an API in this process. Keyword arguments override its settings."""
    with ExitStack() as exit_stack:

        def create_client(client_address="client", **overrides):
            app = build_app(ApiSettings(**overrides))
            return exit_stack.enter_context(TestClient(app, client=(client_address, 0)))

        yield create_client


@pytest.fixture(scope="session")
def get_cached_api():
    """Keeps one API running until the settings change. It holds no state between requests."""
    with ExitStack() as exit_stack:

        @lru_cache(maxsize=1)
        def restart_api(settings):
            exit_stack.close()
            return exit_stack.enter_context(TestClient(build_app(settings)))

        yield restart_api


@pytest.fixture
def api(environment, get_cached_api):
    return get_cached_api(ApiSettings())


@pytest.fixture
def worker(environment):
    return Worker()


@pytest.fixture
def bank(api):
    bank = Bank(api)
    bank.upload_terms("1", b"Wallet terms").raise_for_status()
    return bank


@pytest.fixture
def support(api, worker):
    worker.call_service(create_agent, "sam", AGENT_PASSWORD)
    return SupportDesk(api)


@pytest.fixture
def sign_in(api, openid_provider):
    def send_request(customer_id="anna", claims=None, **fields):
        identity = {"sub": customer_id, "email": f"{customer_id}@example.com"}
        body = {
            "code": openid_provider.issue_code(**identity | (claims or {})),
            "codeVerifier": CODE_VERIFIER,
            "nonce": NONCE,
            "redirectUri": REDIRECT_URI,
            "hardwareId": str(uuid4()),
            "deviceLabel": "Pixel 9",
            "platform": "android",
            "resumeDeviceId": None,
        }
        return api.post("/session", json=body | fields)

    return send_request


@pytest.fixture
def enrol_phone(api, sign_in):
    return lambda *args, **fields: Phone(api, read_json(sign_in(*args, **fields)))


@pytest.fixture
def phone(enrol_phone):
    """The phone of the customer anna."""
    return enrol_phone(hardwareId="hardware-1")


@pytest.fixture
def provision_card(bank, worker):
    def add_and_provision(phone, card_id=None, **card_fields):
        wallet_card = read_json(phone.add_card(card_id or bank.create_card(**card_fields)))
        worker.provision_card(wallet_card["id"])
        return PaymentCard(wallet_card, phone.refill_card(wallet_card["id"]))

    return add_and_provision


@pytest.fixture
def card(phone, provision_card):
    """A Visa card on `phone`, which holds the keys for ATC 1 to 10."""
    return provision_card(phone)
