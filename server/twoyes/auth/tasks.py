from celery import shared_task

from twoyes.auth.sessions import delete_expired_sessions
from twoyes.auth.sign_in import delete_expired_codes
from twoyes.extensions import db
from twoyes.rate_limits.service import delete_expired_attempts
from twoyes.task_queue import TaskName


@shared_task(name=TaskName.DELETE_EXPIRED_CREDENTIALS)
def delete_expired_credentials() -> None:
    """Delete the sign-in codes, sessions and rate-limit attempts that no longer have an effect."""
    delete_expired_attempts()
    delete_expired_sessions()
    delete_expired_codes()
    db.session.commit()
