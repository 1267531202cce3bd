from datetime import timedelta

import pytest

from dev.resources import find_free_port
from tests.support.api_client import get_error
from tests.support.database import find_tables_containing


def test_code_is_emailed_to_the_address(sign_in_client, mail_catcher):
    sign_in_client.send_code("alex@example.com")

    [message] = mail_catcher.get_messages()
    assert (message.to, message.subject) == ("alex@example.com", "Your Twoyes sign-in code")


def test_code_keeps_its_leading_zeros(sign_in_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: 42)

    code = sign_in_client.receive_code()

    assert code == "000042"


@pytest.mark.usefixtures("user")
@pytest.mark.parametrize("email", ["robin@example.com", "unknown@example.com"])
def test_known_and_unknown_addresses_get_the_same_response(sign_in_client, email):
    response = sign_in_client.send_code(email)

    assert (response.status_code, response.data) == (204, b"")


def test_first_sign_in_creates_an_unpaired_user(sign_in_client):
    code = sign_in_client.receive_code()

    user = sign_in_client.verify_code(code).json["user"]

    assert user["email"] == "alex@example.com"
    assert (user["displayName"], user["coupleId"]) == (None, None)


def test_later_sign_in_returns_the_user_with_the_couple(sign_in_client, couple):
    code = sign_in_client.receive_code()

    user = sign_in_client.verify_code(code).json["user"]

    assert (user["id"], user["coupleId"]) == (couple.requester.id, couple.id)


def test_token_authenticates_later_requests(sign_in_client, client):
    token = sign_in_client.verify_code(sign_in_client.receive_code()).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["user"]["email"] == "alex@example.com"


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [("A@Example.com ", "a@example.com"), ("a@BÜCHER.example", "a@xn--bcher-kva.example")],
)
def test_address_is_normalized(sign_in_client, typed_email, expected_email):
    code = sign_in_client.receive_code(expected_email)

    response = sign_in_client.verify_code(code, typed_email)

    assert response.json["user"]["email"] == expected_email


@pytest.mark.parametrize(
    "email",
    ["", "alex", "alex@example", "a b@example.com", "a@example.com\r\nBcc: b@example.com", 5, None],
)
def test_invalid_address_is_refused(sign_in_client, email):
    response = sign_in_client.send_code(email)

    assert list(response.json["fields"]) == ["email"]


def test_code_pasted_with_spaces_is_accepted(sign_in_client):
    code = sign_in_client.receive_code()

    response = sign_in_client.verify_code(f" {code[:3]} {code[3:]}")

    assert response.status_code == 200


def test_wrong_code_is_refused(sign_in_client):
    code = sign_in_client.receive_code()

    response = sign_in_client.verify_code(f"{int(code) + 1:06}")

    assert get_error(response) == (400, "invalid_code")


def test_code_of_another_address_is_refused(sign_in_client):
    code = sign_in_client.receive_code("alex@example.com")

    response = sign_in_client.verify_code(code, "sam@example.com")

    assert get_error(response) == (400, "invalid_code")


def test_code_works_once(sign_in_client):
    code = sign_in_client.receive_code()
    sign_in_client.verify_code(code)

    response = sign_in_client.verify_code(code)

    assert get_error(response) == (400, "invalid_code")


def test_new_code_invalidates_the_previous_one(sign_in_client, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: next(random_numbers))
    sign_in_client.send_codes(2)

    response = sign_in_client.verify_code("111111")

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(sign_in_client, clock, age_seconds, expected_status):
    code = sign_in_client.receive_code()
    clock.shift(timedelta(seconds=age_seconds))

    response = sign_in_client.verify_code(code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(sign_in_client, failure_count, expected_status):
    code = sign_in_client.receive_code()
    sign_in_client.verify_wrong_codes(failure_count)

    response = sign_in_client.verify_code(code)

    assert response.status_code == expected_status


def test_new_code_resets_the_failed_attempts(sign_in_client):
    sign_in_client.send_code()
    sign_in_client.verify_wrong_codes(5)
    code = sign_in_client.receive_code()

    response = sign_in_client.verify_code(code)

    assert response.status_code == 200


def test_code_is_not_stored_in_plain_text(sign_in_client, database):
    code = sign_in_client.receive_code()

    assert find_tables_containing(database, f"'{code}'") == []


def test_code_hash_depends_on_the_secret_key(sign_in_client, build_sign_in_client):
    code = sign_in_client.receive_code()

    response = build_sign_in_client(secret_key="another secret key " * 2).verify_code(code)

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize("address", ["alex@example.com", "127.0.0.1"])
def test_sending_a_code_stores_no_address(sign_in_client, database, address):
    sign_in_client.send_code("alex@example.com")

    assert find_tables_containing(database, address) == []


def test_mail_server_outage_gives_503(build_sign_in_client):
    sign_in_client = build_sign_in_client(mail_port=find_free_port())

    response = sign_in_client.send_code()

    assert get_error(response) == (503, "service_unavailable")
