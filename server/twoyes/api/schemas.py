"""The base classes of request and response schemas. JSON is camelCase; Python is snake_case."""

from pydantic import AliasGenerator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from twoyes.errors import ErrorCode


class InputSchema(BaseModel):
    """A JSON body or a query string.

    Text is trimmed, and its length then counts code points. Unknown fields are ignored, so that a
    newer app can send them.
    """

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
        use_attribute_docstrings=True,
    )

    @field_validator("*")
    @classmethod
    def _reject_nul(cls, value: object) -> object:
        # PostgreSQL cannot store this character.
        if isinstance(value, str) and "\0" in value:
            raise PydanticCustomError("nul_character", "String should not contain a NUL character")
        return value


class OutputSchema(BaseModel):
    """A response body. `model_validate` builds it from a database model or a result row."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )


class ErrorResponse(BaseModel):
    """`fields` maps each invalid field to its problem, and is present for `validation_failed`."""

    code: ErrorCode
    message: str
    fields: dict[str, str] = Field(default_factory=dict)
