from typing import Annotated
from uuid import UUID

from fastapi import Depends, Security
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from taplet.devices.models import Device
from taplet.errors import ErrorCode, TapletError
from taplet.sessions.service import authenticate_device
from taplet.web.dependencies import SessionDep, SettingsDep

_bearer = HTTPBearer(scheme_name="DeviceSession")


async def get_current_device(
    credentials: Annotated[HTTPAuthorizationCredentials, Security(_bearer)],
    session: SessionDep,
    settings: SettingsDep,
) -> Device:
    return await authenticate_device(session, settings, credentials.credentials)


CurrentDevice = Annotated[Device, Depends(get_current_device)]


async def get_own_device(device_id: UUID, device: CurrentDevice) -> Device:
    """Require that the path names the calling device."""
    if device_id != device.id:
        raise TapletError(ErrorCode.NOT_FOUND, f"Device {device_id} is not the calling device")
    return device


OwnDevice = Annotated[Device, Depends(get_own_device)]
