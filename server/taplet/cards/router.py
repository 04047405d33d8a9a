from fastapi import APIRouter, status

from taplet.cards import service
from taplet.cards.schemas import EligibleCard, IssuerCard
from taplet.jobs.dispatcher import DispatcherDep
from taplet.schemas import Identifier
from taplet.sessions.dependencies import CurrentDevice
from taplet.web.dependencies import SessionDep

router = APIRouter()
issuer_router = APIRouter()


@router.get("/cards/eligible")
async def list_eligible_cards(device: CurrentDevice, session: SessionDep) -> list[EligibleCard]:
    return await service.list_eligible_cards(session, device)


@issuer_router.put("/cards/{card_id}", status_code=status.HTTP_204_NO_CONTENT)
async def save_card(
    card_id: Identifier, body: IssuerCard, session: SessionDep, dispatcher: DispatcherDep
) -> None:
    """Report a new, suspended, resumed, expired, reissued or closed card."""
    device_ids = await service.save_card(session, card_id, body)
    dispatcher.notify_devices(*device_ids)
