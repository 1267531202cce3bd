"""Sends and verifies one-time sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from twoyes.auth.models import AuthSession, SignInCode
from twoyes.auth.sessions import start_session
from twoyes.clock import get_current_time
from twoyes.errors import BadRequestError, ErrorCode, ServiceUnavailableError
from twoyes.extensions import db
from twoyes.hashing import compute_keyed_hash
from twoyes.mail import MailDeliveryError, send_email
from twoyes.rate_limits.service import RateLimit, enforce_rate_limits, record_attempt

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
LIMITS_PER_EMAIL = (RateLimit(5, timedelta(hours=1)), RateLimit(10, timedelta(days=1)))
LIMITS_PER_IP_ADDRESS = (RateLimit(100, timedelta(hours=1)),)

EMAIL_SUBJECT = "Your Twoyes sign-in code"
EMAIL_BODY = """\
Your Twoyes sign-in code is {code}

It works once, within the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


def send_sign_in_code(email: str, ip_address: str | None) -> None:
    """Email a new code, which replaces any earlier one, whether or not `email` has an account."""
    limits_by_key = {
        f"sign_in_ip_address:{ip_address}": LIMITS_PER_IP_ADDRESS,
        f"sign_in_email:{email}": LIMITS_PER_EMAIL,
    }
    for key, limits in limits_by_key.items():
        enforce_rate_limits(key, limits)
        record_attempt(key)

    code = f"{secrets.randbelow(1_000_000):06}"
    _store_code(email, code)
    # Committing first releases the locks and the connection before the slow SMTP exchange.
    db.session.commit()

    body = EMAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        send_email(recipient=email, subject=EMAIL_SUBJECT, body=body)
    except MailDeliveryError as error:
        logger.exception("sending a sign-in code failed")
        raise ServiceUnavailableError("the mail server did not accept the message") from error


def verify_sign_in_code(email: str, code: str) -> AuthSession:
    """Consume the code and start a session."""
    invalid_code_error = BadRequestError(ErrorCode.INVALID_CODE, "the code is wrong or expired")
    stored_code = db.session.get(SignInCode, compute_keyed_hash(email), with_for_update=True)
    if stored_code is None or not _is_usable(stored_code):
        raise invalid_code_error
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise invalid_code_error

    db.session.delete(stored_code)
    return start_session(email)


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))


def _store_code(email: str, code: str) -> None:
    values = {
        "code_hash": hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=compute_keyed_hash(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


def _is_usable(stored_code: SignInCode) -> bool:
    return (
        stored_code.failed_attempt_count < MAX_FAILED_ATTEMPTS
        and stored_code.expires_at > get_current_time()
    )


def hash_code(email: str, code: str) -> bytes:
    return compute_keyed_hash(f"{email}:{code}")
