from fastapi import APIRouter, status

from taplet.devices import service
from taplet.devices.schemas import DevicePreferences, DeviceSummary, LockReport
from taplet.jobs.dispatcher import DispatcherDep
from taplet.jobs.queue import Job
from taplet.sessions.dependencies import CurrentDevice, OwnDevice
from taplet.web.dependencies import SessionDep

router = APIRouter(prefix="/devices")


@router.get("")
async def list_devices(device: CurrentDevice, session: SessionDep) -> list[DeviceSummary]:
    return await service.list_devices(session, device.customer_id)


@router.patch("/{device_id}", status_code=status.HTTP_204_NO_CONTENT)
async def update_device(body: DevicePreferences, device: OwnDevice, session: SessionDep) -> None:
    await service.update_preferences(session, device.id, body)


@router.delete("/{device_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_device(device: OwnDevice, session: SessionDep, dispatcher: DispatcherDep) -> None:
    await service.remove_own_device(session, device.id)
    dispatcher.notify_devices(device.id)
    dispatcher.enqueue_job(Job.SEND_MAIL)


@router.post("/{device_id}/lock", status_code=status.HTTP_204_NO_CONTENT)
async def lock_device(
    body: LockReport, device: OwnDevice, session: SessionDep, dispatcher: DispatcherDep
) -> None:
    """Report a PIN lock. A `lockNumber` at or below the latest one is ignored."""
    if await service.record_pin_lock(session, device.id, body.lock_number):
        dispatcher.notify_devices(device.id)
        dispatcher.enqueue_job(Job.SEND_MAIL)
