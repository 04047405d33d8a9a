"""Answers the card host's authorization request.

This is the server's hot path. A payment costs two Core statements, which are built once and run
in autocommit mode. It takes no lock: the unique constraints of the insert decide every race.
"""

import hashlib
from dataclasses import dataclass, replace
from uuid import UUID

import structlog
from cryptography.fernet import MultiFernet
from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from taplet.authorizations.checks import TokenState, check_cryptogram, check_payment, is_abroad
from taplet.authorizations.models import Authorization, DeclineReason, TransactionStatus
from taplet.authorizations.schemas import AuthorizationRequest, AuthorizationResponse
from taplet.cards.models import Card
from taplet.devices.models import Device
from taplet.emv.chip_data import AuthLevel, ChipData, ChipDataError, parse_chip_data
from taplet.errors import ErrorCode, TapletError
from taplet.keys.models import PaymentKey
from taplet.wallet_cards.models import WalletCard

logger = structlog.get_logger()

# The columns are in the order of TokenState's fields.
_SELECT_TOKEN_STATE = (
    select(
        WalletCard.id,
        WalletCard.device_id,
        WalletCard.card_id,
        Card.network,
        Card.status,
        Device.status,
        WalletCard.removed_at.is_(None) & ~WalletCard.is_suspended_by_user,
        PaymentKey.encrypted_key,
        PaymentKey.expires_at <= func.now(),
        PaymentKey.is_revoked,
    )
    .join_from(WalletCard, Card)
    .join_from(WalletCard, Device)
    .outerjoin(
        PaymentKey,
        and_(
            PaymentKey.wallet_card_id == WalletCard.id,
            PaymentKey.atc == bindparam("atc"),
            PaymentKey.expires_at.is_not(None),
        ),
    )
    .where(WalletCard.token_number == bindparam("token_number"))
)
_INSERT_AUTHORIZATION = insert(Authorization).on_conflict_do_nothing().returning(Authorization.id)


@dataclass(slots=True)
class _Decision:
    decline_reason: DeclineReason | None
    token: TokenState | None = None
    consumed_atc: int | None = None
    auth_level: AuthLevel | None = None
    is_abroad: bool | None = None


async def authorize_payment(
    connection: AsyncConnection,
    request: AuthorizationRequest,
    cipher: MultiFernet,
    bank_country_code: str,
) -> tuple[AuthorizationResponse, UUID | None]:
    """Return the answer, and the device whose history gained a transaction, if any."""
    decision = await _decide_request(connection, request, cipher, bank_country_code)
    authorization_id = await _insert_authorization(connection, request, decision)

    if authorization_id is None and decision.consumed_atc is not None:
        # Either the key is consumed, or the reference exists and this insert conflicts too.
        decline_reason = decision.decline_reason or DeclineReason.KEY_ALREADY_USED
        decision = replace(decision, decline_reason=decline_reason, consumed_atc=None)
        authorization_id = await _insert_authorization(connection, request, decision)
    if authorization_id is None:
        return await _get_first_response(connection, request), None

    token = decision.token
    if token is None or decision.consumed_atc is None:
        return _build_response(authorization_id, None, None, decision.decline_reason), None
    response = _build_response(
        authorization_id, token.card_id, decision.auth_level, decision.decline_reason
    )
    return response, token.device_id


async def _decide_request(
    connection: AsyncConnection,
    request: AuthorizationRequest,
    cipher: MultiFernet,
    bank_country_code: str,
) -> _Decision:
    chip_data = _read_chip_data(request)
    result = await connection.execute(
        _SELECT_TOKEN_STATE,
        {"token_number": request.token_number, "atc": chip_data.atc if chip_data else None},
    )
    row = result.first()
    if row is None:
        return _Decision(DeclineReason.UNKNOWN_TOKEN)
    token = TokenState._make(row)
    if chip_data is None:
        return _Decision(DeclineReason.INVALID_CHIP_DATA, token)
    if decline_reason := check_cryptogram(chip_data, token, cipher):
        return _Decision(decline_reason, token)
    # A valid cryptogram consumes its key even when declined, so it cannot be presented again.
    return _Decision(
        check_payment(request, chip_data, token),
        token,
        consumed_atc=chip_data.atc,
        auth_level=chip_data.auth_level,
        is_abroad=is_abroad(chip_data, bank_country_code),
    )


def _read_chip_data(request: AuthorizationRequest) -> ChipData | None:
    try:
        return parse_chip_data(bytes.fromhex(request.chip_data))
    except ChipDataError as error:
        logger.info("invalid_chip_data", reference=request.reference, error=str(error))
        return None


async def _insert_authorization(
    connection: AsyncConnection, request: AuthorizationRequest, decision: _Decision
) -> UUID | None:
    """Return the new id, or None if the reference or the consumed key is already recorded."""
    is_verified = decision.decline_reason is None
    result = await connection.execute(
        _INSERT_AUTHORIZATION,
        {
            "reference": request.reference,
            "request_digest": _compute_request_digest(request),
            "amount_minor": request.amount_minor,
            "currency": request.currency,
            "type": request.type,
            "merchant_name": request.merchant_name,
            "wallet_card_id": decision.token.wallet_card_id if decision.token else None,
            "device_id": decision.token.device_id if decision.token else None,
            "atc": decision.consumed_atc,
            "auth_level": decision.auth_level,
            "is_abroad": decision.is_abroad,
            "is_verified": is_verified,
            "status": TransactionStatus.INITIATED if is_verified else TransactionStatus.DECLINED,
            "decline_reason": decision.decline_reason,
        },
    )
    return result.scalar()


async def _get_first_response(
    connection: AsyncConnection, request: AuthorizationRequest
) -> AuthorizationResponse:
    result = await connection.execute(
        select(Authorization, WalletCard.card_id)
        .outerjoin_from(Authorization, WalletCard)
        .where(Authorization.reference == request.reference)
    )
    row = result.one()
    if row.request_digest != _compute_request_digest(request):
        raise TapletError(ErrorCode.CONFLICT, "reference was already used for a different payment")
    # A verified authorization can hold the card host's later decline reason.
    decline_reason = None if row.is_verified else row.decline_reason
    return _build_response(row.id, row.card_id, row.auth_level, decline_reason)


def _compute_request_digest(request: AuthorizationRequest) -> bytes:
    charge = f"{request.token_number} {request.amount_minor} {request.currency} {request.type}"
    return hashlib.sha256(f"{charge} {request.chip_data.upper()}".encode()).digest()


def _build_response(
    authorization_id: UUID,
    card_id: str | None,
    auth_level: AuthLevel | None,
    decline_reason: DeclineReason | None,
) -> AuthorizationResponse:
    is_verified = decline_reason is None
    return AuthorizationResponse(
        id=authorization_id,
        decision="verified" if is_verified else "declined",
        card_id=card_id if is_verified else None,
        auth_level=auth_level if is_verified else None,
        decline_reason=decline_reason,
    )
