from typing import Annotated
from uuid import UUID

from pydantic import Field

from taplet.authorizations.models import DeclineReason
from taplet.devices.models import DevicePlatform, DeviceStatus, PaymentMode
from taplet.schemas import Schema, SingleLine, UtcDateTime
from taplet.support.models import AuditAction
from taplet.wallet_cards.schemas import WalletCard

MAX_PASSWORD_LENGTH = 256

PageSize = Annotated[int, Field(ge=1, le=100)]


class AgentLogin(Schema):
    username: SingleLine
    password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]


class AgentSession(Schema):
    access_token: str


class DeviceSearch(Schema):
    query: Annotated[SingleLine, Field(description="A whole customer id or e-mail address")]
    limit: PageSize = 50
    cursor: UUID | None = None


class SupportDevice(Schema):
    id: UUID
    customer_id: str
    email: str | None
    label: str
    platform: DevicePlatform
    status: DeviceStatus
    payment_mode: PaymentMode
    biometrics_enabled: bool
    enrolled_at: UtcDateTime
    last_synced_at: UtcDateTime
    last_payment_at: UtcDateTime | None


class SupportDevicePage(Schema):
    items: list[SupportDevice]
    next_cursor: UUID | None


class Decline(Schema):
    at: UtcDateTime
    wallet_card_id: UUID
    amount_minor: int
    currency: str
    merchant_name: str
    decline_reason: DeclineReason


class SupportDeviceDetail(SupportDevice):
    wallet_cards: list[WalletCard]
    latest_declines: list[Decline]


class AuditSearch(Schema):
    device_id: UUID | None = None
    limit: PageSize = 50
    cursor: Annotated[int, Field(ge=0, lt=2**53)] | None = None


class AuditEntry(Schema):
    id: int
    at: UtcDateTime
    username: str
    action: AuditAction
    device_id: UUID | None
    query: str | None


class AuditPage(Schema):
    items: list[AuditEntry]
    next_cursor: int | None
