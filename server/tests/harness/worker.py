from uuid import UUID

from taplet.database import ServiceRunner
from taplet.settings import WorkerSettings
from taplet.wallet_cards import provisioning


class Worker(ServiceRunner):
    """Runs the worker's services at the moment that a test chooses."""

    def __init__(self, **overrides):
        self.settings = WorkerSettings(**overrides)
        super().__init__(self.settings)

    def provision_card(self, wallet_card_id):
        service = provisioning.provision_wallet_card
        return self.call_service(service, self.settings, UUID(wallet_card_id))

    def replenish_keys(self, wallet_card_id):
        return self.call_service(provisioning.replenish_keys, self.settings, UUID(wallet_card_id))
