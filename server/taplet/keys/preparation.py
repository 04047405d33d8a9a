"""Derives keys ahead of need. This is the only use of the issuer master key."""

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.emv.cryptogram import derive_card_key, derive_session_key
from taplet.keys.cipher import create_key_cipher
from taplet.keys.models import MAX_ATC, PaymentKey
from taplet.settings import WorkerSettings
from taplet.wallet_cards.models import SEQUENCE_NUMBER, WalletCard

# Enough for two full refills without the worker.
PREPARED_KEY_COUNT = 20


async def prepare_keys(
    session: AsyncSession, settings: WorkerSettings, wallet_card: WalletCard
) -> int:
    """Return the number of new keys. The caller holds the wallet card's row lock and commits."""
    if wallet_card.token_number is None:
        raise ValueError(f"Wallet card {wallet_card.id} has no token number")

    is_prepared = (PaymentKey.wallet_card_id == wallet_card.id) & PaymentKey.expires_at.is_(None)
    # After a restore from a backup, the phone's ATC can be ahead of the prepared keys.
    await session.execute(
        delete(PaymentKey).where(is_prepared, PaymentKey.atc <= wallet_card.last_used_atc)
    )
    prepared_count = (await session.execute(select(func.count()).where(is_prepared))).scalar_one()
    previous_atc = max(wallet_card.last_prepared_atc, wallet_card.last_used_atc)
    last_atc = min(previous_atc + PREPARED_KEY_COUNT - prepared_count, MAX_ATC)

    master_key = bytes.fromhex(settings.issuer_master_key.get_secret_value())
    card_key = derive_card_key(master_key, wallet_card.token_number, SEQUENCE_NUMBER)
    cipher = create_key_cipher(settings)
    session.add_all(
        PaymentKey(
            wallet_card_id=wallet_card.id,
            atc=atc,
            encrypted_key=cipher.encrypt(derive_session_key(card_key, atc)),
        )
        for atc in range(previous_atc + 1, last_atc + 1)
    )
    wallet_card.last_prepared_atc = last_atc
    wallet_card.keys_requested_at = None
    return last_atc - previous_atc
