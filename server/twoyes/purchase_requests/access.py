"""Loads requests for writing, under the lock of their couple."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import contains_eager

from twoyes.couples.access import LOCK_PAIRED_COUPLE
from twoyes.couples.models import Couple
from twoyes.errors import NotFoundError
from twoyes.extensions import db
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent
from twoyes.users.models import Membership, User

IS_VISIBLE_TO_USER = (
    select(Membership)
    .where(Membership.user_id == bindparam("user_id"))
    .where(Membership.couple_id == PurchaseRequest.couple_id)
    .exists()
)
HAS_REQUEST_ID = PurchaseRequest.id == bindparam("request_id")

SELECT_COUPLE_ID = select(PurchaseRequest.couple_id).where(HAS_REQUEST_ID, IS_VISIBLE_TO_USER)
LOCK_COUPLE_OF_REQUEST = LOCK_PAIRED_COUPLE.where(Couple.id == SELECT_COUPLE_ID.scalar_subquery())

SELECT_REQUESTS = (
    select(PurchaseRequest)
    .join(PurchaseRequest.category)
    .outerjoin(PurchaseRequest.events)
    .options(contains_eager(PurchaseRequest.category), contains_eager(PurchaseRequest.events))
    .order_by(RequestEvent.position)
    .execution_options(populate_existing=True)
)
SELECT_REQUEST = SELECT_REQUESTS.where(HAS_REQUEST_ID)


def lock_request(user: User, request_id: UUID) -> tuple[Couple, PurchaseRequest]:
    """Lock the request's couple, which may be a past couple of the user, and load the request."""
    parameters = {"user_id": user.id, "request_id": request_id}
    couple = db.session.scalars(LOCK_COUPLE_OF_REQUEST, parameters).unique().one_or_none()
    if couple is None:
        raise NotFoundError(f"request {request_id} not found")
    return couple, db.session.scalars(SELECT_REQUEST, parameters).unique().one()


def load_open_requests(
    couple: Couple, *conditions: ColumnElement[bool]
) -> Sequence[PurchaseRequest]:
    """Return the open requests of a locked couple that meet `conditions`."""
    statement = SELECT_REQUESTS.where(
        PurchaseRequest.couple_id == couple.id, PurchaseRequest.closed_at.is_(None), *conditions
    )
    return db.session.scalars(statement).unique().all()
