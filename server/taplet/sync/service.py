from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from taplet.authorizations.schemas import Transaction
from taplet.authorizations.service import list_transactions
from taplet.devices.models import Device
from taplet.devices.schemas import DeviceState
from taplet.exchange_rates.service import list_exchange_rates
from taplet.settings import ApiSettings
from taplet.signing import Audience, sign_bearer_token
from taplet.sync.schemas import BankConfig, SignInConfig, SyncResponse, TierLimits
from taplet.wallet_cards.schemas import serialize_wallet_card
from taplet.wallet_cards.service import list_wallet_cards


def build_bank_config(settings: ApiSettings) -> BankConfig:
    return BankConfig(
        bank_name=settings.bank_name,
        support_phone_number=settings.support_phone_number,
        faq_url=settings.faq_url,
        sign_in=SignInConfig(
            authorization_url=settings.oidc_authorization_url,
            client_id=settings.oidc_client_id,
            scope=settings.oidc_scope,
        ),
    )


async def sync_wallet(session: AsyncSession, settings: ApiSettings, device: Device) -> SyncResponse:
    wallet_cards = await list_wallet_cards(session, device.id)
    transactions = await list_transactions(session, device.id)
    exchange_rates = await list_exchange_rates(session)
    device.last_synced_at = datetime.now(UTC)
    await session.commit()
    return SyncResponse(
        session_token=sign_bearer_token(settings, Audience.DEVICE, device.id),
        config=build_bank_config(settings),
        device=DeviceState.model_validate(device),
        wallet_cards=[serialize_wallet_card(wallet_card) for wallet_card in wallet_cards],
        transactions=[Transaction.model_validate(transaction) for transaction in transactions],
        limits=TierLimits.model_validate(settings),
        exchange_rates=exchange_rates,
        bank_country_code=settings.bank_country_code,
    )
