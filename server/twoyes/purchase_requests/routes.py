from uuid import UUID

from flask import Blueprint

from twoyes.api.endpoints import endpoint
from twoyes.auth.guard import get_current_user
from twoyes.purchase_requests import creation, queries, service
from twoyes.purchase_requests.schemas import (
    CommentBody,
    CreateRequestBody,
    PurchaseRequestDetail,
    PurchaseRequestPage,
    RequestListQuery,
    TransitionBody,
)
from twoyes.purchase_requests.serialization import serialize_request

blueprint = Blueprint("purchase_requests", __name__)


@blueprint.get("/requests")
@endpoint({200: PurchaseRequestPage}, errors=[404, 409])
def list_requests(query: RequestListQuery) -> PurchaseRequestPage:
    """List open or closed requests, newest first, in pages of 30."""
    return queries.list_requests(get_current_user(), query)


@blueprint.post("/requests")
@endpoint({200: PurchaseRequestDetail, 201: PurchaseRequestDetail}, errors=[404, 409])
def create_request(json: CreateRequestBody) -> tuple[PurchaseRequestDetail, int]:
    """Create a request. Repeating an `id` gives 200 with the current request."""
    user = get_current_user()
    request, is_created = creation.create_request(user, json)
    return serialize_request(request, user), 201 if is_created else 200


@blueprint.get("/requests/<uuid:request_id>")
@endpoint({200: PurchaseRequestDetail}, errors=[404])
def get_request(request_id: UUID) -> PurchaseRequestDetail:
    """Get a request with its timeline."""
    return queries.get_request_detail(get_current_user(), request_id)


@blueprint.post("/requests/<uuid:request_id>/transition")
@endpoint({200: PurchaseRequestDetail}, errors=[403, 404, 409])
def transition_request(request_id: UUID, json: TransitionBody) -> PurchaseRequestDetail:
    """Apply an action to a request. Repeating an `eventId` returns the current request."""
    user = get_current_user()
    request = service.transition_request(user, request_id, json)
    return serialize_request(request, user)


@blueprint.post("/requests/<uuid:request_id>/comments")
@endpoint({200: PurchaseRequestDetail, 201: PurchaseRequestDetail}, errors=[404, 409])
def add_comment(request_id: UUID, json: CommentBody) -> tuple[PurchaseRequestDetail, int]:
    """Add a note to the timeline. Repeating an `eventId` gives 200 with the current request."""
    user = get_current_user()
    request, is_created = service.add_comment(user, request_id, json)
    return serialize_request(request, user), 201 if is_created else 200


@blueprint.post("/requests/<uuid:request_id>/reminder")
@endpoint({201: PurchaseRequestDetail}, errors=[403, 404, 409])
def send_reminder(request_id: UUID) -> tuple[PurchaseRequestDetail, int]:
    """Remind the partner, once, of a request that has been pending for an hour."""
    user = get_current_user()
    request = service.send_reminder(user, request_id)
    return serialize_request(request, user), 201
