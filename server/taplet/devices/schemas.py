from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from taplet.devices.models import DevicePlatform, DeviceStatus, PaymentMode
from taplet.schemas import Schema, UtcDateTime

EnrolledStatus = Literal[DeviceStatus.ACTIVE, DeviceStatus.LOCKED]


class DeviceState(Schema):
    id: UUID
    status: EnrolledStatus
    lock_number: int
    cleared_lock_number: int
    payment_mode: PaymentMode
    biometrics_enabled: bool


class DeviceSummary(Schema):
    id: UUID
    label: str
    platform: DevicePlatform
    status: EnrolledStatus
    enrolled_at: UtcDateTime
    last_used_at: UtcDateTime
    card_count: int


class DevicePreferences(Schema):
    payment_mode: PaymentMode
    biometrics_enabled: bool


class LockReport(Schema):
    lock_number: Annotated[int, Field(ge=0, lt=2**31)]
