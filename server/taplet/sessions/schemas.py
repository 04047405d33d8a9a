from typing import Annotated
from uuid import UUID

from pydantic import Field

from taplet.devices.models import DevicePlatform
from taplet.schemas import Identifier, Schema, SingleLine


class SessionRequest(Schema):
    code: Annotated[str, Field(min_length=1, max_length=4096)]
    code_verifier: Identifier
    nonce: Identifier
    redirect_uri: Annotated[str, Field(min_length=1, max_length=2048)]
    hardware_id: Identifier
    device_label: SingleLine
    platform: DevicePlatform
    resume_device_id: UUID | None = None


class Session(Schema):
    session_token: str
    device_id: UUID
