"""The connections and clients that live as long as an API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio

from taplet.database import create_engine
from taplet.jobs.queue import create_celery
from taplet.keys.cipher import create_key_cipher
from taplet.live.subscriber import ChangeSubscriber
from taplet.redis_client import create_redis
from taplet.sessions.openid import OpenIdClient
from taplet.settings import ApiSettings
from taplet.web.rate_limiter import RateLimiter

DATABASE_TIMEOUT_SECONDS = 10


class Resources:
    def __init__(self, settings: ApiSettings) -> None:
        pool_options = {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": DATABASE_TIMEOUT_SECONDS,
        }
        self.settings = settings
        self.engine = create_engine(settings, **pool_options)
        # Authorizations have their own pool, so that app traffic cannot delay a payment.
        # Autocommit saves them the round trips of BEGIN and COMMIT.
        self.authorization_engine = create_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True, **pool_options
        )
        # The pool lets a new request overtake waiting ones, which starves some under load.
        # A semaphore admits them in order.
        self.authorization_semaphore = asyncio.Semaphore(settings.database_pool_size)
        self.key_cipher = create_key_cipher(settings)
        self.redis = create_redis(settings)
        self.celery = create_celery(settings)
        self.change_subscriber = ChangeSubscriber(self.redis, settings)
        self.rate_limiter = RateLimiter(settings)
        self.openid_client = OpenIdClient(settings)


@asynccontextmanager
async def open_resources(settings: ApiSettings) -> AsyncIterator[Resources]:
    resources = Resources(settings)
    # While connecting, redis-py can swallow asyncio's single cancellation. AnyIO repeats it.
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(resources.change_subscriber.receive_changes)
        yield resources
        tasks.cancel_scope.cancel()
    resources.celery.close()
    await resources.redis.aclose()
    await resources.authorization_engine.dispose()
    await resources.engine.dispose()
