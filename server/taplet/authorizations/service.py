from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.authorizations.models import Authorization, DeclineReason, TransactionStatus
from taplet.authorizations.schemas import AuthorizationResult
from taplet.errors import ErrorCode, TapletError

_HISTORY_PERIOD = timedelta(days=30)
_MAX_HISTORY_LENGTH = 50
_ALLOWED_TRANSITIONS = {
    (TransactionStatus.INITIATED, TransactionStatus.APPROVED),
    (TransactionStatus.INITIATED, TransactionStatus.DECLINED),
    (TransactionStatus.INITIATED, TransactionStatus.REVERSED),
    (TransactionStatus.APPROVED, TransactionStatus.REVERSED),
}


async def record_result(
    session: AsyncSession, authorization_id: UUID, result: AuthorizationResult
) -> Authorization:
    authorization = await session.get(Authorization, authorization_id, with_for_update=True)
    if authorization is None:
        raise TapletError(ErrorCode.NOT_FOUND, f"Authorization {authorization_id} does not exist")
    if authorization.status is result.status:
        return authorization
    if (authorization.status, result.status) not in _ALLOWED_TRANSITIONS:
        raise TapletError(
            ErrorCode.CONFLICT,
            f"status cannot change from {authorization.status} to {result.status}",
        )

    authorization.status = result.status
    if result.status is TransactionStatus.DECLINED:
        authorization.decline_reason = result.decline_reason or DeclineReason.ISSUER_DECLINED
    await session.commit()
    return authorization


async def list_transactions(session: AsyncSession, device_id: UUID) -> Sequence[Authorization]:
    """Return the device's recent transactions, newest first."""
    transactions = await session.scalars(
        select(Authorization)
        .where(
            Authorization.device_id == device_id,
            Authorization.atc.is_not(None),
            Authorization.at >= datetime.now(UTC) - _HISTORY_PERIOD,
        )
        .order_by(Authorization.at.desc())
        .limit(_MAX_HISTORY_LENGTH)
    )
    return transactions.all()
