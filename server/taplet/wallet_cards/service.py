from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.cards.models import Card, CardStatus
from taplet.devices.locking import get_caller_for_update, reject_pin_locked_device
from taplet.devices.models import Device
from taplet.errors import ErrorCode, TapletError
from taplet.keys.models import PaymentKey
from taplet.terms.service import require_current_terms
from taplet.wallet_cards.models import WalletCard, WalletCardStatus
from taplet.wallet_cards.schemas import WalletCardRequest, WalletCardUpdate


async def list_wallet_cards(session: AsyncSession, device_id: UUID) -> Sequence[WalletCard]:
    """Return the cards that are in the device's wallet, oldest first."""
    wallet_cards = await session.scalars(
        select(WalletCard)
        .where(WalletCard.device_id == device_id, WalletCard.removed_at.is_(None))
        .order_by(WalletCard.added_at)
    )
    return wallet_cards.all()


async def add_wallet_card(
    session: AsyncSession, device: Device, request: WalletCardRequest, max_cards: int
) -> WalletCard:
    # The shared lock makes a concurrent closure of the card wait, and then see this wallet card.
    card = await session.get(Card, request.card_id, with_for_update={"read": True})
    reject_pin_locked_device(await get_caller_for_update(session, device.id))
    if card is None or card.customer_id != device.customer_id:
        raise TapletError(ErrorCode.NOT_FOUND, "cardId is not a card of this customer")

    wallet_cards = await list_wallet_cards(session, device.id)
    if duplicate := next((entry for entry in wallet_cards if entry.card_id == card.id), None):
        if duplicate.status is WalletCardStatus.PROVISIONING:
            return duplicate
        raise TapletError(ErrorCode.CARD_ALREADY_IN_WALLET, "The card is already on this device")

    if not card.is_eligible:
        raise TapletError(ErrorCode.CARD_NOT_ELIGIBLE, "The card is not eligible for the wallet")
    if card.status is not CardStatus.ACTIVE:
        raise TapletError(
            ErrorCode.PROVISIONING_REFUSED, f"The card's status is {card.status}, expected active"
        )
    if len(wallet_cards) >= max_cards:
        raise TapletError(ErrorCode.CARD_LIMIT_REACHED, f"A device holds at most {max_cards} cards")
    await require_current_terms(session, request.terms_version)

    wallet_card = WalletCard(
        device_id=device.id,
        card=card,
        accepted_terms_version=request.terms_version,
        is_default=not wallet_cards,
        keys_requested_at=datetime.now(UTC),
    )
    session.add(wallet_card)
    await session.commit()
    return wallet_card


async def update_wallet_card(
    session: AsyncSession, device_id: UUID, wallet_card_id: UUID, changes: WalletCardUpdate
) -> WalletCard:
    device = await get_caller_for_update(session, device_id)
    wallet_card = await get_wallet_card(session, device_id, wallet_card_id)
    if wallet_card.removed_at is not None:
        raise TapletError(ErrorCode.NOT_FOUND, f"Wallet card {wallet_card_id} is removed")

    if changes.status is WalletCardStatus.ACTIVE:
        reject_pin_locked_device(device)
        _resume_wallet_card(wallet_card)
    if changes.status is WalletCardStatus.SUSPENDED:
        wallet_card.is_suspended_by_user = True
    if changes.is_default and not wallet_card.is_default:
        await _set_default(session, wallet_card)
    await session.commit()
    return wallet_card


async def remove_wallet_card(session: AsyncSession, device_id: UUID, wallet_card_id: UUID) -> None:
    await get_caller_for_update(session, device_id)
    wallet_card = await get_wallet_card(session, device_id, wallet_card_id)
    if wallet_card.removed_at is None:
        await remove_card_from_wallet(session, device_id, wallet_card.card_id)
    await session.commit()


async def get_wallet_card(
    session: AsyncSession, device_id: UUID, wallet_card_id: UUID
) -> WalletCard:
    """Return a wallet card of the device, even a removed one."""
    wallet_card = await session.get(WalletCard, wallet_card_id)
    if wallet_card is None or wallet_card.device_id != device_id:
        raise TapletError(
            ErrorCode.NOT_FOUND, f"Wallet card {wallet_card_id} is not on this device"
        )
    return wallet_card


async def remove_card_from_wallet(session: AsyncSession, device_id: UUID, card_id: str) -> None:
    """If the card was the default, the oldest remaining card becomes the default.

    The caller holds the device's row lock and commits.
    """
    wallet_cards = await list_wallet_cards(session, device_id)
    await mark_wallet_cards_removed(
        session, [entry for entry in wallet_cards if entry.card_id == card_id]
    )
    remaining_cards = [entry for entry in wallet_cards if entry.card_id != card_id]
    if remaining_cards and not any(entry.is_default for entry in remaining_cards):
        remaining_cards[0].is_default = True


async def mark_wallet_cards_removed(
    session: AsyncSession, wallet_cards: Sequence[WalletCard]
) -> None:
    wallet_card_ids = [wallet_card.id for wallet_card in wallet_cards]
    await session.execute(
        update(WalletCard)
        .where(WalletCard.id.in_(wallet_card_ids))
        .values(removed_at=datetime.now(UTC), is_default=False, keys_requested_at=None)
    )
    # Issued keys stay until they expire, so that a later use is declined with its true reason.
    await session.execute(
        delete(PaymentKey).where(
            PaymentKey.wallet_card_id.in_(wallet_card_ids), PaymentKey.expires_at.is_(None)
        )
    )


def _resume_wallet_card(wallet_card: WalletCard) -> None:
    if wallet_card.card.status is not CardStatus.ACTIVE:
        raise TapletError(
            ErrorCode.CARD_SUSPENDED_BY_ISSUER,
            f"The card's status is {wallet_card.card.status}, which only the bank can change",
        )
    wallet_card.is_suspended_by_user = False


async def _set_default(session: AsyncSession, wallet_card: WalletCard) -> None:
    if wallet_card.status is not WalletCardStatus.ACTIVE:
        raise TapletError(
            ErrorCode.CARD_NOT_ACTIVE,
            f"The wallet card's status is {wallet_card.status}, expected active",
        )
    # The unique index is checked row by row, so the previous default is cleared first.
    await session.execute(
        update(WalletCard)
        .where(WalletCard.device_id == wallet_card.device_id, WalletCard.is_default)
        .values(is_default=False)
    )
    wallet_card.is_default = True
