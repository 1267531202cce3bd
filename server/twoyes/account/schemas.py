from pydantic import StrictBool

from twoyes.api.schemas import InputSchema, OutputSchema
from twoyes.couples.schemas import Couple
from twoyes.users.schemas import DisplayName, User


class UpdateMeBody(InputSchema):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    notifications_enabled: StrictBool | None = None


class Me(OutputSchema):
    user: User
    couple: Couple | None
    past_couples: list[Couple]
    """Newest first."""
    notification_delivery_failed: bool
    """Whether the latest push message or email to this user failed."""
