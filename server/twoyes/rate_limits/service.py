import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select

from twoyes.clock import get_current_time
from twoyes.errors import RateLimitedError
from twoyes.extensions import db
from twoyes.hashing import compute_keyed_hash
from twoyes.rate_limits.models import Attempt

MAX_WINDOW = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_attempts` in any `window`, which must not exceed MAX_WINDOW."""

    max_attempts: int
    window: timedelta


def enforce_rate_limits(key: str, limits: Sequence[RateLimit]) -> None:
    """Raise RateLimitedError if one more attempt with `key` would exceed any of `limits`.

    The key stays locked until the transaction ends, which serializes parallel attempts.
    """
    key_hash = compute_keyed_hash(key)
    db.session.execute(select(func.pg_advisory_xact_lock(int.from_bytes(key_hash[:7]))))
    attempt_times = db.session.scalars(
        select(Attempt.created_at)
        .where(Attempt.key_hash == key_hash)
        .order_by(Attempt.created_at.desc())
        .limit(max(limit.max_attempts for limit in limits))
    ).all()

    now = get_current_time()
    reset_times = [
        attempt_times[limit.max_attempts - 1] + limit.window
        for limit in limits
        if len(attempt_times) >= limit.max_attempts
    ]
    retry_after = max(reset_times, default=now) - now
    if retry_after > timedelta(0):
        raise RateLimitedError(math.ceil(retry_after.total_seconds()))


def record_attempt(key: str) -> None:
    db.session.add(Attempt(key_hash=compute_keyed_hash(key)))


def delete_expired_attempts() -> None:
    db.session.execute(delete(Attempt).where(Attempt.created_at <= get_current_time() - MAX_WINDOW))
