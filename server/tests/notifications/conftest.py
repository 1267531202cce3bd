from datetime import timedelta

import pytest

from tests.support.api_client import pluck
from twoyes.notifications import tasks
from twoyes.notifications.push import PushDeliveryError


class FakePushSender:
    def __init__(self):
        self.is_failing = False
        self.tokens = []
        self.messages = []

    def send(self, target, message):
        if self.is_failing:
            raise PushDeliveryError
        self.tokens.append(target.token)
        self.messages.append(message.model_dump(mode="json"))


@pytest.fixture
def couple(clock, couple):
    """The usual couple, at a stopped time and without the notification about their pairing."""
    unread_ids = pluck(couple.requester.list_notifications(), "id")
    couple.requester.post("/notifications/read", ids=unread_ids)
    return couple


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def run_push_task(build_app, push_sender):
    app = build_app(push_sender=push_sender)

    def run():
        with app.app_context():
            tasks.push_pending_notifications.run()

    return run


@pytest.fixture
def run_email_task(app):
    """A function that runs the task, optionally in an application with other mail settings."""

    def run(app=app):
        with app.app_context():
            tasks.email_due_notifications.run()

    return run


@pytest.fixture
def due_notification(couple, responder, run_push_task, clock):
    """The responder's notification of a new request, unacknowledged 30 seconds after its push."""
    couple.create_request(title="Armchair", amount_minor=20000, reason="My back hurts")
    run_push_task()
    clock.shift(timedelta(seconds=30))
    return responder.list_notifications()[0]
