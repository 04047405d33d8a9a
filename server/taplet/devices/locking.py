"""The device's row lock serializes all changes to one wallet.

To rule out deadlocks, a transaction locks rows in this order: customer, card, device, wallet card.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from taplet.devices.models import Device, DeviceStatus
from taplet.errors import ErrorCode, InvalidBearerTokenError, TapletError


async def get_device_for_update(session: AsyncSession, device_id: UUID) -> Device:
    # FOR NO KEY UPDATE does not block the foreign key check of a concurrent authorization.
    device = await session.get(
        Device, device_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if device is None:
        raise TapletError(ErrorCode.NOT_FOUND, f"Device {device_id} does not exist")
    return device


async def get_caller_for_update(session: AsyncSession, device_id: UUID) -> Device:
    """Lock the calling device, which may have been removed since it was authenticated."""
    device = await get_device_for_update(session, device_id)
    if device.status is DeviceStatus.REMOVED:
        raise InvalidBearerTokenError
    return device


def reject_pin_locked_device(device: Device) -> None:
    if device.status is DeviceStatus.LOCKED:
        raise TapletError(
            ErrorCode.DEVICE_LOCKED, f"Device {device.id} is locked until support unlocks it"
        )
