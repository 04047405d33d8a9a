import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from taplet.live.publisher import get_channel_name
from taplet.settings import ServiceSettings

_RECONNECT_DELAY_SECONDS = 1
# Redis's health check runs between reads, and detects a connection that died silently.
_READ_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


class ChangeSubscriber:
    """Shares one Redis subscription among all WebSockets of this process."""

    def __init__(self, redis: Redis, settings: ServiceSettings) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(settings)
        self._events_by_device_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def watch_device(self, device_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the device's wallet changes."""
        event = asyncio.Event()
        events = self._events_by_device_id.setdefault(str(device_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_device_id[str(device_id)]

    async def receive_changes(self) -> None:
        """Run until cancelled."""
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                logger.warning("change_subscription_lost", error=str(error))
                await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel_name)
            while True:
                match await pubsub.get_message(timeout=_READ_TIMEOUT_SECONDS):
                    case {"type": "message", "data": device_ids}:
                        self._set_events(device_ids.split())
                    case {"type": "subscribe"}:
                        # Any wallet may have changed while there was no subscription.
                        self._set_events(self._events_by_device_id)

    def _set_events(self, device_ids: Iterable[str]) -> None:
        for device_id in device_ids:
            for event in self._events_by_device_id.get(device_id, ()):
                event.set()
