import asyncio
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, status

from taplet.authorizations import service, verification
from taplet.authorizations.schemas import (
    AuthorizationRequest,
    AuthorizationResponse,
    AuthorizationResult,
)
from taplet.jobs.dispatcher import Dispatcher, DispatcherDep
from taplet.web.dependencies import ResourcesDep, SessionDep
from taplet.web.resources import DATABASE_TIMEOUT_SECONDS

issuer_router = APIRouter(prefix="/authorizations")


@issuer_router.post("")
async def authorize_payment(
    body: AuthorizationRequest, resources: ResourcesDep, background_tasks: BackgroundTasks
) -> AuthorizationResponse:
    """Verify a cryptogram and consume its key. A retry returns the first answer."""
    async with (
        asyncio.timeout(DATABASE_TIMEOUT_SECONDS),
        resources.authorization_semaphore,
        resources.authorization_engine.connect() as connection,
    ):
        response, device_id = await verification.authorize_payment(
            connection, body, resources.key_cipher, resources.settings.bank_country_code
        )
    # A decline is final. For a verified payment, the phone waits for the card host's result.
    if device_id is not None and response.decision == "declined":
        Dispatcher(background_tasks, resources).notify_devices(device_id)
    return response


@issuer_router.put("/{authorization_id}/result", status_code=status.HTTP_204_NO_CONTENT)
async def report_authorization_result(
    authorization_id: UUID,
    body: AuthorizationResult,
    session: SessionDep,
    dispatcher: DispatcherDep,
) -> None:
    """Report the card host's decision, or a later reversal."""
    authorization = await service.record_result(session, authorization_id, body)
    if authorization.device_id is not None:
        dispatcher.notify_devices(authorization.device_id)
