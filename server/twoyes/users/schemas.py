from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from twoyes.api.schemas import OutputSchema

DisplayName = Annotated[str, Field(min_length=1, max_length=40)]


class User(OutputSchema):
    id: UUID
    email: str
    display_name: str | None
    couple_id: UUID | None
    notifications_enabled: bool
    created_at: datetime
