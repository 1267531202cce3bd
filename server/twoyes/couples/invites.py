"""The codes with which a partner joins a couple."""

import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from twoyes.clock import get_current_time
from twoyes.couples.models import Couple, Invite
from twoyes.extensions import db
from twoyes.users.models import User

# Omits 0, O, 1, I and L, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=48)
# Until an expired invite is deleted, its creator sees which code has expired.
EXPIRED_INVITE_RETENTION = timedelta(days=7)


def replace_invite(couple: Couple, user: User) -> Invite:
    """Void the couple's invite, and create one with a code that no other couple has."""
    delete_invite(couple)
    invite = None
    while invite is None:
        statement = insert(Invite).values(
            code=generate_invite_code(),
            couple_id=couple.id,
            created_by=user.id,
            expires_at=get_current_time() + INVITE_LIFETIME,
        )
        invite = db.session.scalar(
            statement.on_conflict_do_nothing(index_elements=[Invite.code]).returning(Invite)
        )
    return invite


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def delete_invite(couple: Couple) -> None:
    db.session.execute(delete(Invite).where(Invite.couple_id == couple.id))


def delete_expired_invites() -> None:
    cutoff_time = get_current_time() - EXPIRED_INVITE_RETENTION
    db.session.execute(delete(Invite).where(~Invite.used, Invite.expires_at <= cutoff_time))
    db.session.commit()
