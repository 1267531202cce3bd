"""The Celery application: broker options, task names and the beat schedule."""

import time
from datetime import timedelta
from enum import StrEnum
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app

from twoyes.config import Settings
from twoyes.transactions import PUBLISH_TIMEOUT_SECONDS, publish_after_commit

BATCH_WINDOW_SECONDS = 0.1
# Longer than the window, so that a worker whose clock is ahead does not start before it ends.
TASK_DELAY_SECONDS = 0.15


class TaskName(StrEnum):
    """Queued messages refer to these values, so they stay the same across releases."""

    DELETE_EXPIRED_CREDENTIALS = "auth.delete_expired_credentials"
    DELETE_EXPIRED_INVITES = "couples.delete_expired_invites"
    DELETE_DETACHED_PHOTOS = "photos.delete_detached_photos"
    EMAIL_DUE_NOTIFICATIONS = "notifications.email_due_notifications"
    PUSH_PENDING_NOTIFICATIONS = "notifications.push_pending_notifications"
    RESUME_EXPIRED_PAUSES = "purchase_requests.resume_expired_pauses"


TASK_INTERVALS = {
    TaskName.PUSH_PENDING_NOTIFICATIONS: timedelta(seconds=10),
    TaskName.EMAIL_DUE_NOTIFICATIONS: timedelta(seconds=10),
    TaskName.RESUME_EXPIRED_PAUSES: timedelta(minutes=5),
    TaskName.DELETE_DETACHED_PHOTOS: timedelta(minutes=15),
    TaskName.DELETE_EXPIRED_CREDENTIALS: timedelta(hours=1),
    TaskName.DELETE_EXPIRED_INVITES: timedelta(hours=1),
}


def init_task_queue(app: Flask, settings: Settings) -> None:
    """Create the Celery application, whose tasks run in an application context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
            "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
            "max_retries": 0,
            # With it, a worker exits if Redis restarts while it holds prefetched messages. It only
            # redelivers the messages of a dead worker, whose work the next periodic run does.
            "ack_emulation": False,
        },
        # A write waits for a free connection, and each one is busy for a timeout when Redis hangs.
        broker_pool_limit=100,
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        beat_schedule=_build_beat_schedule(),
    )
    app.extensions["celery"] = celery
    app.extensions["batch_window_ends"] = {}


def enqueue_task(task_name: TaskName) -> None:
    """Enqueue a task once the current transaction commits.

    Tasks take no arguments. They read their work from PostgreSQL and also run periodically, so a
    lost message only delays that work.
    """
    publish_after_commit(lambda: _send_task_once_per_window(task_name))


def _send_task_once_per_window(task_name: TaskName) -> None:
    """Send a delayed task, which also does the work of this process's next writes."""
    celery: Celery = current_app.extensions["celery"]
    window_ends: dict[TaskName, float] = current_app.extensions["batch_window_ends"]
    now = time.monotonic()
    if now >= window_ends.get(task_name, now):
        window_ends[task_name] = now + BATCH_WINDOW_SECONDS
        celery.send_task(task_name, countdown=TASK_DELAY_SECONDS, ignore_result=True)


def _build_beat_schedule() -> dict[str, dict[str, object]]:
    # A run expires when the next one is due, so that stopped workers find no backlog.
    return {
        task_name.value: {
            "task": task_name.value,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for task_name, interval in TASK_INTERVALS.items()
    }
