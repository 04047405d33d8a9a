import hashlib
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.errors import ErrorCode, TapletError
from taplet.terms.models import TermsVersion
from taplet.terms.schemas import Terms

_SELECT_CURRENT_VERSION = select(TermsVersion).order_by(TermsVersion.published_at.desc()).limit(1)


async def publish_terms(session: AsyncSession, directory: Path, terms: Terms) -> None:
    content = terms.text.encode()
    sha256 = hashlib.sha256(content).hexdigest()
    await session.execute(
        insert(TermsVersion).values(version=terms.version, sha256=sha256).on_conflict_do_nothing()
    )
    terms_version = await session.get_one(TermsVersion, terms.version)
    if terms_version.sha256 != sha256:
        raise TapletError(
            ErrorCode.CONFLICT,
            f"Version {terms.version} is published with a different text: use a new version",
        )
    await _write_file_atomically(_get_path(directory, terms_version), content)
    await session.commit()


async def read_current_terms(session: AsyncSession, directory: Path) -> Terms:
    terms_version = await session.scalar(_SELECT_CURRENT_VERSION)
    if terms_version is None:
        raise TapletError(ErrorCode.NOT_FOUND, "The bank has not published terms")
    async with aiofiles.open(_get_path(directory, terms_version), encoding="utf-8") as file:
        return Terms(version=terms_version.version, text=await file.read())


async def require_current_terms(session: AsyncSession, accepted_version: str) -> None:
    terms_version = await session.scalar(_SELECT_CURRENT_VERSION)
    if terms_version is None or terms_version.version != accepted_version:
        raise TapletError(ErrorCode.TERMS_OUTDATED, "termsVersion is not the current version")


def _get_path(directory: Path, terms_version: TermsVersion) -> Path:
    return directory / f"{terms_version.sha256}.txt"


async def _write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)
