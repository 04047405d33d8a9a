from typing import Annotated

from pydantic import Field

from taplet.cards.models import CardFunding, CardKind, CardStatus, Network
from taplet.schemas import Identifier, Schema


class CardDetails(Schema):
    last4: Annotated[str, Field(pattern=r"^[0-9]{4}$")]
    expiry: Annotated[str, Field(pattern=r"^(0[1-9]|1[0-2])/[0-9]{2}$", description="MM/YY")]
    network: Network
    kind: CardKind
    funding: CardFunding


class EligibleCard(CardDetails):
    id: str
    is_in_wallet: bool


class IssuerCard(CardDetails):
    customer_id: Annotated[Identifier, Field(description="The customer's OpenID subject")]
    status: CardStatus
    is_eligible: bool
