from sqlalchemy import select

from twoyes.errors import UnauthorizedError
from twoyes.extensions import db
from twoyes.users.models import User


def lock_user(user: User) -> None:
    """Lock and reload the user's row. Take this lock before the lock of any couple.

    FOR NO KEY UPDATE lets the partner's transaction insert rows that refer to this user.
    """
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    # Only a statement that starts after the lock is granted sees the latest `couple_id`.
    db.session.refresh(user)
    if user.deleted_at is not None:
        raise UnauthorizedError


def get_or_create_user(email: str) -> User:
    """Return the account of `email`, locked against deletion, or a new one."""
    user = db.session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
    if user is None:
        user = User(email=email)
        db.session.add(user)
        db.session.flush()
    return user
