"""Field types that several schemas share. Text lengths count code points after trimming."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, StrictInt, StringConstraints
from pydantic_core import PydanticCustomError

MAX_AMOUNT_MINOR = 99_999_999


def _reject_nul(text: str) -> str:
    # PostgreSQL cannot store this character.
    if "\0" in text:
        raise PydanticCustomError("nul_character", "String should not contain a NUL character")
    return text


def _remove_separators(code: str) -> str:
    return re.sub(r"\W", "", code)


Text = Annotated[str, StringConstraints(strip_whitespace=True)]
"""Use as `Annotated[Text, Field(max_length=...), WithoutNul]`."""

WithoutNul = AfterValidator(_reject_nul)
EmptyAsNone = AfterValidator(lambda text: text or None)

AmountMinor = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT_MINOR)]

TypedCode = Annotated[Text, Field(min_length=1, max_length=32), AfterValidator(_remove_separators)]
"""A sign-in or invite code, which people type and paste with spaces and hyphens."""
