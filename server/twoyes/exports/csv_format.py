"""The rows of the History file: one per request, and deliberately no sums."""

import csv
from collections.abc import Iterable
from datetime import datetime, tzinfo
from decimal import Decimal
from io import StringIO
from typing import Any, TypeAlias

from sqlalchemy import Row

from twoyes.couples.models import Couple
from twoyes.purchase_requests.models import RequestStatus

# The columns of a request, with `category_name` and `answer_note`.
ExportRow: TypeAlias = Row[*tuple[Any, ...]]

# Without it, Excel decodes the file in a legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

OUTCOMES_BY_STATUS = {
    RequestStatus.AUTO_APPROVED: "Auto-approved",
    RequestStatus.APPROVED: "Approved",
    RequestStatus.APPROVED_WITH_CONDITIONS: "Yes, with conditions",
    RequestStatus.COMPROMISE_ACCEPTED: "Compromise accepted",
    RequestStatus.DECLINED: "Declined",
    RequestStatus.WITHDRAWN: "Withdrawn",
}


def format_header(time_zone: tzinfo) -> str:
    column_names = [
        f"Asked ({time_zone})",
        f"Closed ({time_zone})",
        "Asked by",
        "Title",
        "Category",
        "Amount",
        "Compromise amount",
        "Currency",
        "Outcome",
        "Answer note",
        "Bought",
        "Reason",
        "Link",
    ]
    return BYTE_ORDER_MARK + _format_rows([column_names])


def format_requests(requests: Iterable[ExportRow], couple: Couple, time_zone: tzinfo) -> str:
    return _format_rows(_build_row(request, couple, time_zone) for request in requests)


def _build_row(request: ExportRow, couple: Couple, time_zone: tzinfo) -> list[str]:
    # A withdrawn request can still hold the terms of a compromise that was never accepted.
    is_compromise = request.status is RequestStatus.COMPROMISE_ACCEPTED
    compromise_amount_minor = request.compromise_amount_minor if is_compromise else None
    answer_note = request.compromise_note if is_compromise else request.answer_note
    return [
        _format_time(request.created_at, time_zone),
        _format_time(request.closed_at, time_zone),
        couple.get_member(request.requester_id).display_name,
        request.title,
        request.category_name,
        _format_amount(request.amount_minor, couple.currency_exponent),
        _format_amount(compromise_amount_minor, couple.currency_exponent),
        couple.currency,
        OUTCOMES_BY_STATUS[request.status],
        answer_note or "",
        "Yes" if request.bought else "No",
        request.reason or "",
        request.link or "",
    ]


def _format_time(time: datetime | None, time_zone: tzinfo) -> str:
    return "" if time is None else f"{time.astimezone(time_zone):%Y-%m-%d %H:%M}"


def _format_amount(amount_minor: int | None, currency_exponent: int) -> str:
    return "" if amount_minor is None else str(Decimal(amount_minor).scaleb(-currency_exponent))


def _format_rows(rows: Iterable[list[str]]) -> str:
    output = StringIO()
    # Quotes keep a cell whole in a spreadsheet that also splits at semicolons and tabs.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    for row in rows:
        writer.writerow(_escape_formula(cell) for cell in row)
    return output.getvalue()


def _escape_formula(cell: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate `cell`, even inside quotes."""
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
