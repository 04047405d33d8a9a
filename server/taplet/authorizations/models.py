from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model
from taplet.emv.chip_data import AuthLevel


class TransactionType(StrEnum):
    PURCHASE = auto()
    REFUND = auto()


class TransactionStatus(StrEnum):
    INITIATED = auto()
    APPROVED = auto()
    DECLINED = auto()
    REVERSED = auto()


class DeclineReason(StrEnum):
    # Decided by this server.
    UNKNOWN_TOKEN = auto()
    INVALID_CHIP_DATA = auto()
    INVALID_CRYPTOGRAM = auto()
    TRANSACTION_MISMATCH = auto()
    KEY_ALREADY_USED = auto()
    KEY_EXPIRED = auto()
    KEY_REVOKED = auto()
    VERIFICATION_MISMATCH = auto()
    CARD_INACTIVE = auto()
    WALLET_CARD_INACTIVE = auto()
    DEVICE_INACTIVE = auto()
    # Reported by the card host.
    INSUFFICIENT_FUNDS = auto()
    LIMIT_EXCEEDED = auto()
    SUSPECTED_FRAUD = auto()
    ISSUER_DECLINED = auto()


class Authorization(Model):
    """One request of the card host. It is a customer's transaction if it consumed a key."""

    __tablename__ = "authorizations"
    __table_args__ = (
        # One payment per key.
        UniqueConstraint("wallet_card_id", "atc"),
        CheckConstraint("atc IS NOT NULL OR NOT is_verified", name="verified_consumes_key"),
        CheckConstraint("is_verified OR status = 'declined'", name="unverified_is_declined"),
        Index(
            "ix_authorizations_transactions",
            "device_id",
            "at",
            postgresql_where=text("atc IS NOT NULL"),
        ),
        Index(
            "ix_authorizations_declines",
            "device_id",
            "at",
            postgresql_where=text("decline_reason IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    reference: Mapped[str] = mapped_column(unique=True)
    # Distinguishes a retry from a different payment under the same reference.
    request_digest: Mapped[bytes]
    at: Mapped[datetime] = mapped_column(server_default=func.now())
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    type: Mapped[TransactionType]
    merchant_name: Mapped[str]

    # Null for an unknown token.
    wallet_card_id: Mapped[UUID | None] = mapped_column(ForeignKey("wallet_cards.id"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    # Null unless this request was the first to present the key's valid cryptogram.
    atc: Mapped[int | None]
    # Null unless the cryptogram is valid.
    auth_level: Mapped[AuthLevel | None]
    is_abroad: Mapped[bool | None]

    # This server's decision, which never changes. The card host's result updates the status.
    is_verified: Mapped[bool]
    status: Mapped[TransactionStatus]
    decline_reason: Mapped[DeclineReason | None]
