from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from taplet.jobs.queue import Job, send_job
from taplet.live.publisher import publish_changes
from taplet.web.dependencies import ResourcesDep
from taplet.web.resources import Resources


class Dispatcher:
    """Sends messages to Redis after the response, and therefore after the commit."""

    def __init__(self, background_tasks: BackgroundTasks, resources: Resources) -> None:
        self._background_tasks = background_tasks
        self._resources = resources

    def enqueue_job(self, job: Job, *arguments: UUID) -> None:
        self._background_tasks.add_task(send_job, self._resources.celery, job, *arguments)

    def notify_devices(self, *device_ids: UUID) -> None:
        self._background_tasks.add_task(
            publish_changes, self._resources.redis, self._resources.settings, device_ids
        )


async def create_dispatcher(
    background_tasks: BackgroundTasks, resources: ResourcesDep
) -> Dispatcher:
    return Dispatcher(background_tasks, resources)


DispatcherDep = Annotated[Dispatcher, Depends(create_dispatcher)]
