from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tests.support.api_client import get_error
from twoyes.auth.models import AuthSession


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer garbage", "Bearer a.b.c", "Bearer é", "Basic YTpi"]
)
def test_malformed_authorization_header_is_unauthorized(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(client, sign_in, build_app):
    token = sign_in("alex@example.com", build_app(secret_key="another secret key " * 2)).token

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthorized")


def test_sign_out_revokes_the_token(user):
    user.delete("/auth/session")

    assert get_error(user.get("/me")) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(user, sign_in):
    other_device = sign_in(user.email)

    user.delete("/auth/session")

    assert other_device.get("/me").status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (90, 401)])
def test_session_expires_after_90_idle_days(clock, user, idle_days, expected_status):
    clock.shift(timedelta(days=idle_days))

    response = user.get("/me")

    assert response.status_code == expected_status


def test_use_extends_the_session(clock, user):
    clock.shift(timedelta(days=89))
    user.get("/me")
    clock.shift(timedelta(days=89))

    response = user.get("/me")

    assert response.status_code == 200


def test_use_is_recorded_at_most_once_a_day(clock, user, database):
    clock.shift(timedelta(hours=23))

    user.get("/me")

    assert database.scalar(select(AuthSession.last_used_at)) == datetime(2040, 3, 1, 12, tzinfo=UTC)


def test_each_session_has_its_own_push_token(user, sign_in, database):
    user.put("/me/push-token", token="phone")

    sign_in(user.email).put("/me/push-token", token="tablet")

    assert set(database.scalars(select(AuthSession.push_token))) == {"phone", "tablet"}


def test_sign_out_deletes_the_push_token(user, database):
    user.put("/me/push-token", token="phone")

    user.delete("/auth/session")

    assert database.scalars(select(AuthSession.push_token)).all() == []
