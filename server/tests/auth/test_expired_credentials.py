from datetime import timedelta

import pytest

from tests.support.database import count_rows
from twoyes.auth.models import AuthSession, SignInCode
from twoyes.auth.tasks import delete_expired_credentials
from twoyes.rate_limits.models import Attempt


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (SignInCode, timedelta(minutes=9), 1),
        (SignInCode, timedelta(minutes=10), 0),
        (Attempt, timedelta(hours=23), 2),
        (Attempt, timedelta(hours=24), 0),
        (AuthSession, timedelta(days=89), 1),
        (AuthSession, timedelta(days=90), 0),
    ],
)
def test_task_deletes_only_expired_rows(
    clock, sign_in, sign_in_client, run_task, database, model, age, expected_row_count
):
    sign_in("sam@example.com")
    sign_in_client.send_code()
    clock.shift(age)

    run_task(delete_expired_credentials)

    assert count_rows(database, model) == expected_row_count
