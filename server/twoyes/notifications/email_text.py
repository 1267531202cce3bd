"""The wording of notification emails. It never reveals a title, amount, note or answer."""

from collections import Counter
from collections.abc import Sequence

from twoyes.notifications.models import Notification, NotificationType

SENTENCES_BY_TYPE = {
    NotificationType.PARTNER_JOINED: "{name} joined you on Twoyes",
    NotificationType.COUPLE_DISSOLVED: "{name} left your couple on Twoyes",
    NotificationType.REQUEST_CREATED: "{name} would like your answer on a purchase",
    NotificationType.REQUEST_APPROVED: "{name} answered your request",
    NotificationType.REQUEST_APPROVED_WITH_CONDITIONS: "{name} answered your request",
    NotificationType.REQUEST_DECLINED: "{name} answered your request",
    NotificationType.COMPROMISE_PROPOSED: "{name} suggested a compromise",
    NotificationType.COMPROMISE_ACCEPTED: "{name} answered your compromise",
    NotificationType.COMPROMISE_REJECTED: "{name} answered your compromise",
    NotificationType.REQUEST_PAUSED: "{name} paused a request",
    NotificationType.PAUSE_ENDED: "A pause has ended",
    NotificationType.REQUEST_WITHDRAWN: "{name} withdrew a request",
    NotificationType.REQUEST_BOUGHT: "{name} marked a purchase as bought",
    NotificationType.REQUEST_COMMENTED: "{name} added a note to a request",
    NotificationType.REQUEST_REMINDED: "{name} sent you a gentle reminder",
    NotificationType.RULE_CHANGE_PROPOSED: "{name} proposed a change to your shared rules",
    NotificationType.RULE_CHANGE_CONFIRMED: "{name} answered your rule change",
    NotificationType.RULE_CHANGE_DECLINED: "{name} answered your rule change",
}

EMAIL_BODY = """\
{summary}

Open Twoyes on your phone to see more.

You get these emails when the app is closed. You can turn notifications off in Settings.
"""


def build_email_subject(notifications: Sequence[Notification]) -> str:
    if len(notifications) == 1:
        return _build_sentence(notifications[0])
    return f"{len(notifications)} updates on Twoyes"


def build_email_body(notifications: Sequence[Notification]) -> str:
    counts_by_sentence = Counter(_build_sentence(notification) for notification in notifications)
    lines = [
        f"{sentence}." if count == 1 else f"{sentence} ({count} times)."
        for sentence, count in counts_by_sentence.items()
    ]
    return EMAIL_BODY.format(summary="\n".join(lines))


def _build_sentence(notification: Notification) -> str:
    # A line break in a display name would make the Subject header invalid.
    name = " ".join((notification.actor_name or "Your partner").split())
    return SENTENCES_BY_TYPE[notification.type].format(name=name)
