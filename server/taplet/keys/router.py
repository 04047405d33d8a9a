from fastapi import APIRouter, status

from taplet.jobs.dispatcher import DispatcherDep
from taplet.jobs.queue import Job
from taplet.keys import service
from taplet.keys.models import PaymentKey
from taplet.keys.schemas import (
    CardKeys,
    IssuedKey,
    KeyRevocation,
    RefillRequest,
    RefillResponse,
    TokenData,
)
from taplet.sessions.dependencies import OwnDevice
from taplet.wallet_cards.models import SEQUENCE_NUMBER, WalletCard
from taplet.web.dependencies import ResourcesDep, SessionDep
from taplet.web.resources import Resources

router = APIRouter(prefix="/devices/{device_id}")


@router.post("/keys")
async def refill_keys(
    body: RefillRequest,
    device: OwnDevice,
    resources: ResourcesDep,
    session: SessionDep,
    dispatcher: DispatcherDep,
) -> RefillResponse:
    """Return each active card's usable keys, topped up to 10. Repeating it changes nothing."""
    await resources.rate_limiter.enforce_limit(
        resources.settings.refill_rate_limit, "refill", str(device.id)
    )
    usable_keys = await service.refill_keys(session, device.id, body)
    for wallet_card in usable_keys:
        if wallet_card.keys_requested_at is not None:
            dispatcher.enqueue_job(Job.REPLENISH_KEYS, wallet_card.id)
    return RefillResponse(
        cards=[_serialize_keys(resources, card, keys) for card, keys in usable_keys.items()]
    )


@router.post("/key-revocations", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_keys(body: KeyRevocation, device: OwnDevice, session: SessionDep) -> None:
    """Revoke the issued, unconsumed keys from `firstAtc` to `lastAtc`, inclusive."""
    await service.revoke_keys(session, device.id, body)


def _serialize_keys(
    resources: Resources, wallet_card: WalletCard, keys: list[PaymentKey]
) -> CardKeys:
    return CardKeys(
        wallet_card_id=wallet_card.id,
        token=TokenData(
            number=wallet_card.token_number,
            sequence_number=SEQUENCE_NUMBER,
            expiry=wallet_card.token_expiry,
            aip=wallet_card.token_aip,
            issuer_country_code=resources.settings.bank_country_code,
        ),
        keys=[
            IssuedKey(
                atc=key.atc,
                session_key=resources.key_cipher.decrypt(key.encrypted_key).hex().upper(),
                expires_at=key.expires_at,
            )
            for key in keys
        ],
    )
