"""The worker's part of adding a card and of keeping it supplied with keys."""

import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from stdnum import luhn

from taplet.cards.models import Network
from taplet.keys.preparation import PREPARED_KEY_COUNT, prepare_keys
from taplet.mail.models import MailKind, PendingMail
from taplet.settings import WorkerSettings
from taplet.wallet_cards.models import WalletCard

_TOKEN_NUMBER_LENGTH = 16
# A token outlives the card's own expiry date, so that it keeps paying after a reissue.
_TOKEN_LIFETIME = timedelta(days=10 * 365)
_MAX_ALLOCATION_ATTEMPTS = 100
_RECOVERY_BATCH_SIZE = 500


async def provision_wallet_card(
    session: AsyncSession, settings: WorkerSettings, wallet_card_id: UUID
) -> UUID | None:
    """Give the wallet card its token and first keys. Return the device to notify, if any."""
    wallet_card = await _get_waiting_card_for_update(session, wallet_card_id)
    if wallet_card is None or wallet_card.token_number is not None:
        return None

    if wallet_card.card.network is Network.VISA:
        prefix, aip = settings.visa_token_prefix, settings.visa_aip
    else:
        prefix, aip = settings.mastercard_token_prefix, settings.mastercard_aip
    wallet_card.token_number = await _allocate_token_number(session, prefix)
    wallet_card.token_expiry = f"{datetime.now(UTC) + _TOKEN_LIFETIME:%y%m}"
    wallet_card.token_aip = aip
    await prepare_keys(session, settings, wallet_card)
    session.add(
        PendingMail(
            kind=MailKind.CARD_ADDED,
            device_id=wallet_card.device_id,
            card_last4=wallet_card.card.last4,
        )
    )
    await session.commit()
    return wallet_card.device_id


async def replenish_keys(
    session: AsyncSession, settings: WorkerSettings, wallet_card_id: UUID
) -> UUID | None:
    """Replace the keys that refills took. Return the device to notify, if any."""
    wallet_card = await _get_waiting_card_for_update(session, wallet_card_id)
    if wallet_card is None:
        return None
    new_key_count = await prepare_keys(session, settings, wallet_card)
    await session.commit()
    # Only a refill that took every prepared key can have received too few.
    return wallet_card.device_id if new_key_count == PREPARED_KEY_COUNT else None


async def list_overdue_wallet_cards(
    session: AsyncSession, max_wait: timedelta
) -> Sequence[WalletCard]:
    """Return one batch of the cards that have waited for the worker for longer than `max_wait`."""
    wallet_cards = await session.scalars(
        select(WalletCard)
        .where(WalletCard.keys_requested_at < datetime.now(UTC) - max_wait)
        .order_by(WalletCard.keys_requested_at)
        .limit(_RECOVERY_BATCH_SIZE)
    )
    return wallet_cards.all()


async def _get_waiting_card_for_update(
    session: AsyncSession, wallet_card_id: UUID
) -> WalletCard | None:
    wallet_cards = await session.scalars(
        select(WalletCard)
        .where(WalletCard.id == wallet_card_id, WalletCard.keys_requested_at.is_not(None))
        .with_for_update(of=WalletCard, key_share=True)
    )
    return wallet_cards.one_or_none()


async def _allocate_token_number(session: AsyncSession, prefix: str) -> str:
    digit_count = _TOKEN_NUMBER_LENGTH - len(prefix) - 1
    for _ in range(_MAX_ALLOCATION_ATTEMPTS):
        digits = prefix + str(secrets.randbelow(10**digit_count)).zfill(digit_count)
        token_number = digits + luhn.calc_check_digit(digits)
        is_allocated = exists().where(WalletCard.token_number == token_number)
        if not await session.scalar(select(is_allocated)):
            return token_number
    raise RuntimeError(f"The token range with prefix {prefix} is exhausted")
