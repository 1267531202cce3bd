"""Reads and updates the signed-in user's own data."""

from twoyes.account.schemas import Me, UpdateMeBody
from twoyes.couples.access import list_couples, lock_current_couple
from twoyes.extensions import db
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.users.models import User
from twoyes.users.service import lock_user


def get_profile(user: User) -> Me:
    couples = list_couples(user)
    return Me(
        user=user,
        couple=next((couple for couple in couples if couple.dissolved_at is None), None),
        past_couples=[couple for couple in couples if couple.dissolved_at is not None],
        notification_delivery_failed=user.notification_delivery_failed,
    )


def update_profile(user: User, body: UpdateMeBody) -> Me:
    lock_user(user)
    if body.display_name is not None:
        _rename_user(user, body.display_name)
    if body.notifications_enabled is not None:
        user.notifications_enabled = body.notifications_enabled
    db.session.commit()
    return get_profile(user)


def _rename_user(user: User, display_name: str) -> None:
    """Rename the user in the current couple too. Past memberships keep the previous name."""
    couple = lock_current_couple(user)
    user.display_name = display_name
    if couple is not None:
        couple.get_member(user.id).name = display_name
        announce_change(ResourceType.COUPLE, couple.id, couple.member_ids)
