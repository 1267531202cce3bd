import re
from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.database import count_rows
from twoyes.couples.models import Invite
from twoyes.couples.tasks import delete_expired_invites


def test_code_has_six_unambiguous_characters(invite_code):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", invite_code)


def test_invite_expires_after_48_hours(clock, user):
    response = user.create_couple()

    assert response.json["invite"]["expiresAt"] == "2040-03-03T12:00:00Z"


def test_code_of_another_couple_is_not_issued_again(user, invite_code, monkeypatch):
    codes = iter([invite_code, "K7M4QX"])
    monkeypatch.setattr("twoyes.couples.invites.generate_invite_code", lambda: next(codes))

    response = user.create_couple()

    assert response.json["invite"]["code"] == "K7M4QX"


def test_creator_still_sees_an_expired_invite(clock, creator, invite_code):
    clock.shift(timedelta(days=3))

    couple = creator.get_me()["couple"]

    assert couple["invite"] == {"code": invite_code, "expiresAt": "2040-03-03T12:00:00Z"}


def test_renewed_invite_can_be_joined(clock, creator, user):
    clock.shift(timedelta(days=3))
    invite = creator.post("/couples/invite").json

    response = user.join_couple(invite["code"])

    assert response.json["status"] == "active"


def test_renewal_voids_the_previous_code(creator, invite_code, user):
    creator.post("/couples/invite")

    response = user.join_couple(invite_code)

    assert get_error(response) == (400, "invalid_invite")


def test_full_couple_cannot_renew_its_invite(requester):
    response = requester.post("/couples/invite")

    assert get_error(response) == (409, "couple_full")


def test_user_without_a_couple_cannot_renew_an_invite(user):
    response = user.post("/couples/invite")

    assert get_error(response) == (409, "couple_not_active")


@pytest.mark.parametrize(("days_since_expiry", "expected_row_count"), [(6, 1), (7, 0)])
def test_task_deletes_an_invite_a_week_after_it_expired(
    clock, creator, run_task, database, days_since_expiry, expected_row_count
):
    clock.shift(timedelta(hours=48, days=days_since_expiry))

    run_task(delete_expired_invites)

    assert count_rows(database, Invite) == expected_row_count


def test_task_keeps_the_code_that_reports_a_full_couple(clock, couple, user, run_task):
    clock.shift(timedelta(days=30))

    run_task(delete_expired_invites)

    assert get_error(user.join_couple(couple.invite_code)) == (409, "couple_full")
