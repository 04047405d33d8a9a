from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model


class ExchangeRate(Model):
    __tablename__ = "exchange_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    units_per_eur: Mapped[Decimal]
