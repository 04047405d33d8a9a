from taplet.authorizations.schemas import Transaction
from taplet.devices.schemas import DeviceState
from taplet.exchange_rates.schemas import ExchangeRate
from taplet.schemas import Schema
from taplet.wallet_cards.schemas import WalletCard


class SignInConfig(Schema):
    authorization_url: str
    client_id: str
    scope: str


class BankConfig(Schema):
    bank_name: str
    support_phone_number: str
    faq_url: str
    sign_in: SignInConfig


class TierLimits(Schema):
    max_screen_on_amount_cents: int
    max_screen_on_total_cents: int
    max_unlocked_amount_cents: int
    max_unlocked_total_cents: int
    max_recent_auth_amount_cents: int


class SyncResponse(Schema):
    session_token: str
    config: BankConfig
    device: DeviceState
    wallet_cards: list[WalletCard]
    transactions: list[Transaction]
    limits: TierLimits
    exchange_rates: list[ExchangeRate]
    bank_country_code: str
