from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from taplet.database import Model
from taplet.devices.models import Device


class MailKind(StrEnum):
    DEVICE_ENROLLED = auto()
    CARD_ADDED = auto()
    WALLET_LOCKED = auto()
    WALLET_UNLOCKED = auto()
    DEVICE_REMOVED = auto()


class PendingMail(Model):
    """An outbox entry: inserted with the change that it reports, and deleted once it is sent."""

    __tablename__ = "pending_mail"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[MailKind]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    card_last4: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)

    device: Mapped[Device] = relationship(lazy="joined", innerjoin=True)
