from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from taplet.jobs.dispatcher import DispatcherDep
from taplet.jobs.queue import Job
from taplet.signing import Audience, sign_bearer_token
from taplet.support import agents, service
from taplet.support.dependencies import CurrentAgent, get_current_agent
from taplet.support.schemas import (
    AgentLogin,
    AgentSession,
    AuditPage,
    AuditSearch,
    DeviceSearch,
    SupportDeviceDetail,
    SupportDevicePage,
)
from taplet.web.dependencies import ClientAddress, ResourcesDep, SessionDep

router = APIRouter()


@router.post("/session")
async def create_agent_session(
    body: AgentLogin, address: ClientAddress, resources: ResourcesDep, session: SessionDep
) -> AgentSession:
    rate_limit = resources.settings.staff_login_rate_limit
    await resources.rate_limiter.enforce_limit(rate_limit, "login-per-address", address)
    await resources.rate_limiter.enforce_limit(rate_limit, "login-per-agent", body.username.lower())
    agent = await agents.verify_login(session, body.username, body.password)
    return AgentSession(
        access_token=sign_bearer_token(resources.settings, Audience.SUPPORT, agent.id)
    )


@router.get("/devices")
async def search_devices(
    search: Annotated[DeviceSearch, Query()], agent: CurrentAgent, session: SessionDep
) -> SupportDevicePage:
    """List a customer's devices, including removed ones, newest first."""
    return await service.search_devices(session, agent, search)


@router.get("/devices/{device_id}")
async def get_device_detail(
    device_id: UUID, agent: CurrentAgent, session: SessionDep
) -> SupportDeviceDetail:
    return await service.get_device_detail(session, agent, device_id)


@router.post("/devices/{device_id}/unlock", status_code=status.HTTP_204_NO_CONTENT)
async def unlock_device(
    device_id: UUID, agent: CurrentAgent, session: SessionDep, dispatcher: DispatcherDep
) -> None:
    await service.unlock_device(session, agent, device_id)
    dispatcher.notify_devices(device_id)
    dispatcher.enqueue_job(Job.SEND_MAIL)


@router.delete("/devices/{device_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_lost_device(
    device_id: UUID, agent: CurrentAgent, session: SessionDep, dispatcher: DispatcherDep
) -> None:
    """End the device's session and decline its keys, even while the phone is offline."""
    await service.remove_device(session, agent, device_id)
    dispatcher.notify_devices(device_id)
    dispatcher.enqueue_job(Job.SEND_MAIL)


@router.get("/audit-events", dependencies=[Depends(get_current_agent)])
async def list_audit_events(
    search: Annotated[AuditSearch, Query()], session: SessionDep
) -> AuditPage:
    """List the agents' actions, newest first."""
    return await service.list_audit_events(session, search)
