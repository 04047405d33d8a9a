from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    SIGN_IN_FAILED = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    DEVICE_LOCKED = auto()
    DEVICE_NOT_LOCKED = auto()
    DEVICE_LIMIT_REACHED = auto()
    CARD_NOT_ELIGIBLE = auto()
    CARD_ALREADY_IN_WALLET = auto()
    CARD_LIMIT_REACHED = auto()
    CARD_SUSPENDED_BY_ISSUER = auto()
    CARD_NOT_ACTIVE = auto()
    TERMS_OUTDATED = auto()
    PROVISIONING_REFUSED = auto()
    CONFLICT = auto()
    BODY_TOO_LARGE = auto()
    UNSUPPORTED_FILE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    BANK_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()


# Every other code reports a conflict with stored state.
_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.SIGN_IN_FAILED: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_FILE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.BANK_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class TapletError(Exception):
    """A refusal that is reported to the caller. `detail` never contains a secret."""

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers
        self.status = _STATUS_BY_CODE.get(code, HTTPStatus.CONFLICT)


class InvalidBearerTokenError(TapletError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing, invalid, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )
