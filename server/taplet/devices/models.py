from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model


class DeviceStatus(StrEnum):
    ACTIVE = auto()
    LOCKED = auto()
    REMOVED = auto()


class DevicePlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class PaymentMode(StrEnum):
    QUICK = auto()
    SECURE = auto()


class Device(Model):
    """One enrolment of the wallet on a phone."""

    __tablename__ = "devices"
    __table_args__ = (
        Index(None, "customer_id", "enrolled_at"),
        Index(
            "uq_devices_enrolled_hardware",
            "customer_id",
            "hardware_id",
            unique=True,
            postgresql_where=text("status <> 'removed'"),
        ),
        CheckConstraint(
            "status = 'removed' OR (status = 'locked') = (lock_number > cleared_lock_number)",
            name="status_matches_lock_numbers",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"))
    hardware_id: Mapped[str]
    label: Mapped[str]
    platform: Mapped[DevicePlatform]
    status: Mapped[DeviceStatus] = mapped_column(default=DeviceStatus.ACTIVE)
    # The phone numbers its PIN locks, so that a stale or repeated report changes nothing.
    lock_number: Mapped[int] = mapped_column(default=0)
    cleared_lock_number: Mapped[int] = mapped_column(default=0)
    payment_mode: Mapped[PaymentMode] = mapped_column(default=PaymentMode.QUICK)
    biometrics_enabled: Mapped[bool] = mapped_column(default=False)
    enrolled_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_synced_at: Mapped[datetime] = mapped_column(server_default=func.now())
