from collections.abc import Iterator
from uuid import UUID

from flask import Blueprint

from twoyes.api.endpoints import endpoint
from twoyes.auth.guard import get_current_user
from twoyes.exports import service
from twoyes.exports.schemas import ExportQuery

CSV_HEADERS = {
    "Content-Type": "text/csv; charset=utf-8",
    "Content-Disposition": "attachment; filename=twoyes-history.csv",
}

blueprint = Blueprint("exports", __name__)


@blueprint.get("/couples/<uuid:couple_id>/export")
@endpoint({200: None}, errors=[404], response_media_type="text/csv")
def export_history(couple_id: UUID, query: ExportQuery) -> tuple[Iterator[bytes], dict[str, str]]:
    """Download the closed requests of a current or past couple as CSV, newest first."""
    chunks = service.export_history(get_current_user(), couple_id, query.time_zone)
    # A bare generator, because spectree reads the whole body of a Response into memory.
    return chunks, CSV_HEADERS
