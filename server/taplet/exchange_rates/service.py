from decimal import Decimal

from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.exchange_rates import schemas
from taplet.exchange_rates.models import ExchangeRate


async def list_exchange_rates(session: AsyncSession) -> list[schemas.ExchangeRate]:
    rows = await session.execute(
        select(ExchangeRate.currency, ExchangeRate.units_per_eur).order_by(ExchangeRate.currency)
    )
    return [
        schemas.ExchangeRate(currency=currency, units_per_eur=f"{units_per_eur:f}")
        for currency, units_per_eur in rows
    ]


async def replace_exchange_rates(session: AsyncSession, rates: list[schemas.ExchangeRate]) -> None:
    # Serializes concurrent replacements without blocking readers.
    await session.execute(text("LOCK TABLE exchange_rates IN EXCLUSIVE MODE"))
    await session.execute(delete(ExchangeRate))
    session.add_all(
        ExchangeRate(currency=rate.currency, units_per_eur=Decimal(rate.units_per_eur))
        for rate in rates
    )
    await session.commit()
