from celery import shared_task

from twoyes.purchase_requests import pauses
from twoyes.task_queue import TaskName


@shared_task(name=TaskName.RESUME_EXPIRED_PAUSES)
def resume_expired_pauses() -> None:
    pauses.resume_expired_pauses()
