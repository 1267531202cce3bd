"""Streams a couple's History in batches, so that memory use is independent of its length."""

from collections.abc import Iterator, Sequence
from datetime import UTC, tzinfo
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import select, tuple_
from sqlalchemy.orm import joinedload, selectinload

from twoyes.couples.access import resolve_couple_id
from twoyes.couples.models import Couple
from twoyes.exports.csv_format import format_header, format_requests
from twoyes.extensions import db
from twoyes.purchase_requests.models import PurchaseRequest
from twoyes.transactions import release_connection
from twoyes.users.models import User

BATCH_SIZE = 200
TIME_ZONE_NAMES = available_timezones()


def export_history(user: User, couple_id: UUID, time_zone_name: str) -> Iterator[str]:
    """Check the user's access now, and return the chunks of the CSV file as a lazy iterator."""
    couple = db.session.get_one(
        Couple, resolve_couple_id(user, couple_id), options=[joinedload(Couple.members)]
    )
    release_connection()
    time_zone = ZoneInfo(time_zone_name) if time_zone_name in TIME_ZONE_NAMES else UTC
    return _generate_chunks(couple, time_zone)


def _generate_chunks(couple: Couple, time_zone: tzinfo) -> Iterator[str]:
    yield format_header(time_zone)
    last_request = None
    while requests := _load_batch(couple, after=last_request):
        yield format_requests(requests, couple, time_zone)
        last_request = requests[-1]


def _load_batch(couple: Couple, after: PurchaseRequest | None) -> Sequence[PurchaseRequest]:
    """Load a keyset page. A server-side cursor would hold its connection for a slow download."""
    statement = (
        select(PurchaseRequest)
        .where(PurchaseRequest.couple_id == couple.id, PurchaseRequest.closed_at.is_not(None))
        .order_by(PurchaseRequest.closed_at.desc(), PurchaseRequest.id.desc())
        .limit(BATCH_SIZE)
        .options(joinedload(PurchaseRequest.category), selectinload(PurchaseRequest.events))
    )
    if after is not None:
        sort_key = tuple_(PurchaseRequest.closed_at, PurchaseRequest.id)
        statement = statement.where(sort_key < (after.closed_at, after.id))
    requests = db.session.scalars(statement).all()
    release_connection()
    return requests
