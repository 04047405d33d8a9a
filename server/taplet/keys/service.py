from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.authorizations.models import Authorization
from taplet.devices.locking import get_caller_for_update, reject_pin_locked_device
from taplet.keys.models import PaymentKey
from taplet.keys.schemas import KeyRevocation, RefillRequest
from taplet.wallet_cards.models import WalletCard, WalletCardStatus
from taplet.wallet_cards.service import get_wallet_card

_KEYS_PER_CARD = 10
_KEY_LIFETIME = timedelta(days=90)
# A key with less time left still pays, but no longer counts toward _KEYS_PER_CARD.
_MIN_REMAINING_LIFETIME = timedelta(days=30)

_IS_CONSUMED = exists().where(
    Authorization.wallet_card_id == PaymentKey.wallet_card_id, Authorization.atc == PaymentKey.atc
)


async def refill_keys(
    session: AsyncSession, device_id: UUID, request: RefillRequest
) -> dict[WalletCard, list[PaymentKey]]:
    """Return the usable keys of each requested card that is active on the device."""
    reject_pin_locked_device(await get_caller_for_update(session, device_id))
    reported_atcs = {usage.wallet_card_id: usage.last_used_atc for usage in request.cards}
    wallet_cards = await _list_active_cards_for_update(session, device_id, list(reported_atcs))
    for wallet_card in wallet_cards:
        # A delayed request must not obtain keys that the phone has used since.
        wallet_card.last_used_atc = max(wallet_card.last_used_atc, reported_atcs[wallet_card.id])

    unused_keys = await _load_unused_keys(session, wallet_cards)
    usable_keys = {
        wallet_card: _issue_keys(wallet_card, unused_keys[wallet_card.id])
        for wallet_card in wallet_cards
    }
    await session.commit()
    return usable_keys


async def revoke_keys(session: AsyncSession, device_id: UUID, revocation: KeyRevocation) -> None:
    await get_caller_for_update(session, device_id)
    wallet_card = await get_wallet_card(session, device_id, revocation.wallet_card_id)
    await session.execute(
        update(PaymentKey)
        .where(
            PaymentKey.wallet_card_id == wallet_card.id,
            PaymentKey.atc.between(revocation.first_atc, revocation.last_atc),
            PaymentKey.expires_at.is_not(None),
            ~_IS_CONSUMED,
        )
        .values(is_revoked=True)
    )
    await session.commit()


async def _list_active_cards_for_update(
    session: AsyncSession, device_id: UUID, wallet_card_ids: Sequence[UUID]
) -> list[WalletCard]:
    wallet_cards = await session.scalars(
        select(WalletCard)
        .where(
            WalletCard.id.in_(wallet_card_ids),
            WalletCard.device_id == device_id,
            WalletCard.removed_at.is_(None),
        )
        .order_by(WalletCard.added_at)
        .with_for_update(of=WalletCard, key_share=True)
    )
    return [entry for entry in wallet_cards if entry.status is WalletCardStatus.ACTIVE]


async def _load_unused_keys(
    session: AsyncSession, wallet_cards: Sequence[WalletCard]
) -> dict[UUID, list[PaymentKey]]:
    keys = await session.scalars(
        select(PaymentKey)
        .join(WalletCard)
        .where(
            WalletCard.id.in_([wallet_card.id for wallet_card in wallet_cards]),
            PaymentKey.atc > WalletCard.last_used_atc,
            ~PaymentKey.is_revoked,
            ~_IS_CONSUMED,
        )
        .order_by(PaymentKey.atc)
    )
    keys_by_wallet_card_id = defaultdict(list)
    for key in keys:
        keys_by_wallet_card_id[key.wallet_card_id].append(key)
    return keys_by_wallet_card_id


def _issue_keys(wallet_card: WalletCard, unused_keys: Sequence[PaymentKey]) -> list[PaymentKey]:
    """Issue prepared keys until the card has enough, and return all of its usable keys."""
    now = datetime.now(UTC)
    expiry_times = [key.expires_at for key in unused_keys if key.expires_at is not None]
    long_lived_count = sum(time >= now + _MIN_REMAINING_LIFETIME for time in expiry_times)
    missing_count = _KEYS_PER_CARD - long_lived_count
    if missing_count > 0:
        prepared_keys = [key for key in unused_keys if key.expires_at is None]
        for key in prepared_keys[:missing_count]:
            key.expires_at = now + _KEY_LIFETIME
        wallet_card.keys_requested_at = wallet_card.keys_requested_at or now
    return [key for key in unused_keys if key.expires_at is not None and key.expires_at > now]
