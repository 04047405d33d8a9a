from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.devices.locking import get_caller_for_update, reject_pin_locked_device
from taplet.devices.models import Device, DeviceStatus
from taplet.devices.schemas import DevicePreferences, DeviceSummary
from taplet.mail.models import MailKind, PendingMail
from taplet.wallet_cards.models import WalletCard
from taplet.wallet_cards.service import list_wallet_cards, mark_wallet_cards_removed


async def list_devices(session: AsyncSession, customer_id: str) -> list[DeviceSummary]:
    card_count = select(func.count()).where(
        WalletCard.device_id == Device.id, WalletCard.removed_at.is_(None)
    )
    rows = await session.execute(
        select(
            *Device.__table__.columns,
            Device.last_synced_at.label("last_used_at"),
            card_count.label("card_count"),
        )
        .where(Device.customer_id == customer_id, Device.status != DeviceStatus.REMOVED)
        .order_by(Device.enrolled_at)
    )
    return [DeviceSummary.model_validate(row) for row in rows]


async def update_preferences(
    session: AsyncSession, device_id: UUID, preferences: DevicePreferences
) -> None:
    device = await get_caller_for_update(session, device_id)
    device.payment_mode = preferences.payment_mode
    device.biometrics_enabled = preferences.biometrics_enabled
    await session.commit()


async def record_pin_lock(session: AsyncSession, device_id: UUID, lock_number: int) -> bool:
    """Return whether `lock_number` is new."""
    device = await get_caller_for_update(session, device_id)
    if lock_number <= device.lock_number:
        return False
    device.lock_number = lock_number
    device.status = DeviceStatus.LOCKED
    session.add(PendingMail(kind=MailKind.WALLET_LOCKED, device=device))
    await session.commit()
    return True


async def remove_own_device(session: AsyncSession, device_id: UUID) -> None:
    device = await get_caller_for_update(session, device_id)
    # Otherwise removing the device and enrolling again would clear the lock.
    reject_pin_locked_device(device)
    await mark_device_removed(session, device)
    session.add(PendingMail(kind=MailKind.DEVICE_REMOVED, device=device))
    await session.commit()


async def mark_device_removed(session: AsyncSession, device: Device) -> None:
    """The caller holds the device's row lock and commits."""
    device.status = DeviceStatus.REMOVED
    await mark_wallet_cards_removed(session, await list_wallet_cards(session, device.id))
