from celery import shared_task

from twoyes.photos import service
from twoyes.task_queue import TaskName


@shared_task(name=TaskName.DELETE_DETACHED_PHOTOS)
def delete_detached_photos() -> None:
    service.delete_detached_photos()
