"""Resumes expired pauses. Reads and the periodic task share this code and its lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from twoyes.clock import get_current_time
from twoyes.couples.access import lock_couples
from twoyes.couples.models import Couple
from twoyes.extensions import db
from twoyes.notifications.models import NotificationType
from twoyes.purchase_requests.access import load_open_requests
from twoyes.purchase_requests.models import PurchaseRequest
from twoyes.purchase_requests.state_machine import RequestAction
from twoyes.purchase_requests.timeline import notify_partners
from twoyes.purchase_requests.transitions import apply_system_transition


def is_pause_expired(pause_until: datetime | None) -> bool:
    return pause_until is not None and pause_until <= get_current_time()


def resume_if_expired(couple: Couple, request: PurchaseRequest) -> None:
    """Resume a request of a locked couple if its pause has expired."""
    if is_pause_expired(request.pause_until):
        apply_system_transition(request, RequestAction.RESUME)
        notify_partners(couple, request, NotificationType.PAUSE_ENDED, actor=None)


def resume_couple_pauses(couple_id: UUID) -> None:
    """Resume the couple's expired pauses, and commit."""
    couple = lock_couples([couple_id]).get(couple_id)
    if couple is not None:
        for request in load_open_requests(couple, PurchaseRequest.pause_until.is_not(None)):
            resume_if_expired(couple, request)
    db.session.commit()


def resume_expired_pauses() -> None:
    """Resume every expired pause, in one transaction per couple."""
    couple_ids = db.session.scalars(
        select(PurchaseRequest.couple_id)
        .where(PurchaseRequest.pause_until <= get_current_time())
        .distinct()
    )
    for couple_id in couple_ids.all():
        resume_couple_pauses(couple_id)
