"""An agent's actions. Each commits its audit event in the transaction of the action."""

import re
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.authorizations.models import Authorization, TransactionStatus
from taplet.customers.models import Customer
from taplet.devices.locking import get_device_for_update
from taplet.devices.models import Device, DeviceStatus
from taplet.devices.service import mark_device_removed
from taplet.errors import ErrorCode, TapletError
from taplet.mail.models import MailKind, PendingMail
from taplet.support.models import Agent, AuditAction, AuditEvent
from taplet.support.schemas import (
    AuditEntry,
    AuditPage,
    AuditSearch,
    Decline,
    DeviceSearch,
    SupportDevice,
    SupportDeviceDetail,
    SupportDevicePage,
)
from taplet.wallet_cards.schemas import serialize_wallet_card
from taplet.wallet_cards.service import list_wallet_cards

_MAX_DECLINE_COUNT = 10
_CARD_NUMBER_PATTERN = re.compile(r"\d([ -]?\d){12,}")

_LAST_PAYMENT_AT = select(func.max(Authorization.at)).where(
    Authorization.device_id == Device.id,
    Authorization.atc.is_not(None),
    Authorization.status != TransactionStatus.DECLINED,
)
_SELECT_DEVICES = select(
    *Device.__table__.columns, Customer.email, _LAST_PAYMENT_AT.label("last_payment_at")
).join_from(Device, Customer)


async def search_devices(
    session: AsyncSession, agent: Agent, search: DeviceSearch
) -> SupportDevicePage:
    statement = (
        _SELECT_DEVICES.where(
            (Customer.id == search.query) | (func.lower(Customer.email) == func.lower(search.query))
        )
        .order_by(Device.enrolled_at.desc(), Device.id.desc())
        .limit(search.limit + 1)
    )
    if search.cursor is not None:
        last_device = await session.get(Device, search.cursor)
        if last_device is None:
            raise TapletError(ErrorCode.INVALID_REQUEST, f"cursor {search.cursor} is unknown")
        statement = statement.where(
            tuple_(Device.enrolled_at, Device.id) < (last_device.enrolled_at, last_device.id)
        )
    rows = (await session.execute(statement)).all()
    # An agent may try the caller's card number, and an audit event can never be erased.
    query = search.query if rows else _CARD_NUMBER_PATTERN.sub("[redacted]", search.query)
    session.add(
        AuditEvent(username=agent.username, action=AuditAction.DEVICES_SEARCHED, query=query)
    )
    await session.commit()

    items = [SupportDevice.model_validate(row) for row in rows[: search.limit]]
    has_next_page = len(rows) > search.limit
    return SupportDevicePage(items=items, next_cursor=items[-1].id if has_next_page else None)


async def get_device_detail(
    session: AsyncSession, agent: Agent, device_id: UUID
) -> SupportDeviceDetail:
    row = (await session.execute(_SELECT_DEVICES.where(Device.id == device_id))).first()
    if row is None:
        raise TapletError(ErrorCode.NOT_FOUND, f"Device {device_id} does not exist")
    wallet_cards = await list_wallet_cards(session, device_id)
    declines = await session.scalars(
        select(Authorization)
        .where(Authorization.device_id == device_id, Authorization.decline_reason.is_not(None))
        .order_by(Authorization.at.desc())
        .limit(_MAX_DECLINE_COUNT)
    )
    detail = SupportDeviceDetail(
        wallet_cards=[serialize_wallet_card(wallet_card) for wallet_card in wallet_cards],
        latest_declines=[Decline.model_validate(decline) for decline in declines],
        **SupportDevice.model_validate(row).model_dump(),
    )
    await _commit_with_audit_event(session, agent, AuditAction.DEVICE_VIEWED, device_id)
    return detail


async def unlock_device(session: AsyncSession, agent: Agent, device_id: UUID) -> None:
    device = await get_device_for_update(session, device_id)
    if device.status is not DeviceStatus.LOCKED:
        raise TapletError(
            ErrorCode.DEVICE_NOT_LOCKED, f"The device's status is {device.status}, expected locked"
        )
    device.status = DeviceStatus.ACTIVE
    device.cleared_lock_number = device.lock_number
    session.add(PendingMail(kind=MailKind.WALLET_UNLOCKED, device=device))
    await _commit_with_audit_event(session, agent, AuditAction.DEVICE_UNLOCKED, device_id)


async def remove_device(session: AsyncSession, agent: Agent, device_id: UUID) -> None:
    device = await get_device_for_update(session, device_id)
    if device.status is DeviceStatus.REMOVED:
        return
    await mark_device_removed(session, device)
    session.add(PendingMail(kind=MailKind.DEVICE_REMOVED, device=device))
    await _commit_with_audit_event(session, agent, AuditAction.DEVICE_REMOVED, device_id)


async def list_audit_events(session: AsyncSession, search: AuditSearch) -> AuditPage:
    statement = select(AuditEvent).order_by(AuditEvent.id.desc()).limit(search.limit + 1)
    if search.device_id is not None:
        statement = statement.where(AuditEvent.device_id == search.device_id)
    if search.cursor is not None:
        statement = statement.where(AuditEvent.id < search.cursor)
    events = (await session.scalars(statement)).all()

    items = [AuditEntry.model_validate(event) for event in events[: search.limit]]
    has_next_page = len(events) > search.limit
    return AuditPage(items=items, next_cursor=items[-1].id if has_next_page else None)


async def _commit_with_audit_event(
    session: AsyncSession, agent: Agent, action: AuditAction, device_id: UUID
) -> None:
    session.add(AuditEvent(username=agent.username, action=action, device_id=device_id))
    await session.commit()
