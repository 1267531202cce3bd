import pytest

from tests.support.api_client import get_error
from tests.support.openapi import OPERATIONS

JSON_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "application/json" in operation.description.get("requestBody", {}).get("content", {})
]


def test_validation_error_names_each_invalid_field(user):
    response = user.post("/couples", display_name="")

    assert response.status_code == 422
    assert response.json == {
        "code": "validation_failed",
        "message": "invalid fields: displayName, currency",
        "fields": {
            "displayName": "String should have at least 1 character",
            "currency": "Field required",
        },
    }


def test_unknown_route_gives_a_json_error(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "Not Found"}


def test_malformed_id_in_the_path_is_not_found(user):
    response = user.get("/requests/42")

    assert get_error(response) == (404, "not_found")


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"GET", "HEAD", "OPTIONS"}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"displayName": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b'{"displayName": "\xff"}', id="invalid-utf-8"),
        pytest.param(b'{"displayName": "\\ud83c"}', id="lone-surrogate"),
        pytest.param(b'{"displayName": NaN}', id="nan"),
        pytest.param(b'{"a": ' + b"[" * 20_000 + b"]" * 20_000 + b"}", id="deep-nesting"),
        pytest.param(b'{"a": ' + b"9" * 20_000 + b"}", id="huge-integer"),
    ],
)
def test_malformed_json_is_refused(user, body):
    response = user.open("PATCH", "/me", data=body, content_type="application/json")

    assert (response.status_code, list(response.json["fields"])) == (422, ["body"])


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_form_body_is_refused(user, operation):
    path = operation.path.format(request_id=user.id)

    response = user.open(operation.method, path, data={"displayName": "Robin"})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("byte_count", "expected_result"), [(65_536, (200, None)), (65_537, (413, "payload_too_large"))]
)
def test_json_body_has_at_most_64_kib(user, byte_count, expected_result):
    body = b"{}".ljust(byte_count)

    response = user.open("PATCH", "/me", data=body, content_type="application/json")

    assert get_error(response) == expected_result


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/auth/code", "email"),
        ("/couples", "currency"),
        ("/requests", "amountMinor"),
        ("/requests", "categoryId"),
        ("/requests", "link"),
        ("/rule-changes", "kind"),
    ],
)
def test_validation_error_does_not_echo_the_input(user, path, field):
    response = user.post(path, **{field: "https://§§§<"})

    assert response.status_code == 422
    assert "§" not in response.text


def test_unexpected_exception_gives_a_json_error_without_details(user, monkeypatch):
    monkeypatch.delattr("twoyes.account.profile.get_profile")

    response = user.get("/me")

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "Internal Server Error"}


def test_responses_are_not_cacheable(user):
    response = user.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
