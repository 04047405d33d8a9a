from collections.abc import Sequence
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.cards.models import Card, CardStatus
from taplet.cards.schemas import CardDetails, EligibleCard, IssuerCard
from taplet.customers.service import upsert_customer
from taplet.devices.locking import get_device_for_update
from taplet.devices.models import Device
from taplet.errors import ErrorCode, TapletError
from taplet.wallet_cards.models import WalletCard
from taplet.wallet_cards.service import list_wallet_cards, remove_card_from_wallet

_EXPIRY_BATCH_SIZE = 1000
_EXPIRABLE_STATUSES = (CardStatus.ACTIVE, CardStatus.SUSPENDED)


async def list_eligible_cards(session: AsyncSession, device: Device) -> list[EligibleCard]:
    wallet_cards = await list_wallet_cards(session, device.id)
    card_ids_in_wallet = {wallet_card.card_id for wallet_card in wallet_cards}
    cards = await session.scalars(
        select(Card).where(Card.customer_id == device.customer_id).order_by(Card.id)
    )
    return [
        EligibleCard(
            id=card.id,
            is_in_wallet=card.id in card_ids_in_wallet,
            **CardDetails.model_validate(card).model_dump(),
        )
        for card in cards
        if card.is_eligible and card.status is CardStatus.ACTIVE
    ]


async def save_card(session: AsyncSession, card_id: str, card: IssuerCard) -> Sequence[UUID]:
    """Create or update a card, and return the ids of the devices that it affects."""
    await upsert_customer(session, card.customer_id)
    await _upsert_card(session, card_id, card)
    device_ids = await _list_device_ids(session, [card_id])
    if card.status is CardStatus.CLOSED:
        for device_id in device_ids:
            await get_device_for_update(session, device_id)
            await remove_card_from_wallet(session, device_id, card_id)
    await session.commit()
    return device_ids


async def expire_cards(session: AsyncSession) -> Sequence[UUID]:
    """Expire one batch of cards, and return the ids of the devices that hold them."""
    result = await session.scalars(
        select(Card)
        .where(Card.status.in_(_EXPIRABLE_STATUSES), Card.expiry_month < _get_current_month())
        .limit(_EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    cards = result.all()
    for card in cards:
        card.status = CardStatus.EXPIRED
    device_ids = await _list_device_ids(session, [card.id for card in cards])
    await session.commit()
    return device_ids


async def _upsert_card(session: AsyncSession, card_id: str, card: IssuerCard) -> None:
    month, year = card.expiry.split("/")
    expiry_month = date(2000 + int(year), int(month), 1)
    values = card.model_dump(exclude={"expiry"}) | {"expiry_month": expiry_month}
    if card.status in _EXPIRABLE_STATUSES and expiry_month < _get_current_month():
        values["status"] = CardStatus.EXPIRED

    saved_id = await session.scalar(
        insert(Card)
        .values(id=card_id, **values)
        .on_conflict_do_update(
            index_elements=[Card.id],
            set_=values,
            # Existing tokens belong to one customer's phones and to one network's range.
            where=(Card.customer_id == card.customer_id) & (Card.network == card.network),
        )
        .returning(Card.id)
    )
    if saved_id is None:
        raise TapletError(
            ErrorCode.CONFLICT,
            "customerId and network of a card cannot change: close it and use a new card id",
        )


async def _list_device_ids(session: AsyncSession, card_ids: Sequence[str]) -> Sequence[UUID]:
    device_ids = await session.scalars(
        select(WalletCard.device_id)
        .where(WalletCard.card_id.in_(card_ids), WalletCard.removed_at.is_(None))
        .distinct()
        .order_by(WalletCard.device_id)
    )
    return device_ids.all()


def _get_current_month() -> date:
    return datetime.now(UTC).date().replace(day=1)
