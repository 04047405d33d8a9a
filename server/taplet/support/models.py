from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model


class Agent(Model):
    __tablename__ = "agents"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    is_disabled: Mapped[bool] = mapped_column(default=False)


class AuditAction(StrEnum):
    AGENT_CREATED = auto()
    AGENT_DISABLED = auto()
    LOGIN_SUCCEEDED = auto()
    LOGIN_FAILED = auto()
    DEVICES_SEARCHED = auto()
    DEVICE_VIEWED = auto()
    DEVICE_UNLOCKED = auto()
    DEVICE_REMOVED = auto()


class AuditEvent(Model):
    """Append-only: a trigger in the database refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "device_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    at: Mapped[datetime] = mapped_column(server_default=func.now())
    username: Mapped[str] = mapped_column(ForeignKey("agents.username"))
    action: Mapped[AuditAction]
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    query: Mapped[str | None]
