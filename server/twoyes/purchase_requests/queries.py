"""Reads of requests.

These are the most frequent calls, so each is one statement that is built once, and its result is
plain dictionaries. Building a statement or ORM instances costs more than running the query.
"""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, func, select, tuple_

from twoyes.couples.access import resolve_couple_id
from twoyes.couples.models import Category
from twoyes.errors import NotFoundError
from twoyes.extensions import db
from twoyes.purchase_requests import schemas
from twoyes.purchase_requests.access import HAS_REQUEST_ID, IS_VISIBLE_TO_USER
from twoyes.purchase_requests.cursor import Cursor, encode_cursor
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent
from twoyes.purchase_requests.pauses import is_pause_expired, resume_couple_pauses
from twoyes.purchase_requests.search import normalize_search_text
from twoyes.purchase_requests.serialization import RequestRow, serialize_page, serialize_request
from twoyes.users.models import User

PAGE_SIZE = 30

SELECT_ROWS = select(
    PurchaseRequest.__table__,
    Category.name.label("category_name"),
    Category.builtin_key.label("category_key"),
).join(Category, Category.id == PurchaseRequest.category_id)
EVENTS = RequestEvent.__table__.alias("events")
SELECT_EVENTS_AS_JSON = select(
    func.json_agg(EVENTS.table_valued()).aggregate_order_by(EVENTS.columns.position)
).where(EVENTS.columns.request_id == PurchaseRequest.id)
SELECT_DETAIL_ROW = SELECT_ROWS.add_columns(SELECT_EVENTS_AS_JSON.label("events")).where(
    HAS_REQUEST_ID, IS_VISIBLE_TO_USER
)


def get_request_detail(user: User, request_id: UUID) -> schemas.PurchaseRequestDetail:
    """Return a request of the user's current or past couple, with its timeline."""
    rows = _fetch_current_rows(SELECT_DETAIL_ROW, {"user_id": user.id, "request_id": request_id})
    if not rows:
        raise NotFoundError(f"request {request_id} not found")
    return serialize_request(rows[0], user)


def list_requests(user: User, query: schemas.RequestListQuery) -> schemas.PurchaseRequestPage:
    """Return one page, newest first: open requests by creation and closed ones by closing time."""
    parameters: dict[str, object] = {
        "couple_id": resolve_couple_id(user, query.couple_id),
        "status": query.status,
        "category_id": query.category_id,
        "closed_from": query.closed_from,
        "closed_before": query.closed_before,
        "search": normalize_search_text(query.search),
        "cursor_time": query.cursor and query.cursor.time,
        "cursor_id": query.cursor and query.cursor.id,
    }
    given_parameters = {name: value for name, value in parameters.items() if value}
    statement = _build_page_statement(query.state, frozenset(given_parameters))
    rows = _fetch_current_rows(statement, given_parameters)

    next_cursor = _build_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None
    return serialize_page(rows[:PAGE_SIZE], next_cursor, user)


@cache
def _build_page_statement(
    state: schemas.RequestState, parameter_names: frozenset[str]
) -> Executable:
    """Return the statement that applies the condition of each of `parameter_names`."""
    columns = PurchaseRequest.__table__.columns
    if state is schemas.RequestState.OPEN:
        has_state, sort_time = columns.closed_at.is_(None), columns.created_at
    else:
        has_state, sort_time = columns.closed_at.is_not(None), columns.closed_at
    newest_first = (sort_time.desc(), columns.id.desc())

    cursor = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
    conditions: dict[str, ColumnElement[bool]] = {
        "couple_id": columns.couple_id == bindparam("couple_id"),
        "status": columns.status.in_(bindparam("status")),
        "category_id": columns.category_id == bindparam("category_id"),
        "closed_from": columns.closed_at >= bindparam("closed_from"),
        "closed_before": columns.closed_at < bindparam("closed_before"),
        "search": func.strpos(columns.search_title, bindparam("search")) > 0,
        "cursor_id": tuple_(sort_time, columns.id) < cursor,
    }
    # Selecting only ids lets PostgreSQL filter within the History index, and read from the table
    # only the rows that it returns. The one row beyond the page shows whether there is a next one.
    page_ids = (
        select(columns.id)
        .where(has_state, *(conditions[name] for name in conditions if name in parameter_names))
        .order_by(*newest_first)
        .limit(PAGE_SIZE + 1)
    )
    return SELECT_ROWS.where(columns.id.in_(page_ids)).order_by(*newest_first)


def _build_cursor(row: RequestRow) -> str:
    return encode_cursor(Cursor(time=row["closed_at"] or row["created_at"], id=row["id"]))


def _fetch_current_rows(statement: Executable, parameters: dict[str, object]) -> list[RequestRow]:
    """Fetch requests of one couple. If a pause has expired, resume it and fetch them again."""
    rows = _fetch_rows(statement, parameters)
    if any(is_pause_expired(row["pause_until"]) for row in rows):
        resume_couple_pauses(rows[0]["couple_id"])
        rows = _fetch_rows(statement, parameters)
    return rows


def _fetch_rows(statement: Executable, parameters: dict[str, object]) -> list[RequestRow]:
    result = db.session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
