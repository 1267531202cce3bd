from functools import partial

from sqlalchemy import select

from tests.support.api_client import get_error
from tests.support.concurrency import run_race
from twoyes.auth.models import SignInCode


def test_only_five_of_ten_parallel_guesses_are_checked(database, sign_in_client):
    sign_in_client.send_code()

    run_race(database, *[partial(sign_in_client.verify_code, "wrong")] * 10)

    assert database.scalar(select(SignInCode.failed_attempt_count)) == 5


def test_correct_code_fails_during_the_fifth_wrong_guess(database, sign_in_client):
    code = sign_in_client.receive_code()
    sign_in_client.verify_wrong_codes(4)

    _, response = run_race(
        database,
        lambda: sign_in_client.verify_code("wrong"),
        lambda: sign_in_client.verify_code(code),
    )

    assert get_error(response) == (400, "invalid_code")


def test_code_signs_in_only_one_of_two_devices(database, sign_in_client):
    verify_code = partial(sign_in_client.verify_code, sign_in_client.receive_code())

    winner, loser = run_race(database, verify_code, verify_code)

    assert (winner.status_code, get_error(loser)) == (200, (400, "invalid_code"))


def test_parallel_requests_for_a_code_do_not_exceed_the_hourly_limit(database, sign_in_client):
    sign_in_client.send_codes(4)

    winner, loser = run_race(database, sign_in_client.send_code, sign_in_client.send_code)

    assert (winner.status_code, get_error(loser)) == (204, (429, "rate_limited"))
