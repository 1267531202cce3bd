from enum import StrEnum, auto
from uuid import UUID

from twoyes.api.schemas import OutputSchema


class ResourceType(StrEnum):
    REQUEST = auto()
    RULE_CHANGE = auto()
    COUPLE = auto()
    NOTIFICATION = auto()


class ResourceChange(OutputSchema):
    """The payload of the `resource_changed` socket event. The app refetches the resource."""

    type: ResourceType
    id: UUID
