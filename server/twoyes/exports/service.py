"""Exports a couple's History through a temporary file.

Memory use is then independent of its length, and a slow download holds no database connection.
"""

from collections.abc import Iterator
from datetime import UTC
from tempfile import SpooledTemporaryFile
from typing import IO
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from twoyes.couples.access import resolve_couple_id
from twoyes.couples.models import Couple
from twoyes.exports.csv_format import format_header, format_requests
from twoyes.extensions import db
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent, RequestEventType
from twoyes.purchase_requests.queries import SELECT_ROWS
from twoyes.users.models import User

BATCH_SIZE = 500
CHUNK_BYTES = 256 * 1024
TIME_ZONE_NAMES = available_timezones()

SELECT_ANSWER_NOTE = select(RequestEvent.note).where(
    RequestEvent.request_id == PurchaseRequest.id, RequestEvent.type == RequestEventType.ANSWERED
)
SELECT_HISTORY = (
    SELECT_ROWS.add_columns(SELECT_ANSWER_NOTE.label("answer_note"))
    .where(PurchaseRequest.couple_id == bindparam("couple_id"))
    .where(PurchaseRequest.closed_at.is_not(None))
    .order_by(PurchaseRequest.closed_at.desc(), PurchaseRequest.id.desc())
    .execution_options(stream_results=True)
)


def export_history(user: User, couple_id: UUID, time_zone_name: str) -> Iterator[bytes]:
    """Write the CSV file now, and return a lazy iterator over its chunks."""
    couple = db.session.get_one(
        Couple, resolve_couple_id(user, couple_id), options=[joinedload(Couple.members)]
    )
    time_zone = ZoneInfo(time_zone_name) if time_zone_name in TIME_ZONE_NAMES else UTC

    file = SpooledTemporaryFile(max_size=CHUNK_BYTES)  # noqa: SIM115 - _read_chunks closes it
    file.write(format_header(time_zone).encode())
    for rows in db.session.execute(SELECT_HISTORY, {"couple_id": couple.id}).partitions(BATCH_SIZE):
        file.write(format_requests(rows, couple, time_zone).encode())
    return _read_chunks(file)


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
