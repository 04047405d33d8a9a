from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from taplet.authorizations.models import DeclineReason, TransactionStatus, TransactionType
from taplet.emv.chip_data import AuthLevel
from taplet.schemas import Currency, Identifier, Schema, SingleLine, UtcDateTime

HostDeclineReason = Literal[
    DeclineReason.INSUFFICIENT_FUNDS,
    DeclineReason.LIMIT_EXCEEDED,
    DeclineReason.SUSPECTED_FRAUD,
    DeclineReason.ISSUER_DECLINED,
]


class AuthorizationRequest(Schema):
    reference: Annotated[Identifier, Field(description="Unique per payment; reused in a retry")]
    token_number: Annotated[str, Field(pattern=r"^[0-9]{12,19}$")]
    amount_minor: Annotated[int, Field(ge=0, lt=10**12)]
    currency: Currency
    type: TransactionType
    merchant_name: SingleLine
    chip_data: Annotated[
        str,
        Field(
            pattern=r"^([0-9A-Fa-f]{2})*$",
            max_length=2048,
            description="ISO 8583 field 55: BER-TLV in hexadecimal",
        ),
    ]


class AuthorizationResponse(Schema):
    id: UUID
    decision: Literal["verified", "declined"]
    card_id: str | None
    auth_level: AuthLevel | None
    decline_reason: DeclineReason | None


class AuthorizationResult(Schema):
    status: Literal[
        TransactionStatus.APPROVED, TransactionStatus.DECLINED, TransactionStatus.REVERSED
    ]
    decline_reason: HostDeclineReason | None = None

    @model_validator(mode="after")
    def check_decline_reason(self) -> Self:
        if self.decline_reason is not None and self.status is not TransactionStatus.DECLINED:
            raise ValueError(f"declineReason is set, but status is {self.status}")
        return self


class Transaction(Schema):
    id: UUID
    wallet_card_id: UUID
    atc: int
    at: UtcDateTime
    amount_minor: int
    currency: str
    type: TransactionType
    merchant_name: str
    auth_level: AuthLevel
    is_abroad: bool
    status: TransactionStatus
    decline_reason: DeclineReason | None
