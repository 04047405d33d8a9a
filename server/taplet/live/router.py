import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from taplet.database import create_session
from taplet.errors import InvalidBearerTokenError
from taplet.schemas import Schema
from taplet.sessions.service import authenticate_device
from taplet.web.dependencies import ResourcesDep
from taplet.web.resources import Resources

_AUTHENTICATION_TIMEOUT_SECONDS = 10
_UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class Credentials(Schema):
    """The client's first message. A token in the URL would reach the logs of proxies."""

    session_token: str


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            device_id = await _authenticate_client(websocket, resources)
        except (InvalidBearerTokenError, ValidationError, TimeoutError):
            await websocket.close(_UNAUTHORIZED_CLOSE_CODE)
            return
        except (OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return

        with resources.change_subscriber.watch_device(device_id) as change_event:
            async with asyncio.TaskGroup() as tasks:
                sender = tasks.create_task(_send_changes(websocket, change_event))
                await _wait_for_disconnect(websocket)
                sender.cancel()


async def _authenticate_client(websocket: WebSocket, resources: Resources) -> UUID:
    async with asyncio.timeout(_AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    credentials = Credentials.model_validate_json(message.get("text") or "")
    async with create_session(resources.engine) as session:
        device = await authenticate_device(session, resources.settings, credentials.session_token)
        return device.id


async def _send_changes(websocket: WebSocket, change_event: asyncio.Event) -> None:
    with suppress(WebSocketDisconnect):
        # The first message covers whatever changed before the client connected.
        while True:
            await websocket.send_json({"type": "changed"})
            await change_event.wait()
            change_event.clear()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
