import pytest

from twoyes.notifications.email_text import SENTENCES_BY_TYPE, build_email_body, build_email_subject
from twoyes.notifications.models import Notification, NotificationType


def test_every_type_but_auto_approval_has_a_sentence():
    assert set(NotificationType) - set(SENTENCES_BY_TYPE) == {"request_auto_approved"}


@pytest.mark.parametrize(
    ("acceptance_type", "refusal_type"),
    [
        ("request_approved", "request_declined"),
        ("request_approved_with_conditions", "request_declined"),
        ("compromise_accepted", "compromise_rejected"),
        ("rule_change_confirmed", "rule_change_declined"),
    ],
)
def test_sentence_does_not_reveal_the_answer(acceptance_type, refusal_type):
    assert SENTENCES_BY_TYPE[acceptance_type] == SENTENCES_BY_TYPE[refusal_type]


def test_line_break_in_a_name_stays_out_of_the_subject():
    notification = Notification(type=NotificationType.REQUEST_APPROVED, actor_name="Sam\r\nLee")

    assert build_email_subject([notification]) == "Sam Lee answered your request"


def test_deleted_actor_is_called_your_partner():
    notification = Notification(type=NotificationType.COUPLE_DISSOLVED, actor_name=None)

    assert build_email_subject([notification]) == "Your partner left your couple on Twoyes"


def test_repeated_sentence_is_listed_once_with_its_count():
    notification = Notification(type=NotificationType.REQUEST_APPROVED, actor_name="Sam")

    body = build_email_body([notification] * 3)

    assert body.startswith("Sam answered your request (3 times).\n\n")
