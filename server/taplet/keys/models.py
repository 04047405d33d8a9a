from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model

MAX_ATC = 0xFFFF


class PaymentKey(Model):
    """A single-use session key. The authorization that records its ATC consumes it."""

    __tablename__ = "payment_keys"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),)

    wallet_card_id: Mapped[UUID] = mapped_column(ForeignKey("wallet_cards.id"), primary_key=True)
    atc: Mapped[int] = mapped_column(primary_key=True)
    encrypted_key: Mapped[bytes]
    # Null while the key is only prepared, and set when it is issued to the phone.
    expires_at: Mapped[datetime | None]
    is_revoked: Mapped[bool] = mapped_column(default=False)
