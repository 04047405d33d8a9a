from fastapi import APIRouter

from taplet.sessions.dependencies import CurrentDevice
from taplet.sync import service
from taplet.sync.schemas import BankConfig, SyncResponse
from taplet.web.dependencies import SessionDep, SettingsDep

router = APIRouter()


@router.get("/config")
async def get_config(settings: SettingsDep) -> BankConfig:
    """Return what the app needs before sign-in."""
    return service.build_bank_config(settings)


@router.get("/sync")
async def sync_wallet(
    device: CurrentDevice, session: SessionDep, settings: SettingsDep
) -> SyncResponse:
    """Return the whole state of the calling device's wallet, and renew its session."""
    return await service.sync_wallet(session, settings, device)
