"""The server's half of the OpenID Connect code flow with the bank's provider."""

import time
from json import JSONDecodeError

import httpx2
import structlog
from authlib.integrations.starlette_client import OAuth, OAuthError
from pydantic import BaseModel, ValidationError

from taplet.errors import ErrorCode, TapletError
from taplet.schemas import Identifier, SingleLine
from taplet.sessions.schemas import SessionRequest
from taplet.settings import ApiSettings

_TIMEOUT_SECONDS = 5
# Authlib creates an HTTP client per request. Each would block the loop to load the certificates.
_SSL_CONTEXT = httpx2.create_ssl_context()

logger = structlog.get_logger()


class IdentityClaims(BaseModel):
    sub: Identifier
    auth_time: float
    email: SingleLine | None = None


class OpenIdClient:
    def __init__(self, settings: ApiSettings) -> None:
        secret = settings.oidc_client_secret
        issuer = settings.oidc_issuer.removesuffix("/")
        self._max_auth_age_seconds = settings.oidc_max_auth_age_seconds
        self._client = OAuth().register(
            "bank",
            client_id=settings.oidc_client_id,
            client_secret=secret.get_secret_value() if secret else None,
            server_metadata_url=f"{issuer}/.well-known/openid-configuration",
            client_kwargs={"timeout": _TIMEOUT_SECONDS, "verify": _SSL_CONTEXT},
        )

    async def verify_sign_in(self, request: SessionRequest) -> IdentityClaims:
        claims = await self._exchange_code(request)
        # Signing in resets the PIN, so a session that the browser remembers is not enough.
        auth_age_seconds = int(time.time() - claims.auth_time)
        if auth_age_seconds > self._max_auth_age_seconds:
            raise TapletError(
                ErrorCode.SIGN_IN_FAILED,
                f"auth_time is {auth_age_seconds} s old, "
                f"expected at most {self._max_auth_age_seconds} s",
            )
        return claims

    async def _exchange_code(self, request: SessionRequest) -> IdentityClaims:
        try:
            token = await self._client.fetch_access_token(
                redirect_uri=request.redirect_uri,
                code=request.code,
                code_verifier=request.code_verifier,
            )
            claims = await self._client.parse_id_token(token, nonce=request.nonce)
            return IdentityClaims.model_validate(claims)
        except OAuthError as error:
            raise TapletError(
                ErrorCode.SIGN_IN_FAILED, f"The code or the ID token was rejected: {error.error}"
            ) from error
        except ValidationError as error:
            raise TapletError(
                ErrorCode.SIGN_IN_FAILED, "Expected an ID token with valid sub and auth_time claims"
            ) from error
        except (httpx2.HTTPError, JSONDecodeError) as error:
            logger.warning("openid_provider_unavailable", error=repr(error))
            raise TapletError(
                ErrorCode.BANK_UNAVAILABLE, "The OpenID provider is unavailable"
            ) from error
