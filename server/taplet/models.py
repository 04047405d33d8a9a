"""Imports every model, so that `Model.metadata` describes the whole schema."""

from taplet.authorizations.models import Authorization
from taplet.cards.models import Card
from taplet.customers.models import Customer
from taplet.database import Model
from taplet.devices.models import Device
from taplet.exchange_rates.models import ExchangeRate
from taplet.keys.models import PaymentKey
from taplet.mail.models import PendingMail
from taplet.support.models import Agent, AuditEvent
from taplet.terms.models import TermsVersion
from taplet.wallet_cards.models import WalletCard

__all__ = [
    "Agent",
    "AuditEvent",
    "Authorization",
    "Card",
    "Customer",
    "Device",
    "ExchangeRate",
    "Model",
    "PaymentKey",
    "PendingMail",
    "TermsVersion",
    "WalletCard",
]
