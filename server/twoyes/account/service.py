"""Leaving a couple and deleting an account. Each is one transaction."""

from twoyes.auth.sessions import delete_user_sessions
from twoyes.clock import get_current_time
from twoyes.couples.access import list_couples, lock_couples, lock_current_couple
from twoyes.couples.invites import delete_invite
from twoyes.couples.models import Couple, CoupleStatus
from twoyes.couples.service import delete_couple
from twoyes.extensions import db
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.notifications.models import NotificationType
from twoyes.notifications.service import (
    add_notification,
    delete_couple_notifications,
    erase_user_notifications,
)
from twoyes.photos.service import delete_user_photos
from twoyes.purchase_requests.service import withdraw_open_requests
from twoyes.rules.service import withdraw_pending_changes
from twoyes.users.models import User
from twoyes.users.service import lock_user


def leave_couple(user: User) -> None:
    """End the user's couple. It is not an error if the partner or a retry has ended it already."""
    lock_user(user)
    couple = lock_current_couple(user)
    if couple is None:
        return

    if couple.status is CoupleStatus.ACTIVE:
        _dissolve_couple(couple, user)
    else:
        # A couple with one member has no history to keep.
        announce_change(ResourceType.COUPLE, couple.id, couple.member_ids)
        delete_couple(couple)
    db.session.commit()


def delete_account(user: User) -> None:
    """Erase the user's personal data. Requests stay for as long as the partner has an account."""
    lock_user(user)
    couples = lock_couples([couple.id for couple in list_couples(user)]).values()

    delete_user_photos(user.id)
    for couple in couples:
        if couple.status is CoupleStatus.ACTIVE:
            _dissolve_couple(couple, user)
        couple.get_member(user.id).name = None
        if all(member.deleted for member in couple.members):
            delete_couple(couple)
    erase_user_notifications(user.id)
    delete_user_sessions(user.id)

    user.email = None
    user.display_name = None
    user.deleted_at = get_current_time()
    db.session.commit()


def _dissolve_couple(couple: Couple, user: User) -> None:
    announce_change(ResourceType.COUPLE, couple.id, couple.member_ids)
    withdraw_open_requests(couple)
    withdraw_pending_changes(couple)
    delete_invite(couple)
    couple.status = CoupleStatus.DISSOLVED
    couple.dissolved_at = get_current_time()
    for member in couple.members:
        member.is_current = False

    delete_couple_notifications(couple.id)
    add_notification(
        NotificationType.COUPLE_DISSOLVED,
        recipient_id=couple.get_partner_id(user.id),
        couple_id=couple.id,
        actor=user,
    )
