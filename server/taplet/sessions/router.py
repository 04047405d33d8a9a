from fastapi import APIRouter

from taplet.jobs.dispatcher import DispatcherDep
from taplet.jobs.queue import Job
from taplet.sessions import service
from taplet.sessions.schemas import Session, SessionRequest
from taplet.signing import Audience, sign_bearer_token
from taplet.web.dependencies import ClientAddress, ResourcesDep, SessionDep

router = APIRouter()


@router.post("/session")
async def create_session(
    body: SessionRequest,
    address: ClientAddress,
    resources: ResourcesDep,
    session: SessionDep,
    dispatcher: DispatcherDep,
) -> Session:
    """Exchange the bank's authorization code for a session that is bound to one device."""
    settings = resources.settings
    await resources.rate_limiter.enforce_limit(settings.sign_in_rate_limit, "sign-in", address)
    identity = await resources.openid_client.verify_sign_in(body)
    device, replaced_device = await service.resume_or_enrol_device(
        session, identity, body, settings.max_devices_per_customer
    )
    if replaced_device is not None:
        dispatcher.notify_devices(replaced_device.id)
    dispatcher.enqueue_job(Job.SEND_MAIL)
    return Session(
        session_token=sign_bearer_token(settings, Audience.DEVICE, device.id), device_id=device.id
    )
