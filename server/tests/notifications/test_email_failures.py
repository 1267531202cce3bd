import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.environment import LOOPBACK_HOST
from dev.resources import find_free_port
from tests.support.smtp_servers import run_hung_smtp_server, run_refusing_smtp_server


def test_stopped_smtp_is_reported_as_a_delivery_failure(
    due_notification, responder, build_app, run_email_task
):
    run_email_task(build_app(mail_port=find_free_port()))

    assert responder.get_me()["notificationDeliveryFailed"] is True


def test_successful_email_clears_the_delivery_failure(
    due_notification, responder, build_app, clock, run_email_task
):
    run_email_task(build_app(mail_port=find_free_port()))
    clock.shift(timedelta(seconds=30))

    run_email_task()

    assert responder.get_me()["notificationDeliveryFailed"] is False


def test_email_is_sent_after_stopped_smtp_recovers(
    due_notification, build_app, clock, run_email_task, mail_catcher
):
    run_email_task(build_app(mail_port=find_free_port()))
    clock.shift(timedelta(seconds=30))

    run_email_task()

    assert len(mail_catcher.get_messages()) == 1


def test_email_is_sent_after_hung_smtp_recovers(
    due_notification, build_app, clock, run_email_task, mail_catcher
):
    with run_hung_smtp_server() as port, patch("twoyes.mail.SMTP_TIMEOUT_SECONDS", 0.1):
        run_email_task(build_app(mail_port=port))
    clock.shift(timedelta(seconds=30))

    run_email_task()

    assert len(mail_catcher.get_messages()) == 1


def test_permanently_rejected_email_is_not_retried(
    due_notification, build_app, clock, run_email_task, mail_catcher
):
    with run_refusing_smtp_server("550 No such mailbox") as port:
        run_email_task(build_app(mail_port=port))
    clock.shift(timedelta(hours=1))

    run_email_task()

    assert mail_catcher.get_messages() == []


def test_email_is_sent_after_the_lease_of_a_crashed_worker_expires(
    due_notification, clock, run_email_task, mail_catcher
):
    crash = patch("twoyes.notifications.email_delivery.send_email", side_effect=SystemExit)
    with crash, pytest.raises(SystemExit):
        run_email_task()
    clock.shift(timedelta(minutes=3))

    run_email_task()

    assert len(mail_catcher.get_messages()) == 1


def test_hung_smtp_holds_no_lock_that_a_write_needs(
    due_notification, responder, build_app, run_email_task
):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, ThreadPoolExecutor() as executor:
        email_task = executor.submit(run_email_task, build_app(mail_port=listener.getsockname()[1]))
        smtp_connection, _ = listener.accept()

        with smtp_connection:
            response = responder.leave_couple()

            assert (response.status_code, email_task.running()) == (204, True)
