import math
import time

import limits
import structlog
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from taplet.errors import ErrorCode, TapletError
from taplet.redis_client import REDIS_TIMEOUT_SECONDS
from taplet.settings import ServiceSettings

logger = structlog.get_logger()


class RateLimiter:
    """Counts requests in Redis, or in this process while Redis is unreachable."""

    def __init__(self, settings: ServiceSettings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url.get_secret_value()}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate-limit",
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, rate_limit: str, operation: str, caller: str) -> None:
        try:
            await _count_request(self._shared_limiter, rate_limit, operation, caller)
        except RedisError as error:
            logger.warning("rate_limit_storage_unavailable", error=str(error))
            await _count_request(self._local_limiter, rate_limit, operation, caller)


async def _count_request(
    limiter: FixedWindowRateLimiter, rate_limit: str, operation: str, caller: str
) -> None:
    limit = limits.parse(rate_limit)
    if await limiter.hit(limit, operation, caller):
        return
    window = await limiter.get_window_stats(limit, operation, caller)
    retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
    raise TapletError(
        ErrorCode.RATE_LIMITED,
        f"The rate limit of {operation} is {limit}",
        {"Retry-After": str(retry_after_seconds)},
    )
