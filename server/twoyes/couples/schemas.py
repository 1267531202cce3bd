from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, computed_field
from pydantic_core import PydanticCustomError

from twoyes.api.fields import EnteredCode
from twoyes.api.schemas import InputSchema, OutputSchema
from twoyes.couples.currencies import get_currency_name, list_currency_codes
from twoyes.couples.models import CoupleStatus
from twoyes.users.schemas import DisplayName


def _validate_currency(code: str) -> str:
    if code not in list_currency_codes():
        raise PydanticCustomError("currency", "Input should be the ISO 4217 code of a currency")
    return code


class CreateCoupleBody(InputSchema):
    display_name: DisplayName
    currency: Annotated[
        str,
        StringConstraints(min_length=3, max_length=3, to_upper=True),
        AfterValidator(_validate_currency),
    ]


class JoinCoupleBody(InputSchema):
    display_name: DisplayName
    code: Annotated[EnteredCode, AfterValidator(str.upper)]


class Invite(OutputSchema):
    code: str
    expires_at: datetime


class Member(OutputSchema):
    id: UUID = Field(validation_alias="user_id")
    display_name: str
    """Frozen when the couple is dissolved; "Former partner" once the account is deleted."""
    deleted: bool


class Couple(OutputSchema):
    id: UUID
    status: CoupleStatus
    currency: str
    currency_exponent: int
    approval_limit_minor: int
    member_ids: list[UUID]
    members: list[Member]
    invite: Invite | None = Field(validation_alias="unused_invite")
    """Only while pairing. An expired invite is returned for a week, and is null after that."""
    created_at: datetime
    dissolved_at: datetime | None

    @computed_field
    def currency_name(self) -> str:
        return get_currency_name(self.currency)


class Currency(OutputSchema):
    code: str
    name: str


class CurrencyList(OutputSchema):
    items: list[Currency]
