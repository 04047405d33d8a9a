"""The job queue. The API sends jobs by name and never imports the worker's code."""

from enum import StrEnum, auto
from uuid import UUID

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from taplet.redis_client import REDIS_TIMEOUT_SECONDS
from taplet.settings import ServiceSettings

logger = structlog.get_logger()


class Job(StrEnum):
    PROVISION_WALLET_CARD = auto()
    REPLENISH_KEYS = auto()
    SEND_MAIL = auto()
    RECOVER_LOST_JOBS = auto()
    EXPIRE_CARDS = auto()
    DELETE_EXPIRED_KEYS = auto()


def create_celery(settings: ServiceSettings) -> Celery:
    celery = Celery("taplet", broker=settings.redis_url.get_secret_value())
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # A sender fails at once. The worker still reconnects without limit.
            "max_retries": 0,
            # Periodic jobs replace lost messages. Kombu's own restoration can stop the worker
            # when Redis goes down during a task.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1},
        task_ignore_result=True,
    )
    return celery


def send_job(celery: Celery, job: Job, *arguments: UUID) -> None:
    """Block until the job is queued. If Redis is down, a periodic job finds the work later."""
    try:
        celery.send_task(job.value, args=arguments)
    except OperationalError as error:
        logger.warning("job_not_enqueued", job=job, error=str(error))
