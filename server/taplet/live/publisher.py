from collections.abc import Sequence
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from taplet.settings import ServiceSettings

logger = structlog.get_logger()


def get_channel_name(settings: ServiceSettings) -> str:
    """Each message on this channel is a space-separated list of device ids."""
    return f"{settings.redis_key_prefix}:device-changes"


async def publish_changes(
    redis: Redis, settings: ServiceSettings, device_ids: Sequence[UUID]
) -> None:
    """Tell the devices to sync. A lost message only delays the change until their next sync."""
    if not device_ids:
        return
    try:
        await redis.publish(get_channel_name(settings), " ".join(map(str, device_ids)))
    except RedisError as error:
        logger.warning("change_not_published", error=str(error))
