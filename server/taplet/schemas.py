"""The base class and field types of request and response bodies."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

_WHITESPACE_AND_CONTROLS = re.compile(
    r"[\s\x00-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]+"
)


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def _normalize_line(text: str) -> str:
    return _WHITESPACE_AND_CONTROLS.sub(" ", text).strip()


Identifier = Annotated[str, Field(min_length=1, max_length=255, pattern=r"^[^\x00-\x1f]+$")]
# Untrusted text for display, without padding, line breaks or bidirectional overrides.
SingleLine = Annotated[str, Field(max_length=255), AfterValidator(_normalize_line)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$", description="ISO 4217 alphabetic code")]
UtcDateTime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]
