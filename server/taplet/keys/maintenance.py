from datetime import UTC, datetime, timedelta

from cryptography.fernet import MultiFernet
from sqlalchemy import delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.keys.models import PaymentKey

_BATCH_SIZE = 2000
# While an expired key is stored, its use is declined as key_expired, which support can explain.
_EXPIRED_KEY_RETENTION = timedelta(days=7)
_PRIMARY_KEY = tuple_(PaymentKey.wallet_card_id, PaymentKey.atc)


async def delete_expired_keys(session: AsyncSession) -> None:
    """Delete one batch of expired keys."""
    batch = (
        select(PaymentKey.wallet_card_id, PaymentKey.atc)
        .where(PaymentKey.expires_at < datetime.now(UTC) - _EXPIRED_KEY_RETENTION)
        .limit(_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(PaymentKey).where(_PRIMARY_KEY.in_(batch)))
    await session.commit()


async def reencrypt_keys(session: AsyncSession, cipher: MultiFernet) -> int:
    """Encrypt every stored key with the current key encryption key, and return their number."""
    first_batch = (
        select(PaymentKey)
        .order_by(PaymentKey.wallet_card_id, PaymentKey.atc)
        .limit(_BATCH_SIZE)
        .with_for_update()
    )
    batch = first_batch
    key_count = 0
    while keys := (await session.scalars(batch)).all():
        for key in keys:
            key.encrypted_key = cipher.rotate(key.encrypted_key)
        await session.commit()
        key_count += len(keys)
        last_primary_key = (keys[-1].wallet_card_id, keys[-1].atc)
        batch = first_batch.where(last_primary_key < _PRIMARY_KEY)
    return key_count
