from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel, StrictBool, StrictInt

from twoyes.api.fields import MAX_AMOUNT_MINOR
from twoyes.api.schemas import InputSchema, OutputSchema
from twoyes.couples.models import BuiltinCategoryKey
from twoyes.rules.models import RuleChangeKind, RuleChangeStatus


class RulesQuery(InputSchema):
    couple_id: UUID | None = None
    """A past couple of the user. The default is the current couple."""


class LimitPayload(InputSchema):
    approval_limit_minor: Annotated[StrictInt, Field(ge=0, le=MAX_AMOUNT_MINOR)]


class AlwaysAskPayload(InputSchema):
    category_id: UUID
    always_ask: StrictBool


class AgreementAddPayload(InputSchema):
    text: Annotated[str, Field(min_length=1, max_length=300)]
    source_request_id: UUID | None = None


class AgreementRemovePayload(InputSchema):
    agreement_id: UUID


class CategoryAddPayload(InputSchema):
    name: Annotated[str, Field(min_length=1, max_length=30)]


class CategoryArchivePayload(InputSchema):
    category_id: UUID


class LimitProposal(InputSchema):
    kind: Literal[RuleChangeKind.LIMIT]
    payload: LimitPayload


class AlwaysAskProposal(InputSchema):
    kind: Literal[RuleChangeKind.ALWAYS_ASK]
    payload: AlwaysAskPayload


class AgreementAddProposal(InputSchema):
    kind: Literal[RuleChangeKind.AGREEMENT_ADD]
    payload: AgreementAddPayload


class AgreementRemoveProposal(InputSchema):
    kind: Literal[RuleChangeKind.AGREEMENT_REMOVE]
    payload: AgreementRemovePayload


class CategoryAddProposal(InputSchema):
    kind: Literal[RuleChangeKind.CATEGORY_ADD]
    payload: CategoryAddPayload


class CategoryArchiveProposal(InputSchema):
    kind: Literal[RuleChangeKind.CATEGORY_ARCHIVE]
    payload: CategoryArchivePayload


Proposal = (
    LimitProposal
    | AlwaysAskProposal
    | AgreementAddProposal
    | AgreementRemoveProposal
    | CategoryAddProposal
    | CategoryArchiveProposal
)


class RuleChangeBody(RootModel[Proposal]):
    root: Proposal = Field(discriminator="kind")


class RuleChangeFields(OutputSchema):
    id: UUID
    couple_id: UUID
    proposer_id: UUID
    status: RuleChangeStatus
    target_id: UUID | None
    """The category or agreement that the change applies to, if it exists already."""
    label: str | None
    """The category's name or the agreement's text; null for the limit."""
    created_at: datetime
    decided_at: datetime | None


class LimitChange(LimitProposal, RuleChangeFields):
    old_value: int
    new_value: int


class AlwaysAskChange(AlwaysAskProposal, RuleChangeFields):
    old_value: bool
    new_value: bool


class AgreementAddChange(AgreementAddProposal, RuleChangeFields):
    old_value: None
    new_value: str


class AgreementRemoveChange(AgreementRemoveProposal, RuleChangeFields):
    old_value: str
    new_value: None


class CategoryAddChange(CategoryAddProposal, RuleChangeFields):
    old_value: None
    new_value: str


class CategoryArchiveChange(CategoryArchiveProposal, RuleChangeFields):
    old_value: str
    new_value: None


Change = (
    LimitChange
    | AlwaysAskChange
    | AgreementAddChange
    | AgreementRemoveChange
    | CategoryAddChange
    | CategoryArchiveChange
)


class RuleChange(RootModel[Change]):
    model_config = ConfigDict(from_attributes=True)

    root: Change = Field(discriminator="kind")


class Category(OutputSchema):
    id: UUID
    name: str
    builtin_key: BuiltinCategoryKey | None
    always_ask: bool
    archived: bool


class Agreement(OutputSchema):
    id: UUID
    text: str
    source_request_id: UUID | None
    source_request_title: str | None
    active: bool
    created_at: datetime


class Rules(OutputSchema):
    approval_limit_minor: int
    """0 means that the partners ask each other about everything."""
    categories: list[Category]
    """The built-in categories, then the custom ones by creation. Includes archived ones."""
    agreements: list[Agreement]
    """The active agreements, oldest first."""
    pending_changes: list[RuleChange]
    """Newest first."""
