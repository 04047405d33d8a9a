from fastapi import APIRouter, status

from taplet.exchange_rates import service
from taplet.exchange_rates.schemas import ExchangeRateTable
from taplet.web.dependencies import SessionDep

issuer_router = APIRouter()


@issuer_router.put("/exchange-rates", status_code=status.HTTP_204_NO_CONTENT)
async def replace_exchange_rates(body: ExchangeRateTable, session: SessionDep) -> None:
    """Replace the whole table. Phones receive it at their next sync."""
    await service.replace_exchange_rates(session, body.rates)
