import hashlib
import hmac
from typing import Annotated

from fastapi import Request, Security
from fastapi.security import APIKeyHeader

from taplet.errors import ErrorCode, TapletError
from taplet.web.dependencies import get_resources

_api_key_header = APIKeyHeader(name="X-API-Key", scheme_name="IssuerApiKey")


async def authenticate_issuer(
    request: Request, api_key: Annotated[str, Security(_api_key_header)]
) -> None:
    settings = (await get_resources(request)).settings
    digest = hashlib.sha256(api_key.encode()).digest()
    accepted_digests = [settings.issuer_api_key_sha256, settings.previous_issuer_api_key_sha256]
    for accepted_digest in filter(None, accepted_digests):
        if hmac.compare_digest(digest, bytes.fromhex(accepted_digest)):
            return
    raise TapletError(ErrorCode.UNAUTHORIZED, "The X-API-Key header is invalid")
