"""Builds the responses for one viewer, from a result row or from a model that was just written."""

from typing import Any

from twoyes.purchase_requests import schemas
from twoyes.purchase_requests.models import PurchaseRequest
from twoyes.purchase_requests.reminders import get_reminder_time
from twoyes.purchase_requests.state_machine import (
    AWAITING_ANSWER_STATUSES,
    get_available_actions,
    get_role,
)
from twoyes.users.models import User

RequestRow = dict[str, Any]


def serialize_page(
    rows: list[RequestRow], next_cursor: str | None, viewer: User
) -> schemas.PurchaseRequestPage:
    page = schemas.PurchaseRequestPage(items=rows, next_cursor=next_cursor)
    # All items of a page belong to one couple.
    if page.items and not _is_read_only(page.items[0], viewer):
        for item in page.items:
            _set_available_actions(item, viewer)
    return page


def serialize_request(
    request: PurchaseRequest | RequestRow, viewer: User
) -> schemas.PurchaseRequestDetail:
    detail = schemas.PurchaseRequestDetail.model_validate(request)
    _set_detail_permissions(detail, viewer)
    return detail


def _set_available_actions(item: schemas.PurchaseRequest, viewer: User) -> None:
    role = get_role(viewer.id, item.requester_id)
    item.available_actions = get_available_actions(item.status, role, bought=item.bought)


def _set_detail_permissions(detail: schemas.PurchaseRequestDetail, viewer: User) -> None:
    if _is_read_only(detail, viewer):
        return
    _set_available_actions(detail, viewer)
    detail.can_comment = detail.status in AWAITING_ANSWER_STATUSES
    if viewer.id == detail.requester_id:
        detail.reminder_available_at = get_reminder_time(detail.status, detail.events)


def _is_read_only(item: schemas.PurchaseRequest, viewer: User) -> bool:
    """Return whether the request belongs to a past couple of the viewer."""
    return item.couple_id != viewer.couple_id
