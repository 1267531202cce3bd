import pytest

from tests.support.api_client import get_error
from tests.support.concurrency import run_race
from tests.support.database import count_rows
from twoyes.couples.models import Couple


@pytest.fixture
def second_user(sign_in):
    return sign_in("kim@example.com")


def test_only_one_of_two_joins_on_one_code_succeeds(database, user, second_user, invite_code):
    winner, loser = run_race(
        database,
        lambda: user.join_couple(invite_code),
        lambda: second_user.join_couple(invite_code),
    )

    assert (winner.status_code, get_error(loser)) == (200, (409, "couple_full"))


def test_users_joining_each_other_form_one_couple(database, user, creator, invite_code):
    user_invite_code = user.create_couple().json["invite"]["code"]

    winner, loser = run_race(
        database,
        lambda: user.join_couple(invite_code),
        lambda: creator.join_couple(user_invite_code),
    )

    assert (winner.status_code, get_error(loser)) == (200, (409, "already_paired"))
    assert count_rows(database, Couple) == 1


def test_user_joins_only_one_of_two_couples(database, user, second_user, invite_code):
    second_invite_code = second_user.create_couple().json["invite"]["code"]

    winner, loser = run_race(
        database,
        lambda: user.join_couple(invite_code),
        lambda: user.join_couple(second_invite_code),
    )

    assert (winner.status_code, get_error(loser)) == (200, (409, "already_paired"))


def test_user_creates_only_one_of_two_couples(database, user):
    winner, loser = run_race(database, user.create_couple, user.create_couple)

    assert (winner.status_code, get_error(loser)) == (201, (409, "already_paired"))


def test_join_fails_while_the_creator_leaves(database, user, creator, invite_code):
    _, response = run_race(database, creator.leave_couple, lambda: user.join_couple(invite_code))

    assert get_error(response) == (400, "invalid_invite")


def test_join_fails_while_the_code_is_replaced(database, user, creator, invite_code):
    _, response = run_race(
        database, lambda: creator.post("/couples/invite"), lambda: user.join_couple(invite_code)
    )

    assert get_error(response) == (400, "invalid_invite")


def test_creator_leaving_during_a_join_unpairs_the_joiner(database, user, creator, invite_code):
    run_race(database, lambda: user.join_couple(invite_code), creator.leave_couple)

    [past_couple] = user.get_me()["pastCouples"]
    assert past_couple["status"] == "dissolved"
