from celery import shared_task

from twoyes.notifications import email_delivery, push_delivery
from twoyes.task_queue import TaskName


@shared_task(name=TaskName.PUSH_PENDING_NOTIFICATIONS)
def push_pending_notifications() -> None:
    push_delivery.push_pending_notifications()


@shared_task(name=TaskName.EMAIL_DUE_NOTIFICATIONS)
def email_due_notifications() -> None:
    email_delivery.email_due_notifications()
