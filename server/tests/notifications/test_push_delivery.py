from unittest.mock import ANY

import pytest

from dev.environment import LOOPBACK_HOST
from dev.resources import find_free_port
from tests.support.api_client import pluck
from tests.support.concurrency import run_race
from twoyes.notifications.push_delivery import push_pending_notifications


@pytest.fixture(autouse=True)
def push_token(responder):
    responder.put("/me/push-token", token="phone")


def test_message_has_no_title_amount_or_note(pending_request, push_sender, run_push_task):
    run_push_task()

    assert push_sender.messages == [
        {
            "id": ANY,
            "type": "request_created",
            "requestId": pending_request["id"],
            "ruleChangeId": None,
            "actorName": "Alex",
        }
    ]


def test_every_registered_device_gets_the_push(
    pending_request, sign_in, push_sender, run_push_task
):
    sign_in("sam@example.com").put("/me/push-token", token="tablet")

    run_push_task()

    assert sorted(push_sender.tokens) == ["phone", "tablet"]


def test_device_without_a_token_is_skipped(pending_request, sign_in, push_sender, run_push_task):
    sign_in("sam@example.com")

    run_push_task()

    assert push_sender.tokens == ["phone"]


def test_signed_out_device_gets_no_push(pending_request, responder, push_sender, run_push_task):
    responder.delete("/auth/session")

    run_push_task()

    assert push_sender.tokens == []


def test_nothing_is_pushed_when_notifications_are_off(
    pending_request, responder, push_sender, run_push_task
):
    responder.patch("/me", notifications_enabled=False)

    run_push_task()

    assert push_sender.tokens == []


def test_auto_approval_is_pushed(couple, push_sender, run_push_task):
    couple.create_request("auto_approved")

    run_push_task()

    assert "request_auto_approved" in pluck(push_sender.messages, "type")


def test_parallel_runs_push_once(pending_request, database, push_sender, run_push_task):
    run_race(database, run_push_task, run_push_task)

    assert push_sender.tokens == ["phone"]


def test_backlog_larger_than_a_batch_is_pushed_in_order(
    pending_request, requester, clock, monkeypatch, push_sender, run_push_task
):
    monkeypatch.setattr("twoyes.notifications.push_delivery.BATCH_SIZE", 1)
    clock.shift(1)
    requester.transition_request(pending_request, "withdraw")

    run_push_task()

    assert pluck(push_sender.messages, "type") == ["request_created", "request_withdrawn"]


def test_unreachable_redis_is_reported_as_a_delivery_failure(pending_request, responder, build_app):
    app = build_app(redis_url=f"redis://{LOOPBACK_HOST}:{find_free_port()}")

    with app.app_context():
        push_pending_notifications()

    assert responder.get_me()["notificationDeliveryFailed"] is True


def test_successful_push_clears_the_delivery_failure(couple, responder, push_sender, run_push_task):
    push_sender.is_failing = True
    couple.create_request()
    run_push_task()
    push_sender.is_failing = False
    couple.create_request()

    run_push_task()

    assert responder.get_me()["notificationDeliveryFailed"] is False
