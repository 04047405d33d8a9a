import hashlib
import hmac

from fastapi.requests import HTTPConnection
from fastapi.security import APIKeyHeader

from taplet.errors import ErrorCode, TapletError
from taplet.web.dependencies import get_resources


class IssuerApiKey(APIKeyHeader):
    """Admits only the bank's systems."""

    async def __call__(self, request: HTTPConnection) -> None:
        api_key = await super().__call__(request) or ""
        digest = hashlib.sha256(api_key.encode()).digest()
        settings = (await get_resources(request)).settings
        accepted_digests = [settings.issuer_api_key_sha256, settings.previous_issuer_api_key_sha256]
        for accepted_digest in filter(None, accepted_digests):
            if hmac.compare_digest(digest, bytes.fromhex(accepted_digest)):
                return
        raise TapletError(ErrorCode.UNAUTHORIZED, "The API key is invalid")
