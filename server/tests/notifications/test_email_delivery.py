from datetime import timedelta

import pytest

from tests.support.api_client import pluck
from tests.support.concurrency import run_race


def test_unacknowledged_notification_is_emailed(due_notification, run_email_task, mail_catcher):
    run_email_task()

    assert len(mail_catcher.get_messages()) == 1


def test_email_has_no_title_amount_or_reason(due_notification, run_email_task, mail_catcher):
    run_email_task()

    assert mail_catcher.get_messages()[0].text == (
        "Alex would like your answer on a purchase.\n\n"
        "Open Twoyes on your phone to see more.\n\n"
        "You get these emails when the app is closed. You can turn notifications off in Settings.\n"
    )


def test_nothing_is_emailed_before_30_seconds(
    pending_request, run_push_task, clock, run_email_task, mail_catcher
):
    run_push_task()
    clock.shift(timedelta(seconds=29))

    run_email_task()

    assert mail_catcher.get_messages() == []


def test_delayed_push_restarts_the_timeout(
    pending_request, run_push_task, clock, run_email_task, mail_catcher
):
    clock.shift(timedelta(minutes=10))
    run_push_task()

    run_email_task()

    assert mail_catcher.get_messages() == []


def test_later_run_sends_no_second_email(due_notification, clock, run_email_task, mail_catcher):
    run_email_task()
    clock.shift(timedelta(hours=1))

    run_email_task()

    assert len(mail_catcher.get_messages()) == 1


def test_parallel_runs_send_one_email(due_notification, database, run_email_task, mail_catcher):
    run_race(database, run_email_task, run_email_task)

    assert len(mail_catcher.get_messages()) == 1


def test_one_email_includes_a_notification_that_is_not_due_yet(
    due_notification, couple, run_push_task, run_email_task, mail_catcher
):
    couple.create_request()
    run_push_task()

    run_email_task()

    assert [message.subject for message in mail_catcher.get_messages()] == ["2 updates on Twoyes"]


def test_each_recipient_gets_a_separate_email(
    couple, run_push_task, clock, run_email_task, mail_catcher
):
    couple.create_request("approved")
    run_push_task()
    clock.shift(timedelta(seconds=30))

    run_email_task()

    assert {message.to: message.subject for message in mail_catcher.get_messages()} == {
        "sam@example.com": "Alex would like your answer on a purchase",
        "alex@example.com": "Sam answered your request",
    }


@pytest.mark.parametrize("path", ["/notifications/delivered", "/notifications/read"])
def test_acknowledgement_cancels_the_email(
    due_notification, responder, run_email_task, mail_catcher, path
):
    responder.post(path, ids=[due_notification["id"]])

    run_email_task()

    assert mail_catcher.get_messages() == []


def test_partner_cannot_cancel_the_email(due_notification, requester, run_email_task, mail_catcher):
    requester.post("/notifications/delivered", ids=[due_notification["id"]])

    run_email_task()

    assert len(mail_catcher.get_messages()) == 1


def test_nothing_is_emailed_when_notifications_are_off(
    due_notification, responder, run_email_task, mail_catcher
):
    responder.patch("/me", notifications_enabled=False)

    run_email_task()

    assert mail_catcher.get_messages() == []


def test_auto_approval_is_never_emailed(
    couple, responder, run_push_task, clock, run_email_task, mail_catcher
):
    couple.set_approval_limit(5000)
    responder.post("/notifications/read", ids=pluck(responder.list_notifications(), "id"))
    couple.requester.create_request(amount_minor=3000)
    run_push_task()
    clock.shift(timedelta(hours=1))

    run_email_task()

    assert mail_catcher.get_messages(to="sam@example.com") == []
