from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from taplet.keys.models import MAX_ATC
from taplet.schemas import Schema, UtcDateTime

Atc = Annotated[int, Field(ge=0, le=MAX_ATC)]


class CardUsage(Schema):
    wallet_card_id: UUID
    last_used_atc: Atc


class RefillRequest(Schema):
    cards: Annotated[list[CardUsage], Field(max_length=100)]


class TokenData(Schema):
    number: str
    sequence_number: str
    expiry: Annotated[str, Field(description="YYMM")]
    aip: str
    issuer_country_code: str


class IssuedKey(Schema):
    atc: int
    session_key: str
    expires_at: UtcDateTime


class CardKeys(Schema):
    wallet_card_id: UUID
    token: TokenData
    keys: list[IssuedKey]


class RefillResponse(Schema):
    cards: list[CardKeys]


class KeyRevocation(Schema):
    wallet_card_id: UUID
    first_atc: Atc
    last_atc: Atc

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if self.first_atc > self.last_atc:
            raise ValueError(f"firstAtc {self.first_atc} is above lastAtc {self.last_atc}")
        return self
