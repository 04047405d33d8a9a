"""Configuration. Each field is read from the environment variable of the same name in capitals."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

import limits
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    Secret,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


def _validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
HttpAddress = Annotated[str, Field(pattern=r"^https?://\S+$")]
Sha256Digest = Annotated[str, Field(pattern=r"^[0-9a-fA-F]{64}$")]
TokenPrefix = Annotated[str, Field(pattern=r"^[0-9]{6,9}$")]
Aip = Annotated[str, Field(pattern=r"^[0-9A-F]{4}$")]
DatabaseUrl = Secret[Annotated[str, Field(pattern=r"^postgres(ql)?://")]]
RedisUrl = Secret[Annotated[str, Field(pattern=r"^rediss?://")]]
SigningSecret = Secret[Annotated[str, Field(min_length=32)]]
HexKey128 = Secret[Annotated[str, Field(pattern=r"^[0-9a-fA-F]{32}$")]]
HexKey256 = Secret[Annotated[str, Field(pattern=r"^[0-9a-fA-F]{64}$")]]


class DatabaseSettings(BaseSettings):
    """Required by every process, including migrations and the command line."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: DatabaseUrl


class KeyStoreSettings(DatabaseSettings):
    """Required by every process that reads or writes payment keys."""

    key_encryption_key: HexKey256
    previous_key_encryption_key: HexKey256 | None = None


class ServiceSettings(KeyStoreSettings):
    """Shared by the API and the worker."""

    redis_url: RedisUrl
    redis_key_prefix: str = "taplet"

    bank_name: str
    support_phone_number: str

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    sentry_dsn: str | None = None


class ApiSettings(ServiceSettings):
    database_pool_size: PositiveInt = 10

    session_secret: SigningSecret
    previous_session_secret: SigningSecret | None = None
    issuer_api_key_sha256: Sha256Digest
    previous_issuer_api_key_sha256: Sha256Digest | None = None

    oidc_issuer: HttpAddress
    # Configured instead of discovered, so that sync works while the provider is down.
    oidc_authorization_url: HttpAddress
    oidc_client_id: str
    # Sent as client_secret_basic. Leave unset for a public client.
    oidc_client_secret: SecretStr | None = None
    oidc_scope: str = "openid email"
    oidc_max_auth_age_seconds: PositiveInt = 300

    bank_country_code: Annotated[str, Field(pattern=r"^[0-9]{3}$")]
    faq_url: HttpAddress
    terms_directory: Path

    max_screen_on_amount_cents: NonNegativeInt = 1500
    max_screen_on_total_cents: NonNegativeInt = 6500
    max_unlocked_amount_cents: NonNegativeInt = 3500
    max_unlocked_total_cents: NonNegativeInt = 32000
    max_recent_auth_amount_cents: NonNegativeInt = 10500

    max_body_bytes: PositiveInt = 256 * 1024
    max_devices_per_customer: PositiveInt = 10
    max_cards_per_device: PositiveInt = 10

    sign_in_rate_limit: RateLimit = "30/minute"
    staff_login_rate_limit: RateLimit = "10/minute"
    provisioning_rate_limit: RateLimit = "30/hour"
    refill_rate_limit: RateLimit = "60/hour"


class WorkerSettings(ServiceSettings):
    issuer_master_key: HexKey128
    visa_token_prefix: TokenPrefix
    mastercard_token_prefix: TokenPrefix
    visa_aip: Aip = "0040"
    mastercard_aip: Aip = "1A80"

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    periodic_job_interval_seconds: PositiveFloat = 15


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Environment variable {str(issue['loc'][0]).upper()}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
