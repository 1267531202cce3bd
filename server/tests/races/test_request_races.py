from datetime import timedelta
from functools import partial

import pytest

from tests.support.api_client import get_error, pluck
from tests.support.concurrency import run_race
from twoyes.purchase_requests.tasks import resume_expired_pauses

IDEMPOTENCY_KEY = "7b0c6f0e-3c1d-4f55-9a53-0d3f4c1b2a10"


@pytest.mark.parametrize(
    ("status", "first_step", "second_step"),
    [
        ("pending", ("responder", "approve"), ("requester", "withdraw")),
        ("pending", ("requester", "withdraw"), ("responder", "approve")),
        ("pending", ("requester", "pause"), ("responder", "pause")),
        ("pending", ("requester", "pause"), ("responder", "decline")),
        ("compromise_proposed", ("requester", "accept_compromise"), ("responder", "pause")),
        ("paused", ("responder", "resume"), ("requester", "resume")),
    ],
    ids=str,
)
def test_simultaneous_actions_have_one_winner(database, couple, status, first_step, second_step):
    request = couple.create_request(status)

    winner, loser = run_race(
        database,
        lambda: couple.apply_action(request, *first_step),
        lambda: couple.apply_action(request, *second_step),
    )

    assert (winner.status_code, get_error(loser)) == (200, (409, "version_conflict"))


def test_simultaneous_comments_are_both_stored(database, requester, responder, pending_request):
    _, response = run_race(
        database,
        lambda: requester.add_comment(pending_request, "It is on sale"),
        lambda: responder.add_comment(pending_request, "Does it fit?"),
    )

    assert pluck(response.json["events"], "note") == [None, "It is on sale", "Does it fit?"]


def test_only_one_of_two_reminders_is_sent(clock, database, requester, pending_request):
    clock.shift(timedelta(hours=1))
    send_reminder = partial(requester.send_reminder, pending_request)

    winner, loser = run_race(database, send_reminder, send_reminder)

    assert (winner.status_code, get_error(loser)) == (201, (409, "reminder_not_available"))


def test_create_and_its_simultaneous_retry_return_one_request(database, requester):
    create_request = partial(requester.create_request, id=IDEMPOTENCY_KEY)

    original, retry = run_race(database, create_request, create_request)

    assert (retry.status_code, retry.json) == (200, original.json)


@pytest.mark.parametrize(
    ("route", "fields"),
    [("transition", {"version": 1, "action": "approve"}), ("comments", {"note": "Why?"})],
)
def test_write_and_its_simultaneous_retry_return_one_event(
    database, responder, pending_request, route, fields
):
    path = f"/requests/{pending_request['id']}/{route}"
    send_write = partial(responder.post, path, event_id=IDEMPOTENCY_KEY, **fields)

    original, retry = run_race(database, send_write, send_write)

    assert (retry.status_code, retry.json) == (200, original.json)


class TestPauseExpiry:
    @pytest.fixture(params=[("task", "read"), ("read", "task"), ("read", "read")], ids=str)
    def resumed_request(self, request, clock, database, couple, run_task):
        """A request whose expired pause two calls found at the same time."""
        paused_request = couple.create_request("paused")
        clock.shift(timedelta(hours=1))
        calls_by_name = {
            "task": lambda: run_task(resume_expired_pauses),
            "read": lambda: couple.responder.list_requests(),
        }
        run_race(database, *(calls_by_name[name] for name in request.param))
        return couple.requester.get_request(paused_request)

    def test_one_event_is_logged(self, resumed_request):
        assert pluck(resumed_request["events"], "type") == ["created", "paused", "resumed"]

    @pytest.mark.parametrize("role", ["requester", "responder"])
    def test_each_partner_is_reminded_once(self, resumed_request, couple, role):
        notifications = couple.get_member(role).list_notifications()

        assert pluck(notifications, "type").count("pause_ended") == 1
