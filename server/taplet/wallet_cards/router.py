from uuid import UUID

from fastapi import APIRouter, status

from taplet.jobs.dispatcher import DispatcherDep
from taplet.jobs.queue import Job
from taplet.sessions.dependencies import CurrentDevice
from taplet.wallet_cards import service
from taplet.wallet_cards.schemas import (
    WalletCard,
    WalletCardRequest,
    WalletCardUpdate,
    serialize_wallet_card,
)
from taplet.web.dependencies import ResourcesDep, SessionDep

router = APIRouter(prefix="/wallet-cards")


@router.post("", status_code=status.HTTP_202_ACCEPTED)
async def add_wallet_card(
    body: WalletCardRequest,
    device: CurrentDevice,
    resources: ResourcesDep,
    session: SessionDep,
    dispatcher: DispatcherDep,
) -> WalletCard:
    """Start provisioning. A retry returns the same wallet card until it is active."""
    settings = resources.settings
    await resources.rate_limiter.enforce_limit(
        settings.provisioning_rate_limit, "provisioning", device.customer_id
    )
    wallet_card = await service.add_wallet_card(
        session, device, body, settings.max_cards_per_device
    )
    dispatcher.enqueue_job(Job.PROVISION_WALLET_CARD, wallet_card.id)
    return serialize_wallet_card(wallet_card)


@router.patch("/{wallet_card_id}")
async def update_wallet_card(
    wallet_card_id: UUID,
    body: WalletCardUpdate,
    device: CurrentDevice,
    session: SessionDep,
    dispatcher: DispatcherDep,
) -> WalletCard:
    wallet_card = await service.update_wallet_card(session, device.id, wallet_card_id, body)
    dispatcher.notify_devices(device.id)
    return serialize_wallet_card(wallet_card)


@router.delete("/{wallet_card_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_wallet_card(
    wallet_card_id: UUID, device: CurrentDevice, session: SessionDep, dispatcher: DispatcherDep
) -> None:
    await service.remove_wallet_card(session, device.id, wallet_card_id)
    dispatcher.notify_devices(device.id)
