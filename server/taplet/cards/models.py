from datetime import date
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model


class Network(StrEnum):
    VISA = auto()
    MASTERCARD = auto()


class CardKind(StrEnum):
    PERSONAL = auto()
    BUSINESS = auto()


class CardFunding(StrEnum):
    DEBIT = auto()
    CREDIT = auto()


class CardStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    EXPIRED = auto()
    CLOSED = auto()


class Card(Model):
    """The bank's record of a card. The card number never reaches this server."""

    __tablename__ = "cards"
    __table_args__ = (Index(None, "status", "expiry_month"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"), index=True)
    last4: Mapped[str]
    # The first day of the last month in which the card is valid.
    expiry_month: Mapped[date]
    network: Mapped[Network]
    kind: Mapped[CardKind]
    funding: Mapped[CardFunding]
    status: Mapped[CardStatus]
    is_eligible: Mapped[bool]

    @property
    def expiry(self) -> str:
        return f"{self.expiry_month:%m/%y}"
