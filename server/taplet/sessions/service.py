from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.customers.service import upsert_customer
from taplet.devices.locking import reject_pin_locked_device
from taplet.devices.models import Device, DeviceStatus
from taplet.devices.service import mark_device_removed
from taplet.errors import ErrorCode, InvalidBearerTokenError, TapletError
from taplet.mail.models import MailKind, PendingMail
from taplet.sessions.openid import IdentityClaims
from taplet.sessions.schemas import SessionRequest
from taplet.settings import ApiSettings
from taplet.signing import Audience, verify_bearer_token


async def authenticate_device(session: AsyncSession, settings: ApiSettings, token: str) -> Device:
    device = await session.get(Device, verify_bearer_token(settings, Audience.DEVICE, token))
    if device is None or device.status is DeviceStatus.REMOVED:
        raise InvalidBearerTokenError
    return device


async def resume_or_enrol_device(
    session: AsyncSession, identity: IdentityClaims, request: SessionRequest, max_devices: int
) -> tuple[Device, Device | None]:
    """Return the signed-in device, and the device that it replaces, if any."""
    await upsert_customer(session, identity.sub, identity.email or None)
    previous_device = await session.scalar(
        select(Device)
        .where(
            Device.customer_id == identity.sub,
            Device.hardware_id == request.hardware_id,
            Device.status != DeviceStatus.REMOVED,
        )
        .with_for_update(key_share=True)
    )
    if previous_device is not None:
        if previous_device.id == request.resume_device_id:
            await session.commit()
            return previous_device, None
        # Reinstalling the app must not clear a PIN lock.
        reject_pin_locked_device(previous_device)
        await mark_device_removed(session, previous_device)

    await _check_device_limit(session, identity.sub, max_devices)
    device = Device(
        customer_id=identity.sub,
        hardware_id=request.hardware_id,
        label=request.device_label,
        platform=request.platform,
    )
    session.add_all([device, PendingMail(kind=MailKind.DEVICE_ENROLLED, device=device)])
    await session.commit()
    return device, previous_device


async def _check_device_limit(session: AsyncSession, customer_id: str, max_devices: int) -> None:
    result = await session.execute(
        select(func.count()).where(
            Device.customer_id == customer_id, Device.status != DeviceStatus.REMOVED
        )
    )
    if result.scalar_one() >= max_devices:
        raise TapletError(
            ErrorCode.DEVICE_LIMIT_REACHED, f"A customer can enrol at most {max_devices} devices"
        )
