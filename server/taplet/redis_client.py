from redis.asyncio import Redis

from taplet.settings import ServiceSettings

# Every use of Redis has a fallback, so a request waits only briefly for it.
REDIS_TIMEOUT_SECONDS = 2


def create_redis(settings: ServiceSettings) -> Redis:
    return Redis.from_url(
        settings.redis_url.get_secret_value(),
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=30,
    )
