"""The decorator that validates a route's input and describes the route in OpenAPI."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from inspect import signature
from typing import Any

from flask import Request
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails, from_json
from spectree import Response, SpecTree

from twoyes.api.schemas import ErrorResponse
from twoyes.errors import InvalidFieldsError

View = Callable[..., Any]
NoContent = tuple[str, int]

NO_CONTENT: NoContent = ("", 204)
SECURITY_SCHEME_NAME = "bearerAuth"

# pydantic's own messages for these error types quote the input.
MESSAGES_BY_ERROR_TYPE = {
    "union_tag_invalid": "Input should have a known kind",
    "uuid_parsing": "Input should be a valid UUID",
}


@dataclass(frozen=True)
class Operation:
    """The properties of a route that spectree has no setting for."""

    id: str
    is_public: bool
    request_media_type: str | None
    response_media_type: str | None


class StrictJSONProvider(DefaultJSONProvider):
    """Treats deep nesting, lone surrogates and NaN as invalid JSON, unlike the standard parser."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


operations_by_view: dict[View, Operation] = {}

spectree = SpecTree(
    "flask",
    title="Twoyes API",
    version="1.0.0",
    validation_error_model=ErrorResponse,
    naming_strategy=lambda schema: schema.__name__,
    nested_naming_strategy=lambda _parent_name, name: name,
)


def endpoint(
    responses: Mapping[int, type[BaseModel] | None],
    *,
    errors: Sequence[int] = (),
    public: bool = False,
    request_media_type: str | None = None,
    response_media_type: str | None = None,
) -> Callable[[View], View]:
    """Validate the view's `json` and `query` parameters, and serialize the schema it returns.

    `responses` maps each success status to its schema. `errors` lists the route's error statuses
    other than 401, 413, 422 and 503. A route requires a session unless it is `public`. The media
    types describe a request or response body that is not JSON.
    """

    def decorate(view: View) -> View:
        operation = Operation(
            to_camel(view.__name__), public, request_media_type, response_media_type
        )
        expects_json = "json" in signature(view).parameters
        error_statuses = {*errors, 422, 503}
        if not public:
            error_statuses.add(401)
        if expects_json or request_media_type:
            error_statuses.add(413)
        schemas = {**responses, **dict.fromkeys(sorted(error_statuses), ErrorResponse)}

        validated_view: View = spectree.validate(
            operation_id=operation.id,
            security=None if public else {SECURITY_SCHEME_NAME: []},
            resp=Response(**{f"HTTP_{status}": schema for status, schema in schemas.items()}),
            before=partial(_raise_for_invalid_input, expects_json),
        )(view)
        operations_by_view[validated_view] = operation
        return validated_view

    return decorate


def _raise_for_invalid_input(
    expects_json: bool, request: Request, _response: object, error: Exception | None, *_: object
) -> None:
    """Replace spectree's own responses, which echo the input and accept a form as no body."""
    if expects_json and not isinstance(request.get_json(silent=True), dict):
        raise InvalidFieldsError({"body": "Input should be a JSON object sent as application/json"})
    if isinstance(error, ValidationError):
        raise InvalidFieldsError(dict(_describe_error(details) for details in error.errors()))


def _describe_error(details: ErrorDetails) -> tuple[str, str]:
    """Return the innermost field name of a validation error, and its message."""
    field_names = ["body", *(part for part in details["loc"] if isinstance(part, str))]
    return field_names[-1], MESSAGES_BY_ERROR_TYPE.get(details["type"], details["msg"])
