"""Bearer tokens of devices and support agents."""

from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from pydantic import Secret

from taplet.errors import InvalidBearerTokenError
from taplet.settings import ApiSettings


class Audience(StrEnum):
    DEVICE = "taplet:device"
    SUPPORT = "taplet:support"


_LIFETIMES = {Audience.DEVICE: timedelta(days=180), Audience.SUPPORT: timedelta(hours=8)}


def sign_bearer_token(settings: ApiSettings, audience: Audience, subject_id: UUID) -> str:
    now = datetime.now(UTC)
    claims = {
        "aud": audience,
        "sub": str(subject_id),
        "iat": now,
        "exp": now + _LIFETIMES[audience],
    }
    return jwt.encode(claims, _load_key(settings.session_secret))


def verify_bearer_token(settings: ApiSettings, audience: Audience, token: str) -> UUID:
    """Return the id of the token's subject."""
    for secret in filter(None, [settings.session_secret, settings.previous_session_secret]):
        try:
            claims = jwt.decode(
                token,
                _load_key(secret),
                audience=audience,
                # The clock of the API process that signed the token may be ahead of this one.
                options={"require": ["exp", "sub"], "verify_iat": False},
            )
        except jwt.InvalidTokenError:
            continue
        return UUID(claims["sub"])
    raise InvalidBearerTokenError


def _load_key(secret: Secret[str]) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), "HS256")
