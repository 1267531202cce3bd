"""Field types that several schemas share."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, StrictInt

MAX_AMOUNT_MINOR = 99_999_999


def _remove_separators(code: str) -> str:
    return re.sub(r"\W", "", code)


AmountMinor = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT_MINOR)]

# A sign-in or invite code, which people type and paste with spaces and hyphens.
EnteredCode = Annotated[str, Field(min_length=1, max_length=32), AfterValidator(_remove_separators)]
