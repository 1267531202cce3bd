from celery import shared_task

from twoyes.couples import invites
from twoyes.task_queue import TaskName


@shared_task(name=TaskName.DELETE_EXPIRED_INVITES)
def delete_expired_invites() -> None:
    invites.delete_expired_invites()
