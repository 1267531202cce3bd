"""Schemathesis sends valid and invalid input, generated from openapi.json, to every route."""

from collections import defaultdict
from datetime import timedelta

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from dev.backdating import backdate_request
from tests.support.openapi import DOCUMENT
from tests.support.photos import upload_photo

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        # test_isolation.py covers requests without a valid token.
        "generation": {"mode": "all", "max-examples": 25, "with-security-parameters": False},
        "phases": {"coverage": {"unexpected-methods": []}},
    }
)

schema = schemathesis.openapi.from_dict(DOCUMENT, config=CONFIG)


def replace_values(generated, values_by_name):
    """Return `generated` with the value of each key in `values_by_name` replaced, at any depth."""
    if not isinstance(generated, dict):
        return generated
    return {
        name: values_by_name.get(name, replace_values(value, values_by_name))
        for name, value in generated.items()
    }


@pytest.fixture
def existing_values(app, couple, requester, pending_request, invite_code):
    """Values that identify stored resources. Generated ones would almost always give a 404."""
    upload_photo(requester, pending_request)
    couple.change_rule("agreement_add", text="Gifts are a surprise")
    rule_change = requester.propose_rule_change("limit", approval_limit_minor=5000).json
    with app.app_context():
        backdate_request(pending_request["id"], timedelta(hours=1))
    return {
        "couple_id": couple.id,
        "request_id": pending_request["id"],
        "rule_change_id": rule_change["id"],
        "agreementId": requester.get_rules()["agreements"][0]["id"],
        "categoryId": pending_request["categoryId"],
        "code": invite_code,
        "coupleId": couple.id,
        "currency": "EUR",
        "sourceRequestId": couple.create_request("approved")["id"],
        "version": pending_request["version"],
    }


@pytest.fixture
def callers_by_path(requester, responder, creator, user):
    """The user who is allowed to call each route."""
    return defaultdict(lambda: requester) | {
        "/couples": user,
        "/couples/invite": creator,
        "/couples/join": user,
        "/requests/{request_id}/transition": responder,
        "/rule-changes/{rule_change_id}/confirm": responder,
        "/rule-changes/{rule_change_id}/decline": responder,
    }


@schema.parametrize()
@settings(database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_openapi_file(case, app, existing_values, callers_by_path):
    case.path_parameters = replace_values(case.path_parameters, existing_values)
    case.query = replace_values(case.query, existing_values)
    case.body = replace_values(case.body, existing_values)
    headers = {"Authorization": f"Bearer {callers_by_path[case.path].token}"}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
