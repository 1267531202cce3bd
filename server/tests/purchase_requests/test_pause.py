from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.api_client import pluck
from twoyes.purchase_requests.models import PurchaseRequest
from twoyes.purchase_requests.tasks import resume_expired_pauses

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def paused_request(couple):
    """A pending request that the requester paused for one hour."""
    return couple.create_request("paused")


def count_pause_reminders(user):
    return pluck(user.list_notifications(), "type").count("pause_ended")


@pytest.mark.parametrize(
    ("duration_hours", "expected_time"),
    [(1, "2040-03-01T13:00:00Z"), (24, "2040-03-02T12:00:00Z"), (72, "2040-03-04T12:00:00Z")],
)
def test_pause_lasts_for_its_duration(responder, pending_request, duration_hours, expected_time):
    response = responder.transition_request(pending_request, "pause", duration_hours=duration_hours)

    assert response.json["pauseUntil"] == expected_time


@pytest.mark.parametrize("duration_hours", [None, 0, 2, "1", True])
def test_any_other_duration_is_refused(responder, pending_request, duration_hours):
    response = responder.transition_request(pending_request, "pause", duration_hours=duration_hours)

    assert list(response.json["fields"]) == ["durationHours"]


@pytest.mark.parametrize("status", ["pending", "compromise_proposed"])
def test_pause_stores_the_previous_status(couple, status):
    request = couple.create_request(status)

    response = couple.apply_action(request, "responder", "pause")

    assert response.json["pausedFromStatus"] == status


def test_pause_event_has_the_duration_and_the_note(responder, pending_request):
    response = responder.transition_request(
        pending_request, "pause", duration_hours=24, note="Until tomorrow"
    )

    event = response.json["events"][-1]
    assert (event["durationHours"], event["note"]) == (24, "Until tomorrow")


def test_ending_early_clears_the_pause(responder, paused_request):
    request = responder.transition_request(paused_request, "resume").json

    assert (request["pauseUntil"], request["pausedFromStatus"]) == (None, None)


def test_ending_early_reminds_both_partners(requester, responder, paused_request):
    responder.transition_request(paused_request, "resume")

    assert (count_pause_reminders(requester), count_pause_reminders(responder)) == (1, 1)


def test_timeline_keeps_every_pause(couple, paused_request):
    resumed_request = couple.apply_action(paused_request, "requester", "resume").json

    response = couple.apply_action(resumed_request, "responder", "pause")

    assert pluck(response.json["events"], "type") == ["created", "paused", "resumed", "paused"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, "paused"), (60, "pending")])
class TestExpiry:
    def test_by_a_detail_read(
        self, clock, responder, paused_request, elapsed_minutes, expected_status
    ):
        clock.shift(timedelta(minutes=elapsed_minutes))

        request = responder.get_request(paused_request)

        assert request["status"] == expected_status

    def test_by_a_list_read(
        self, clock, responder, paused_request, elapsed_minutes, expected_status
    ):
        clock.shift(timedelta(minutes=elapsed_minutes))

        requests = responder.list_requests()

        assert pluck(requests, "status") == [expected_status]

    def test_by_the_task(
        self, clock, run_task, database, paused_request, elapsed_minutes, expected_status
    ):
        clock.shift(timedelta(minutes=elapsed_minutes))

        run_task(resume_expired_pauses)

        assert database.scalar(select(PurchaseRequest.status)) == expected_status


def test_task_resumes_the_pauses_of_every_couple(clock, couple, other_couple, run_task, database):
    couple.create_request("paused")
    other_couple.create_request("paused")
    clock.shift(timedelta(hours=1))

    run_task(resume_expired_pauses)

    assert database.scalars(select(PurchaseRequest.status)).all() == ["pending", "pending"]


def test_expiry_keeps_the_couples_longer_pause(clock, requester, paused_request, pending_request):
    requester.transition_request(pending_request, "pause", duration_hours=24)
    clock.shift(timedelta(hours=1))

    requests = requester.list_requests()

    assert sorted(pluck(requests, "status")) == ["paused", "pending"]


def test_task_then_read_log_one_system_event(clock, requester, paused_request, run_task):
    clock.shift(timedelta(hours=1))
    run_task(resume_expired_pauses)

    events = requester.get_request(paused_request)["events"]

    assert pluck(events, "type") == ["created", "paused", "resumed"]
    assert events[-1]["actorId"] == "system"


def test_read_then_task_remind_each_partner_once(
    clock, requester, responder, paused_request, run_task
):
    clock.shift(timedelta(hours=1))
    requester.get_request(paused_request)

    run_task(resume_expired_pauses)

    assert (count_pause_reminders(requester), count_pause_reminders(responder)) == (1, 1)


def test_comment_resumes_an_expired_pause(clock, responder, paused_request):
    clock.shift(timedelta(hours=1))

    response = responder.add_comment(paused_request)

    assert pluck(response.json["events"], "type") == ["created", "paused", "resumed", "commented"]
