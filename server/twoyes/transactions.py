"""Keeps network calls to other services outside database transactions."""

import logging
from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from twoyes.extensions import db

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5
PENDING_KEY = "pending_publications"
COMMITTED_KEY = "committed_publications"


def release_connection() -> None:
    """Commit before slow I/O, which would otherwise hold row locks and a pooled connection."""
    db.session.commit()


def publish_after_commit(publish: Callable[[], object]) -> None:
    """Call `publish` once the current transaction commits, and never if it rolls back.

    A failure is logged and does not fail the write. Periodic tasks and the app's refetch on
    reconnect compensate for a lost message.
    """
    db.session.info.setdefault(PENDING_KEY, []).append(publish)


@event.listens_for(db.session, "after_commit")
def _mark_publications_committed(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[COMMITTED_KEY] = session.info.pop(PENDING_KEY, [])


# Unlike after_commit, this event fires after the connection has returned to the pool, so a slow
# Redis holds no database connection.
@event.listens_for(db.session, "after_transaction_end")
def _run_committed_publications(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    session.info.pop(PENDING_KEY, None)
    # The first failure skips the rest, so a write waits for one Redis timeout at most.
    try:
        for publish in session.info.pop(COMMITTED_KEY, []):
            publish()
    except Exception:
        logger.exception("publishing to Redis after commit failed")
