from datetime import timedelta
from unittest.mock import Mock

import pytest

from twoyes.auth.tasks import delete_expired_credentials
from twoyes.couples.tasks import delete_expired_invites
from twoyes.extensions import db
from twoyes.purchase_requests.tasks import resume_expired_pauses
from twoyes.task_queue import TaskName, enqueue_task


@pytest.mark.parametrize(
    ("task_name", "expected_interval"),
    [
        (resume_expired_pauses.name, timedelta(minutes=5)),
        (delete_expired_credentials.name, timedelta(hours=1)),
        (delete_expired_invites.name, timedelta(hours=1)),
    ],
)
def test_task_is_scheduled_at_its_interval(app, task_name, expected_interval):
    entry = app.extensions["celery"].conf.beat_schedule[task_name]

    assert (entry["task"], entry["schedule"]) == (task_name, expected_interval)


def commit_with_push_task(app):
    with app.app_context():
        db.session.connection()
        enqueue_task(TaskName.PUSH_PENDING_NOTIFICATIONS)
        db.session.commit()


@pytest.mark.parametrize(("window_seconds", "expected_task_count"), [(3600, 1), (0, 2)])
def test_writes_share_a_task_only_within_the_batch_window(
    build_app, monkeypatch, window_seconds, expected_task_count
):
    monkeypatch.setattr("twoyes.task_queue.BATCH_WINDOW_SECONDS", window_seconds)
    app = build_app()
    send_task = app.extensions["celery"].send_task = Mock()
    commit_with_push_task(app)

    commit_with_push_task(app)

    assert send_task.call_count == expected_task_count
