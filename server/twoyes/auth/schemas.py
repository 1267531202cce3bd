from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from twoyes.api.fields import EnteredCode
from twoyes.api.schemas import InputSchema, OutputSchema
from twoyes.users.schemas import User


def _normalize_email(email: str) -> str:
    """Return the lowercase ASCII form of `email`, which every SMTP server accepts."""
    try:
        address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("email", "Input should be a valid email address") from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]


class SendCodeBody(InputSchema):
    email: Email


class VerifyCodeBody(InputSchema):
    email: Email
    code: EnteredCode


class PushTokenBody(InputSchema):
    token: Annotated[str, Field(min_length=1, max_length=4096)]


class SignInResult(OutputSchema):
    token: str
    user: User
