"""When the requester may send a request's one reminder."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from twoyes.purchase_requests import schemas
from twoyes.purchase_requests.models import RequestEvent, RequestEventType, RequestStatus

REMINDER_DELAY = timedelta(hours=1)


def get_reminder_time(
    status: RequestStatus, events: Sequence[RequestEvent | schemas.RequestEvent]
) -> datetime | None:
    """Return the time from which the reminder is available, or None if it cannot be sent.

    The delay starts again whenever the request returns to pending, as it does after a pause.
    """
    is_already_sent = any(event.type is RequestEventType.REMINDED for event in events)
    if status is not RequestStatus.PENDING or is_already_sent:
        return None
    status_events = [event for event in events if event.type is not RequestEventType.COMMENTED]
    return status_events[-1].at + REMINDER_DELAY
