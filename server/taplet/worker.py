"""The worker process: `celery -A taplet.worker worker --beat`.

PostgreSQL records all pending work. A message only starts it sooner, so every task can be lost,
repeated or interrupted.
"""

import asyncio
from datetime import timedelta
from uuid import UUID

from celery.signals import setup_logging

from taplet.cards import service as cards
from taplet.database import ServiceRunner
from taplet.jobs.queue import Job, create_celery, send_job
from taplet.keys import maintenance
from taplet.live.publisher import publish_changes
from taplet.mail.delivery import send_pending_mail
from taplet.observability import configure_crash_reports, configure_logging
from taplet.redis_client import create_redis
from taplet.settings import WorkerSettings, load_settings
from taplet.wallet_cards import provisioning
from taplet.wallet_cards.models import WalletCardStatus

_PERIODIC_JOBS = (Job.RECOVER_LOST_JOBS, Job.SEND_MAIL, Job.EXPIRE_CARDS, Job.DELETE_EXPIRED_KEYS)

settings = load_settings(WorkerSettings)
configure_crash_reports(settings)
runner = ServiceRunner(settings)

app = create_celery(settings)
app.conf.update(
    beat_schedule={
        job.value: {
            "task": job.value,
            "schedule": settings.periodic_job_interval_seconds,
            # A worker that returns from an outage skips the backlog.
            "options": {"expires": 60},
        }
        for job in _PERIODIC_JOBS
    },
    # The default scheduler keeps a state file, which short intervals do not need.
    beat_scheduler="celery.beat:Scheduler",
    worker_prefetch_multiplier=1,
    task_time_limit=300,
)


@setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging(settings)


@app.task(name=Job.PROVISION_WALLET_CARD.value)
def provision_wallet_card(wallet_card_id: UUID) -> None:
    device_id = runner.call_service(provisioning.provision_wallet_card, settings, wallet_card_id)
    if device_id is not None:
        asyncio.run(_notify_devices(device_id))
        send_job(app, Job.SEND_MAIL)


@app.task(name=Job.REPLENISH_KEYS.value)
def replenish_keys(wallet_card_id: UUID) -> None:
    device_id = runner.call_service(provisioning.replenish_keys, settings, wallet_card_id)
    if device_id is not None:
        asyncio.run(_notify_devices(device_id))


@app.task(name=Job.SEND_MAIL.value)
def send_mail() -> None:
    runner.call_service(send_pending_mail, settings)


@app.task(name=Job.RECOVER_LOST_JOBS.value)
def recover_lost_jobs() -> None:
    max_wait = timedelta(seconds=settings.periodic_job_interval_seconds)
    for wallet_card in runner.call_service(provisioning.list_overdue_wallet_cards, max_wait):
        if wallet_card.status is WalletCardStatus.PROVISIONING:
            send_job(app, Job.PROVISION_WALLET_CARD, wallet_card.id)
        else:
            send_job(app, Job.REPLENISH_KEYS, wallet_card.id)


@app.task(name=Job.EXPIRE_CARDS.value)
def expire_cards() -> None:
    device_ids = runner.call_service(cards.expire_cards)
    asyncio.run(_notify_devices(*device_ids))


@app.task(name=Job.DELETE_EXPIRED_KEYS.value)
def delete_expired_keys() -> None:
    runner.call_service(maintenance.delete_expired_keys)


async def _notify_devices(*device_ids: UUID) -> None:
    async with create_redis(settings) as redis:
        await publish_changes(redis, settings, device_ids)
