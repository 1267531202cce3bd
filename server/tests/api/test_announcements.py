"""Each write announces the resource that it changed to both partners' sockets."""

from datetime import timedelta
from unittest.mock import Mock, call

import pytest

from twoyes.live_updates.message_queue import get_user_room
from twoyes.purchase_requests.tasks import resume_expired_pauses


@pytest.fixture
def mock_emit(app, monkeypatch):
    """A function that replaces the publisher's `emit` from then on, and returns the mock."""

    def replace():
        emit = Mock()
        monkeypatch.setattr(app.extensions["socket_publisher"], "emit", emit)
        return emit

    return replace


def build_announcement(couple, resource_type, resource_id):
    rooms = [get_user_room(couple.requester.id), get_user_room(couple.responder.id)]
    return call("resource_changed", {"type": resource_type, "id": resource_id}, to=rooms)


@pytest.mark.parametrize(
    ("route", "fields"),
    [
        ("transition", {"version": 1, "action": "withdraw"}),
        ("comments", {"note": "It is on sale"}),
        ("reminder", {}),
    ],
)
def test_write_to_a_request_is_announced(clock, couple, pending_request, mock_emit, route, fields):
    clock.shift(timedelta(hours=1))
    emit = mock_emit()

    couple.requester.post(f"/requests/{pending_request['id']}/{route}", **fields)

    assert emit.mock_calls == [build_announcement(couple, "request", pending_request["id"])]


def test_pause_expiry_is_announced(clock, couple, run_task, mock_emit):
    request = couple.create_request("paused")
    clock.shift(timedelta(hours=1))
    emit = mock_emit()

    run_task(resume_expired_pauses)

    assert emit.mock_calls == [build_announcement(couple, "request", request["id"])]


@pytest.mark.parametrize(
    ("role", "decision"),
    [("responder", "confirm"), ("responder", "decline"), ("requester", "withdraw")],
)
def test_decision_on_a_rule_change_is_announced(couple, requester, mock_emit, role, decision):
    rule_change = requester.propose_rule_change("limit", approval_limit_minor=5000).json
    emit = mock_emit()

    couple.get_member(role).decide_rule_change(rule_change, decision)

    assert emit.mock_calls == [build_announcement(couple, "rule_change", rule_change["id"])]


def test_superseded_rule_change_is_announced(couple, requester, mock_emit):
    rule_change = requester.propose_rule_change("limit", approval_limit_minor=5000).json
    emit = mock_emit()

    requester.propose_rule_change("limit", approval_limit_minor=8000)

    assert build_announcement(couple, "rule_change", rule_change["id"]) in emit.mock_calls


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"displayName": "Lex"}),
        ("POST", "/couples/leave", None),
        ("DELETE", "/me", None),
    ],
)
def test_change_of_the_couple_is_announced(couple, requester, mock_emit, method, path, body):
    emit = mock_emit()

    requester.open(method, path, json=body)

    assert emit.mock_calls == [build_announcement(couple, "couple", couple.id)]


def test_retried_write_is_not_announced_again(requester, pending_request, mock_emit):
    emit = mock_emit()

    requester.create_request(id=pending_request["id"])

    assert emit.mock_calls == []
