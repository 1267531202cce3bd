import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainValidator,
    StrictBool,
    StrictInt,
    TypeAdapter,
    ValidationInfo,
    field_validator,
)
from pydantic_core import PydanticCustomError

from twoyes.api.fields import AmountMinor
from twoyes.api.schemas import InputSchema, OutputSchema
from twoyes.couples.models import BuiltinCategoryKey
from twoyes.purchase_requests.cursor import Cursor, decode_cursor
from twoyes.purchase_requests.models import AskReason, RequestEventType, RequestStatus
from twoyes.purchase_requests.state_machine import RequestAction

URL_ADAPTER = TypeAdapter(AnyHttpUrl)
REQUIRED_FIELD_BY_ACTION = {
    RequestAction.APPROVE_WITH_CONDITIONS: "note",
    RequestAction.PROPOSE_COMPROMISE: "note",
    RequestAction.PAUSE: "duration_hours",
}


def _validate_link(link: str) -> str | None:
    """Return `link` as it was typed if it is an http(s) URL, and None if it is empty."""
    if not link:
        return None
    if not re.fullmatch(r"https?://\S+", link, re.IGNORECASE):
        raise PydanticCustomError("link", "Input should be an http or https URL")
    URL_ADAPTER.validate_python(link)
    return link


EmptyAsNone = AfterValidator(lambda text: text or None)

Title = Annotated[str, Field(min_length=1, max_length=80)]
Link = Annotated[str, Field(max_length=2048), AfterValidator(_validate_link)]
Reason = Annotated[str, Field(max_length=500), EmptyAsNone]
Note = Annotated[str, Field(max_length=300)]
# On its own, the literal 1 would also accept `true`.
PauseHours = Annotated[Literal[1, 24, 72], BeforeValidator(TypeAdapter(StrictInt).validate_python)]


class RequestState(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class RequestListQuery(InputSchema):
    state: RequestState = RequestState.OPEN
    status: list[RequestStatus] = Field(default_factory=list)
    """Repeat the parameter to match any of several statuses."""
    category_id: UUID | None = None
    closed_from: AwareDatetime | None = None
    closed_before: AwareDatetime | None = None
    search: Annotated[str, Field(max_length=80)] = ""
    """Part of the title. Case and accents are ignored."""
    couple_id: UUID | None = None
    """A past couple of the user. The default is the current couple."""
    cursor: Annotated[Cursor, PlainValidator(decode_cursor, json_schema_input_type=str)] | None = (
        None
    )


class CreateRequestBody(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    """The idempotency key, which becomes the request's id."""
    title: Title
    amount_minor: AmountMinor
    category_id: UUID
    link: Link | None = None
    reason: Reason | None = None
    manual: StrictBool = False


class TransitionBody(InputSchema):
    event_id: UUID = Field(default_factory=uuid4)
    """The idempotency key, which becomes the event's id."""
    version: StrictInt
    action: RequestAction
    note: Annotated[Note, EmptyAsNone] | None = Field(default=None, validate_default=True)
    """Required for `approve_with_conditions` and `propose_compromise`."""
    compromise_amount_minor: AmountMinor | None = None
    """Optional for `propose_compromise`, and less than the request's amount."""
    duration_hours: PauseHours | None = Field(default=None, validate_default=True)
    """Required for `pause`."""

    @field_validator("note", "duration_hours")
    @classmethod
    def _require_field_of_action(cls, value: object, info: ValidationInfo) -> object:
        action = info.data.get("action")
        if value is None and action and REQUIRED_FIELD_BY_ACTION.get(action) == info.field_name:
            raise PydanticCustomError("missing", "Field required for this action")
        return value


class CommentBody(InputSchema):
    event_id: UUID = Field(default_factory=uuid4)
    """The idempotency key, which becomes the event's id."""
    note: Annotated[Note, Field(min_length=1)]


class RequestEvent(OutputSchema):
    id: UUID
    request_id: UUID
    actor_id: Annotated[UUID | Literal["system"], BeforeValidator(lambda value: value or "system")]
    type: RequestEventType
    note: str | None
    answer: RequestStatus | None
    """The resulting status of an `answered` event."""
    compromise_amount_minor: int | None
    duration_hours: int | None
    at: datetime


class PurchaseRequest(OutputSchema):
    id: UUID
    couple_id: UUID
    requester_id: UUID
    title: str
    amount_minor: int
    link: str | None
    reason: str | None
    category_id: UUID
    category_name: str
    category_key: BuiltinCategoryKey | None
    manual: bool
    has_photo: bool
    ask_reason: AskReason | None
    approval_limit_minor: int
    """The couple's limit when the request was created."""
    status: RequestStatus
    version: int
    paused_from_status: RequestStatus | None
    pause_until: datetime | None
    conditions: str | None
    compromise_note: str | None
    compromise_amount_minor: int | None
    bought: bool
    created_at: datetime
    updated_at: datetime
    """Also changes with a comment, a reminder or a photo, which `version` does not."""
    closed_at: datetime | None
    available_actions: tuple[RequestAction, ...] = ()
    """The transitions that the viewer may apply."""


class PurchaseRequestDetail(PurchaseRequest):
    events: list[RequestEvent] = Field(default_factory=list)
    """The timeline, oldest first."""
    can_comment: bool = False
    reminder_available_at: datetime | None = None
    """From when the viewer may send the one reminder; null if the viewer cannot send it."""


class PurchaseRequestPage(OutputSchema):
    items: list[PurchaseRequest]
    next_cursor: str | None
