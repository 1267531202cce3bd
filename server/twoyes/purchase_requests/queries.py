"""Reads of requests. They select plain rows, which cost far less than ORM instances."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, select, tuple_

from twoyes.couples.access import resolve_couple_id
from twoyes.couples.models import Category
from twoyes.errors import NotFoundError
from twoyes.extensions import db
from twoyes.purchase_requests import schemas
from twoyes.purchase_requests.access import HAS_REQUEST_ID, IS_VISIBLE_TO_USER
from twoyes.purchase_requests.cursor import Cursor, encode_cursor
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent
from twoyes.purchase_requests.pauses import is_pause_expired, resume_couple_pauses
from twoyes.purchase_requests.search import build_search_condition
from twoyes.purchase_requests.serialization import AnyRow, serialize_detail_row, serialize_list_row
from twoyes.users.models import User

PAGE_SIZE = 30

SELECT_ROWS = select(
    PurchaseRequest.__table__,
    Category.name.label("category_name"),
    Category.builtin_key.label("category_key"),
).join(Category, Category.id == PurchaseRequest.category_id)
SELECT_DETAIL_ROW = SELECT_ROWS.where(HAS_REQUEST_ID, IS_VISIBLE_TO_USER)
SELECT_EVENT_ROWS = (
    select(RequestEvent.__table__)
    .where(RequestEvent.request_id == bindparam("request_id"))
    .order_by(RequestEvent.position)
)


def get_request_detail(user: User, request_id: UUID) -> schemas.PurchaseRequestDetail:
    """Return a request of the user's current or past couple, with its timeline."""
    parameters = {"user_id": user.id, "request_id": request_id}
    rows = _fetch_current_rows(SELECT_DETAIL_ROW, parameters)
    if not rows:
        raise NotFoundError(f"request {request_id} not found")
    event_rows = db.session.execute(SELECT_EVENT_ROWS, parameters).all()
    return serialize_detail_row(rows[0], event_rows, user)


def list_requests(user: User, query: schemas.RequestListQuery) -> schemas.PurchaseRequestPage:
    """Return one page, newest first: open requests by creation and closed ones by closing time."""
    couple_id = resolve_couple_id(user, query.couple_id)
    if query.state is schemas.RequestState.OPEN:
        has_state, sort_column = PurchaseRequest.closed_at.is_(None), "created_at"
    else:
        has_state, sort_column = PurchaseRequest.closed_at.is_not(None), "closed_at"
    sort_time = PurchaseRequest.__table__.columns[sort_column]

    conditions = [PurchaseRequest.couple_id == couple_id, has_state, *_build_filters(query)]
    if query.cursor:
        conditions.append(
            tuple_(sort_time, PurchaseRequest.id) < (query.cursor.time, query.cursor.id)
        )
    # The one row beyond the page shows whether there is a next page.
    rows = _fetch_current_rows(
        SELECT_ROWS.where(*conditions)
        .order_by(sort_time.desc(), PurchaseRequest.id.desc())
        .limit(PAGE_SIZE + 1)
    )

    items = [serialize_list_row(row, user) for row in rows[:PAGE_SIZE]]
    next_cursor = _build_cursor(items[-1]) if len(rows) > PAGE_SIZE else None
    return schemas.PurchaseRequestPage(items=items, next_cursor=next_cursor)


def _build_filters(query: schemas.RequestListQuery) -> Iterator[ColumnElement[bool]]:
    if query.status:
        yield PurchaseRequest.status.in_(query.status)
    if query.category_id:
        yield PurchaseRequest.category_id == query.category_id
    if query.closed_from:
        yield PurchaseRequest.closed_at >= query.closed_from
    if query.closed_before:
        yield PurchaseRequest.closed_at < query.closed_before
    if query.search:
        yield build_search_condition(PurchaseRequest.search_title, query.search)


def _build_cursor(item: schemas.PurchaseRequest) -> str:
    return encode_cursor(Cursor(time=item.closed_at or item.created_at, id=item.id))


def _fetch_current_rows(
    statement: Executable, parameters: dict[str, UUID] | None = None
) -> Sequence[AnyRow]:
    """Fetch requests of one couple. If a pause has expired, resume it and fetch them again."""
    rows = db.session.execute(statement, parameters).all()
    if any(is_pause_expired(row.pause_until) for row in rows):
        resume_couple_pauses(rows[0].couple_id)
        rows = db.session.execute(statement, parameters).all()
    return rows
