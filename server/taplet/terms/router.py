from typing import Annotated

from fastapi import APIRouter, Depends, Path, UploadFile, status

from taplet.sessions.dependencies import get_current_device
from taplet.terms import service
from taplet.terms.schemas import Terms
from taplet.terms.upload import read_terms_upload
from taplet.web.dependencies import SessionDep, SettingsDep

router = APIRouter()
issuer_router = APIRouter()


@router.get("/terms", dependencies=[Depends(get_current_device)])
async def get_terms(session: SessionDep, settings: SettingsDep) -> Terms:
    return await service.read_current_terms(session, settings.terms_directory)


@issuer_router.put("/terms/{version}", status_code=status.HTTP_204_NO_CONTENT)
async def publish_terms(
    version: Annotated[str, Path(pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$")],
    file: UploadFile,
    session: SessionDep,
    settings: SettingsDep,
) -> None:
    """Publish a UTF-8 text file as the current terms. A published version cannot change."""
    terms = Terms(version=version, text=await read_terms_upload(file))
    await service.publish_terms(session, settings.terms_directory, terms)
