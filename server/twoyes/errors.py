"""The errors that services raise. A message names ids and limits, and never a user's text."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """The cause of an error. The app chooses its own text by this value."""

    ALREADY_PAIRED = auto()
    BAD_REQUEST = auto()
    CATEGORY_LIMIT_REACHED = auto()
    COUPLE_FULL = auto()
    COUPLE_NOT_ACTIVE = auto()
    DUPLICATE_CATEGORY = auto()
    DUPLICATE_ID = auto()
    IMAGE_TOO_LARGE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_IMAGE = auto()
    INVALID_INVITE = auto()
    INVALID_TRANSITION = auto()
    LAST_CATEGORY = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    NOT_PROPOSER = auto()
    NOT_REQUESTER = auto()
    OWN_INVITE = auto()
    OWN_REQUEST = auto()
    OWN_RULE_CHANGE = auto()
    PAYLOAD_TOO_LARGE = auto()
    PHOTO_ALREADY_SET = auto()
    RATE_LIMITED = auto()
    REMINDER_NOT_AVAILABLE = auto()
    RULE_CHANGE_NOT_PENDING = auto()
    SERVICE_UNAVAILABLE = auto()
    UNAUTHORIZED = auto()
    UNCHANGED_VALUE = auto()
    VALIDATION_FAILED = auto()
    VERSION_CONFLICT = auto()


class ApiError(Exception):
    """An error that the client receives as JSON, with the subclass's HTTP status."""

    status: HTTPStatus

    def __init__(self, code: ErrorCode, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED, "the bearer token is missing, malformed, expired or revoked"
        )
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The resource does not exist, or it belongs to another couple."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class UnprocessableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldsError(UnprocessableError):
    """`fields` maps the JSON name of each invalid field to its problem."""

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED, f"invalid fields: {', '.join(fields)}", fields
        )


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED, f"too many attempts; retry after {retry_after_seconds} seconds"
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)
