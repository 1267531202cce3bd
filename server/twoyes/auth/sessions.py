"""Session tokens. A token only names its session; the row decides expiry and revocation."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import contains_eager

from twoyes.auth.models import AuthSession
from twoyes.clock import get_current_time
from twoyes.extensions import db
from twoyes.live_updates.publishing import disconnect_session
from twoyes.users.service import get_or_create_user

IDLE_TIMEOUT = timedelta(days=90)
# Recording every use would turn each read into a write.
LAST_USED_RESOLUTION = timedelta(days=1)

SELECT_SESSION = (
    select(AuthSession)
    .join(AuthSession.user)
    .options(contains_eager(AuthSession.user))
    .where(AuthSession.id == bindparam("session_id"))
)


def start_session(email: str) -> AuthSession:
    """Add a session for a verified `email`, and commit. The first one creates the account."""
    session = AuthSession(user=get_or_create_user(email))
    db.session.add(session)
    db.session.commit()
    return session


def create_token(session: AuthSession) -> str:
    token: str = create_access_token(identity=str(session.id), expires_delta=False)
    return token


def authenticate_token(token: str) -> AuthSession | None:
    """Return the token's session, or None if the token is malformed, expired or revoked."""
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (JWTExtendedException, PyJWTError, ValueError):
        return None

    now = get_current_time()
    session = db.session.scalar(SELECT_SESSION, {"session_id": session_id})
    if session is None or session.last_used_at <= now - IDLE_TIMEOUT:
        return None
    if session.last_used_at <= now - LAST_USED_RESOLUTION:
        _update_session(session, last_used_at=now)
    return session


def set_push_token(session: AuthSession, push_token: str) -> None:
    _update_session(session, push_token=push_token)


def revoke_session(session: AuthSession) -> None:
    _delete_sessions(AuthSession.id == session.id)
    db.session.commit()


def delete_user_sessions(user_id: UUID) -> None:
    _delete_sessions(AuthSession.user_id == user_id)


def delete_expired_sessions() -> None:
    _delete_sessions(AuthSession.last_used_at <= get_current_time() - IDLE_TIMEOUT)


def _update_session(session: AuthSession, **values: object) -> None:
    # Unlike a flush, an UPDATE statement tolerates a session that was revoked meanwhile.
    db.session.execute(update(AuthSession).where(AuthSession.id == session.id).values(**values))
    db.session.commit()


def _delete_sessions(condition: ColumnElement[bool]) -> None:
    session_ids = db.session.scalars(delete(AuthSession).where(condition).returning(AuthSession.id))
    for session_id in session_ids:
        disconnect_session(session_id)
