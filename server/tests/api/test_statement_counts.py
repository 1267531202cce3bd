"""No route runs more SQL statements for a couple that has more rows."""

from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from sqlalchemy import event

from benchmarks.calls.call import Call
from benchmarks.calls.operations import CALL_BUILDERS_BY_OPERATION
from benchmarks.data.couples import add_active_couple, add_couple, add_session, add_user
from benchmarks.data.purchase_requests import add_notification, add_request
from benchmarks.data.row_buffer import RowBuffer
from benchmarks.data.rules import add_agreement, add_rule_change
from tests.support.openapi import OPERATIONS
from twoyes.couples.models import BuiltinCategoryKey, CoupleStatus
from twoyes.extensions import db
from twoyes.purchase_requests.models import RequestStatus

ROW_COUNTS = [1, 60]

STATEMENT_COUNTS_BY_OPERATION = {
    "sendSignInCode": 7,
    "verifySignInCode": 6,
    "revokeSession": 2,
    "setPushToken": 2,
    "getMe": 2,
    "updateMe": 10,
    "deleteAccount": 25,
    "leaveCouple": 16,
    "createCouple": 9,
    "joinCouple": 15,
    "renewInvite": 8,
    "listCurrencies": 1,
    "exportHistory": 3,
    "listRequests": 2,
    "createRequest": 6,
    "getRequest": 2,
    "transitionRequest": 6,
    "addComment": 6,
    "sendReminder": 6,
    "setPhoto": 10,
    "getPhoto": 2,
    "getRules": 5,
    "proposeRuleChange": 6,
    "getRuleChange": 2,
    "confirmRuleChange": 7,
    "declineRuleChange": 5,
    "withdrawRuleChange": 4,
    "listNotifications": 2,
    "markNotificationsDelivered": 2,
    "markNotificationsRead": 2,
    "getHealth": 1,
}


def add_couple_with_rows(rows, row_count):
    """Add a couple that has at least `row_count` rows of each kind that a route can load."""
    couple = add_active_couple(rows)
    for _ in range(row_count):
        for status, category in zip(RequestStatus, BuiltinCategoryKey, strict=False):
            add_request(rows, couple, status, category=category)
        add_notification(rows, couple)
        add_agreement(rows, couple)
        add_rule_change(rows, couple)
        add_session(rows, couple.requester.id)
        add_couple(rows, CoupleStatus.DISSOLVED, couple.requester, add_user(rows))
    return couple


def add_expired_pauses(rows, couple, row_count):
    for _ in range(row_count):
        request = add_request(rows, couple, RequestStatus.PAUSED)
        request["pause_until"] = datetime(2020, 1, 1, tzinfo=UTC)


@pytest.fixture
def rows():
    return RowBuffer(seed=1)


@pytest.fixture
def count_statements(app, client, rows):
    """A function that writes `rows`, sends a call that must succeed, and counts its statements."""

    def send_call(call):
        with app.app_context():
            rows.write_rows()
            db.session.commit()
            engine, headers = db.engine, call.build_headers()

        record_statement = Mock()
        event.listen(engine, "before_cursor_execute", record_statement)
        response = client.open(
            call.path, method=call.method, headers=headers, data=call.encode_body(), buffered=True
        )
        event.remove(engine, "before_cursor_execute", record_statement)
        assert response.status_code in (200, 201, 204), response.text
        return record_statement.call_count

    return send_call


def test_every_operation_has_an_expected_count():
    operation_ids = {operation.description["operationId"] for operation in OPERATIONS}

    assert operation_ids == set(STATEMENT_COUNTS_BY_OPERATION)


@pytest.mark.parametrize("row_count", ROW_COUNTS)
@pytest.mark.parametrize(("operation_id", "expected_count"), STATEMENT_COUNTS_BY_OPERATION.items())
def test_operation_runs_a_fixed_number_of_statements(
    app, rows, count_statements, operation_id, expected_count, row_count
):
    couple = add_couple_with_rows(rows, row_count)
    with app.app_context():
        call = CALL_BUILDERS_BY_OPERATION[operation_id](rows, couple)

    statement_count = count_statements(call)

    assert statement_count == expected_count


@pytest.mark.parametrize("row_count", ROW_COUNTS)
def test_timeline_of_any_length_takes_a_fixed_number_of_statements(
    rows, count_statements, row_count
):
    couple = add_active_couple(rows)
    request = add_request(rows, couple, comment_count=row_count)

    statement_count = count_statements(Call("GET", f"/requests/{request['id']}", couple.requester))

    assert statement_count == 2


@pytest.mark.parametrize("row_count", ROW_COUNTS)
def test_list_resumes_expired_pauses_in_a_fixed_number_of_statements(
    rows, count_statements, row_count
):
    couple = add_active_couple(rows)
    add_expired_pauses(rows, couple, row_count)

    statement_count = count_statements(Call("GET", "/requests", couple.requester))

    assert statement_count == 10
