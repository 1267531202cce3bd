"""No route serves a non-member. The cases come from openapi.json, so they cover new routes too."""

import pytest
from sqlalchemy import select

from tests.support.api_client import get_error, pluck
from tests.support.openapi import OPERATIONS, is_uuid
from tests.support.photos import create_image, upload_photo
from twoyes.notifications.models import Notification

# Without a valid body, a route would answer 422 before it looks at the id in its path.
VALID_BODIES = {
    "POST /requests/{request_id}/transition": {"json": {"version": 1, "action": "approve"}},
    "POST /requests/{request_id}/comments": {"json": {"note": "Why?"}},
    "PUT /requests/{request_id}/photo": {"data": create_image(), "content_type": "image/jpeg"},
}


@pytest.fixture
def foreign_ids(other_couple):
    """The ids of one resource of each kind that belongs to another couple."""
    owner = other_couple.requester
    request = other_couple.create_request()
    upload_photo(owner, request)
    other_couple.change_rule("agreement_add", text="Gifts are a surprise")
    return {
        "couple_id": other_couple.id,
        "request_id": request["id"],
        "event_id": request["events"][0]["id"],
        "category_id": request["categoryId"],
        "source_request_id": other_couple.create_request("approved")["id"],
        "agreement_id": owner.get_rules()["agreements"][0]["id"],
        "rule_change_id": owner.propose_rule_change("limit", approval_limit_minor=1).json["id"],
    }


def test_only_sign_in_and_health_are_public():
    public_routes = {str(operation) for operation in OPERATIONS if not operation.requires_token}

    assert public_routes == {"POST /auth/code", "POST /auth/verify", "GET /health"}


@pytest.mark.parametrize(
    "operation", [operation for operation in OPERATIONS if operation.requires_token], ids=str
)
def test_route_without_a_token_is_unauthorized(client, foreign_ids, operation):
    response = client.open(operation.path.format(**foreign_ids), method=operation.method)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.list_parameters("path")],
    ids=str,
)
def test_foreign_id_in_the_path_is_not_found(requester, foreign_ids, operation):
    path = operation.path.format(**foreign_ids)

    response = requester.open(operation.method, path, **VALID_BODIES.get(str(operation), {}))

    assert get_error(response) == (404, "not_found")


def test_every_id_in_a_query_has_a_test_in_this_module():
    parameters = {
        f"{operation} {name}"
        for operation in OPERATIONS
        for name in operation.list_parameters("query", is_uuid)
    }

    assert parameters == {
        "GET /requests coupleId",
        "GET /requests categoryId",
        "GET /rules coupleId",
    }


@pytest.mark.parametrize("path", ["/requests", "/rules"])
def test_foreign_couple_id_in_the_query_is_not_found(requester, foreign_ids, path):
    response = requester.get(path, couple_id=foreign_ids["couple_id"])

    assert get_error(response) == (404, "not_found")


def test_foreign_category_id_in_the_query_matches_nothing(requester, foreign_ids):
    assert requester.list_requests(category_id=foreign_ids["category_id"]) == []


def test_every_id_in_a_body_has_a_test_in_this_module():
    fields = {field for operation in OPERATIONS for field in operation.list_body_fields(is_uuid)}

    assert fields == {
        "CreateRequestBody.categoryId",
        "CreateRequestBody.id",
        "TransitionBody.eventId",
        "CommentBody.eventId",
        "AlwaysAskPayload.categoryId",
        "CategoryArchivePayload.categoryId",
        "AgreementAddPayload.sourceRequestId",
        "AgreementRemovePayload.agreementId",
        "NotificationIdsBody.ids",
    }


def test_foreign_category_id_in_a_new_request_is_not_found(requester, foreign_ids):
    response = requester.create_request(category_id=foreign_ids["category_id"])

    assert get_error(response) == (404, "not_found")


def test_foreign_request_id_is_refused_as_an_idempotency_key(requester, foreign_ids):
    response = requester.create_request(id=foreign_ids["request_id"])

    assert get_error(response) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("route", "fields"),
    [("transition", {"version": 1, "action": "approve"}), ("comments", {"note": "Why?"})],
)
def test_foreign_event_id_is_an_unused_idempotency_key(
    responder, pending_request, foreign_ids, route, fields
):
    path = f"/requests/{pending_request['id']}/{route}"

    response = responder.post(path, event_id=foreign_ids["event_id"], **fields)

    assert pluck(response.json["events"], "requestId") == [pending_request["id"]] * 2


@pytest.mark.parametrize(
    ("kind", "id_field", "other_fields"),
    [
        ("always_ask", "category_id", {"always_ask": True}),
        ("category_archive", "category_id", {}),
        ("agreement_add", "source_request_id", {"text": "After payday"}),
        ("agreement_remove", "agreement_id", {}),
    ],
)
def test_foreign_id_in_a_rule_change_is_not_found(
    requester, foreign_ids, kind, id_field, other_fields
):
    payload = {id_field: foreign_ids[id_field], **other_fields}

    response = requester.propose_rule_change(kind, **payload)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "operation",
    [
        operation
        for operation in OPERATIONS
        if "NotificationIdsBody.ids" in operation.list_body_fields(is_uuid)
    ],
    ids=str,
)
def test_foreign_notification_id_changes_nothing(user, other_couple, database, operation):
    [original_row] = database.execute(select(Notification)).all()

    user.post(operation.path, ids=[original_row.id])

    assert database.execute(select(Notification)).all() == [original_row]
