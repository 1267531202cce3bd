from datetime import timedelta

import pytest

from tests.support.api_client import get_error, pluck
from tests.support.database import count_rows
from twoyes.couples.models import Couple


def join_with_unknown_codes(user, count):
    for _ in range(count):
        assert user.join_couple("000000").status_code == 400


def test_join_activates_the_couple(user, invite_code):
    response = user.join_couple(invite_code)

    assert (response.status_code, response.json["status"]) == (200, "active")


def test_creator_sees_the_partner_after_the_join(creator, user, invite_code):
    user.join_couple(invite_code, "Robin")

    couple = creator.get_me()["couple"]
    assert couple["memberIds"] == [creator.id, user.id]
    assert pluck(couple["members"], "displayName") == ["Jo", "Robin"]


def test_active_couple_shows_no_invite(requester):
    assert requester.get_me()["couple"]["invite"] is None


def test_join_notifies_the_creator(creator, user, invite_code):
    user.join_couple(invite_code, "Robin")

    [notification] = creator.list_notifications()
    assert (notification["type"], notification["actorName"]) == ("partner_joined", "Robin")


@pytest.mark.parametrize("typed_code", ["k7m-4qx", " K7M 4QX ", "K7M\N{EN DASH}4QX"])
def test_code_ignores_case_spaces_and_hyphens(sign_in, user, monkeypatch, typed_code):
    monkeypatch.setattr("twoyes.couples.invites.generate_invite_code", lambda: "K7M4QX")
    sign_in("jo@example.com").create_couple()

    response = user.join_couple(typed_code)

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["000000", "-", "K7M\0", "🎁"])
def test_unknown_code_is_invalid(user, code):
    response = user.join_couple(code)

    assert get_error(response) == (400, "invalid_invite")


def test_expired_code_is_invalid(clock, user, invite_code):
    clock.shift(timedelta(hours=48))

    response = user.join_couple(invite_code)

    assert get_error(response) == (400, "invalid_invite")


def test_code_of_a_dissolved_couple_is_invalid(couple, user):
    couple.requester.leave_couple()

    response = user.join_couple(couple.invite_code)

    assert get_error(response) == (400, "invalid_invite")


def test_third_user_finds_the_couple_full(couple, user):
    response = user.join_couple(couple.invite_code)

    assert get_error(response) == (409, "couple_full")


def test_own_code_has_its_own_error(creator, invite_code):
    response = creator.join_couple(invite_code)

    assert get_error(response) == (400, "own_invite")


def test_paired_user_cannot_join_another_couple(requester, invite_code):
    response = requester.join_couple(invite_code)

    assert get_error(response) == (409, "already_paired")


def test_repeated_join_returns_the_couple(couple, responder):
    response = responder.join_couple(couple.invite_code)

    assert (response.status_code, response.json["id"]) == (200, couple.id)


def test_repeated_join_does_not_notify_again(couple, requester, responder):
    responder.join_couple(couple.invite_code)

    assert pluck(requester.list_notifications(), "type") == ["partner_joined"]


def test_join_deletes_the_joiners_own_single_member_couple(user, invite_code, database):
    user.create_couple()

    response = user.join_couple(invite_code)

    assert (response.status_code, count_rows(database, Couple)) == (200, 1)


def test_failed_join_keeps_the_joiners_own_couple(user):
    own_couple = user.create_couple().json

    user.join_couple("000000")

    assert user.get_me()["couple"] == own_couple


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_user_may_fail_ten_joins_an_hour(user, invite_code, failure_count, expected_status):
    join_with_unknown_codes(user, failure_count)

    response = user.join_couple(invite_code)

    assert response.status_code == expected_status


def test_join_limit_resets_after_an_hour(clock, user, invite_code):
    join_with_unknown_codes(user, 10)
    clock.shift(timedelta(hours=1))

    response = user.join_couple(invite_code)

    assert response.status_code == 200
