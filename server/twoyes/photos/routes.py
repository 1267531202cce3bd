from uuid import UUID

from flask import Blueprint, Response

from twoyes.api.endpoints import endpoint
from twoyes.api.request_body import read_body
from twoyes.auth.guard import get_current_user
from twoyes.photos import service
from twoyes.photos.schemas import PhotoQuery
from twoyes.purchase_requests.schemas import PurchaseRequestDetail
from twoyes.purchase_requests.serialization import serialize_request
from twoyes.transactions import release_connection

MAX_UPLOAD_BYTES = 15 * 1024 * 1024

blueprint = Blueprint("photos", __name__)


@blueprint.put("/requests/<uuid:request_id>/photo")
@endpoint({200: PurchaseRequestDetail}, errors=[403, 404, 409], request_media_type="image/*")
def set_photo(request_id: UUID) -> PurchaseRequestDetail:
    """Set a request's photo, once: JPEG, PNG, WebP or GIF, up to 15 MiB and 50 megapixels.

    Repeating the same bytes returns the current request.
    """
    user = get_current_user()
    release_connection()
    purchase_request = service.set_photo(user, request_id, read_body(MAX_UPLOAD_BYTES))
    return serialize_request(purchase_request, user)


@blueprint.get("/requests/<uuid:request_id>/photo")
@endpoint({200: None}, errors=[404], response_media_type="image/jpeg")
def get_photo(request_id: UUID, query: PhotoQuery) -> Response:
    """Get a request's photo. Its longer edge is at most 2,048 pixels, or 480 for the thumbnail."""
    content = service.load_photo(get_current_user(), request_id, query.size)
    return Response(content, mimetype="image/jpeg")
