"""Input that a schema cannot express. The routes and fields come from openapi.json."""

from io import BytesIO

import pytest

from tests.support.api_client import CHUNKED_OPTIONS, get_error
from tests.support.openapi import OPERATIONS, is_string
from twoyes.extensions import db

JSON_OPERATIONS = [operation for operation in OPERATIONS if operation.json_schema]
# `code` is left out, because it ignores every character but letters and digits. The fields of a
# rule change depend on its kind, so the tests of rule changes cover them.
STRING_FIELDS = [
    (operation, field.split(".")[-1])
    for operation in JSON_OPERATIONS
    for field in operation.list_body_fields(is_string)
    if operation.path != "/rule-changes" and not field.endswith(".code")
]
QUERY_PARAMETERS = [
    (operation, name) for operation in OPERATIONS for name in operation.list_parameters("query")
]


def call_operation(user, operation, **options):
    """Send a request with an unknown id in its path, which is checked after the other input."""
    path = operation.path.format(request_id=user.id, couple_id=user.id)
    return user.open(operation.method, path, **{"content_type": "application/json"} | options)


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
class TestJsonBody:
    @pytest.mark.parametrize(
        "body",
        [
            pytest.param(b"", id="empty"),
            pytest.param(b'{"a": ', id="truncated"),
            pytest.param(b"[]", id="array"),
            pytest.param(b"null", id="null"),
            pytest.param(b'{"a": "\xff"}', id="invalid-utf-8"),
            pytest.param(b'{"a": "\0"}', id="unescaped-nul"),
            pytest.param(b'{"a": "\\ud83c"}', id="lone-surrogate"),
            pytest.param(b'{"a": NaN}', id="nan"),
            pytest.param(b'{"a": ' + b"[" * 20_000 + b"]" * 20_000 + b"}", id="deep-nesting"),
            pytest.param(b'{"a": ' + b"9" * 20_000 + b"}", id="huge-integer"),
        ],
    )
    def test_malformed_json_is_refused(self, user, operation, body):
        response = call_operation(user, operation, data=body)

        assert (response.status_code, list(response.json["fields"])) == (422, ["body"])

    def test_form_is_refused(self, user, operation):
        response = call_operation(user, operation, data={"displayName": "Robin"}, content_type=None)

        assert get_error(response) == (422, "validation_failed")

    @pytest.mark.parametrize("options", [{}, CHUNKED_OPTIONS], ids=["content-length", "chunked"])
    def test_more_than_64_kib_is_refused(self, user, operation, options):
        response = call_operation(user, operation, data=b"{}".ljust(65_537), **options)

        assert get_error(response) == (413, "payload_too_large")


def test_json_body_of_64_kib_is_accepted(user):
    response = user.open("PATCH", "/me", data=b"{}".ljust(65_536), content_type="application/json")

    assert response.status_code == 200


def test_receiving_a_json_body_holds_no_database_connection(user):
    connection_counts = set()

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    user.open("PATCH", "/me", input_stream=ObservedBody(b"{}"), content_type="application/json")

    assert connection_counts == {0}


@pytest.mark.parametrize(("operation", "field"), STRING_FIELDS, ids=str)
def test_nul_in_a_body_field_is_refused_by_its_name(user, operation, field):
    response = call_operation(user, operation, json={field: "a\0b"})

    assert field in response.json["fields"]


def test_nul_as_a_sign_in_code_is_a_wrong_code(client):
    client.post("/auth/code", json={"email": "alex@example.com"})

    response = client.post("/auth/verify", json={"email": "alex@example.com", "code": "\0"})

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize(("operation", "name"), QUERY_PARAMETERS, ids=str)
class TestQueryParameter:
    def test_nul_is_refused_by_its_name(self, user, operation, name):
        response = call_operation(user, operation, query_string={name: "a\0b"})

        assert list(response.json["fields"]) == [name]

    @pytest.mark.parametrize("value", ["%ED%A0%BC", "%FF"], ids=["lone-surrogate", "invalid-utf-8"])
    def test_invalid_encoding_causes_no_server_error(self, requester, operation, name, value):
        response = call_operation(requester, operation, query_string=f"{name}={value}")

        assert response.status_code < 500
