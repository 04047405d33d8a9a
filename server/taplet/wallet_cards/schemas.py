from typing import Literal
from uuid import UUID

from taplet.cards.models import CardStatus
from taplet.cards.schemas import CardDetails
from taplet.schemas import Identifier, Schema, UtcDateTime
from taplet.wallet_cards import models
from taplet.wallet_cards.models import WalletCardStatus


class WalletCard(CardDetails):
    id: UUID
    card_id: str
    status: WalletCardStatus
    is_suspended_by_user: bool
    issuer_status: Literal[CardStatus.ACTIVE, CardStatus.SUSPENDED, CardStatus.EXPIRED]
    is_default: bool
    added_at: UtcDateTime
    token_last4: str | None


class WalletCardRequest(Schema):
    card_id: Identifier
    terms_version: Identifier


class WalletCardUpdate(Schema):
    is_default: Literal[True] | None = None
    status: Literal[WalletCardStatus.ACTIVE, WalletCardStatus.SUSPENDED] | None = None


def serialize_wallet_card(wallet_card: models.WalletCard) -> WalletCard:
    return WalletCard(
        id=wallet_card.id,
        card_id=wallet_card.card_id,
        status=wallet_card.status,
        is_suspended_by_user=wallet_card.is_suspended_by_user,
        issuer_status=wallet_card.card.status,
        is_default=wallet_card.is_default,
        added_at=wallet_card.added_at,
        token_last4=wallet_card.token_number[-4:] if wallet_card.token_number else None,
        **CardDetails.model_validate(wallet_card.card).model_dump(),
    )
