from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from twoyes.extensions import db
from twoyes.rate_limits.service import record_attempt


def record_codes_from_ip_address(app, ip_address, count):
    with app.app_context():
        for _ in range(count):
            record_attempt(f"sign_in_ip_address:{ip_address}")
        db.session.commit()


def test_sixth_code_in_an_hour_is_rate_limited(sign_in_client):
    sign_in_client.send_codes(5)

    response = sign_in_client.send_code()

    assert get_error(response) == (429, "rate_limited")


def test_retry_after_is_the_time_until_the_hourly_limit_resets(sign_in_client, clock):
    sign_in_client.send_codes(5)
    clock.shift(timedelta(minutes=20))

    response = sign_in_client.send_code()

    assert response.headers["Retry-After"] == "2400"


def test_eleventh_code_waits_for_the_daily_limit_to_reset(sign_in_client, clock):
    sign_in_client.send_codes(5)
    clock.shift(timedelta(hours=1))
    sign_in_client.send_codes(5)
    clock.shift(timedelta(hours=22))

    response = sign_in_client.send_code()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


def test_rate_limited_request_keeps_the_current_code_valid(sign_in_client):
    sign_in_client.send_codes(4)
    code = sign_in_client.receive_code()
    sign_in_client.send_code()

    response = sign_in_client.verify_code(code)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_status"), [("ALEX@example.com", 429), ("sam@example.com", 204)]
)
def test_limit_applies_per_normalized_address(sign_in_client, email, expected_status):
    sign_in_client.send_codes(5)

    response = sign_in_client.send_code(email)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("earlier_count", "expected_status"), [(99, 204), (100, 429)])
def test_ip_address_may_request_100_codes_an_hour(
    app, sign_in_client, earlier_count, expected_status
):
    record_codes_from_ip_address(app, "127.0.0.1", earlier_count)

    response = sign_in_client.send_code()

    assert response.status_code == expected_status


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    app, build_sign_in_client, trusted_proxy_count, expected_status
):
    record_codes_from_ip_address(app, "127.0.0.1", 100)
    sign_in_client = build_sign_in_client(trusted_proxy_count=trusted_proxy_count)

    response = sign_in_client.send_code(headers={"X-Forwarded-For": "192.0.2.1"})

    assert response.status_code == expected_status
