from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from taplet.cards.models import Card, CardStatus
from taplet.database import Model

# A token number is never reused, so every token has the same sequence number (tag 5F34).
SEQUENCE_NUMBER = "01"


class WalletCardStatus(StrEnum):
    PROVISIONING = auto()
    ACTIVE = auto()
    SUSPENDED = auto()


class WalletCard(Model):
    """A card on one device, with the token that stands for it there."""

    __tablename__ = "wallet_cards"
    __table_args__ = (
        Index(
            "uq_wallet_cards_card_per_device",
            "device_id",
            "card_id",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
        Index(
            "uq_wallet_cards_default_per_device",
            "device_id",
            unique=True,
            postgresql_where=text("is_default"),
        ),
        Index(None, "keys_requested_at", postgresql_where=text("keys_requested_at IS NOT NULL")),
        CheckConstraint("removed_at IS NULL OR NOT is_default", name="default_is_not_removed"),
        CheckConstraint(
            "num_nulls(token_number, token_expiry, token_aip) IN (0, 3)", name="token_is_complete"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), index=True)
    accepted_terms_version: Mapped[str] = mapped_column(ForeignKey("terms_versions.version"))
    is_default: Mapped[bool]
    is_suspended_by_user: Mapped[bool] = mapped_column(default=False)
    added_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    removed_at: Mapped[datetime | None]

    # Null until the worker has provisioned the card, and constant afterwards.
    token_number: Mapped[str | None] = mapped_column(unique=True)
    token_expiry: Mapped[str | None]
    token_aip: Mapped[str | None]

    last_prepared_atc: Mapped[int] = mapped_column(default=0)
    # The highest value that the phone has reported.
    last_used_atc: Mapped[int] = mapped_column(default=0)
    # Set while the card waits for the worker, so that a lost job message can be sent again.
    keys_requested_at: Mapped[datetime | None]

    card: Mapped[Card] = relationship(lazy="joined", innerjoin=True)

    @property
    def status(self) -> WalletCardStatus:
        if self.token_number is None:
            return WalletCardStatus.PROVISIONING
        if self.is_suspended_by_user or self.card.status is not CardStatus.ACTIVE:
            return WalletCardStatus.SUSPENDED
        return WalletCardStatus.ACTIVE
