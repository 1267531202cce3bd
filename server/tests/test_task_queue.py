from datetime import timedelta

import pytest

from twoyes.auth.tasks import delete_expired_credentials
from twoyes.couples.tasks import delete_expired_invites
from twoyes.purchase_requests.tasks import resume_expired_pauses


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
