from collections import Counter
from decimal import Decimal
from typing import Annotated

from pydantic import Field, field_validator

from taplet.schemas import Currency, Schema


class ExchangeRate(Schema):
    currency: Currency
    units_per_eur: Annotated[
        str, Field(pattern=r"^[0-9]{1,12}(\.[0-9]{1,12})?$", examples=["24.315"])
    ]

    @field_validator("units_per_eur")
    @classmethod
    def reject_zero(cls, units_per_eur: str) -> str:
        if Decimal(units_per_eur) == 0:
            raise ValueError("unitsPerEur is 0, expected a positive rate")
        return units_per_eur


class ExchangeRateTable(Schema):
    rates: Annotated[list[ExchangeRate], Field(max_length=300)]

    @field_validator("rates")
    @classmethod
    def reject_duplicates(cls, rates: list[ExchangeRate]) -> list[ExchangeRate]:
        for currency, rate_count in Counter(rate.currency for rate in rates).items():
            if rate_count > 1:
                raise ValueError(f"{currency} has {rate_count} rates, expected 1")
        return rates
