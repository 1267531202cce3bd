"""Turns every exception into a JSON error response."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from twoyes.api.schemas import ErrorResponse
from twoyes.errors import ApiError, ErrorCode, ServiceUnavailableError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)
    # Flask logs any other exception and passes it to this handler as an InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_exception)


def _handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields or {})
    response = _build_response(body, error.status)
    response.headers.update(error.headers)
    return response


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.error("the database is unavailable", exc_info=error)
    return _handle_api_error(ServiceUnavailableError("the database is unavailable"))


def _handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    response = _build_response(ErrorResponse(code=code, message=status.phrase), status)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def _build_response(body: ErrorResponse, status: HTTPStatus) -> Response:
    content = body.model_dump_json(exclude_defaults=True)
    return Response(content, status, mimetype="application/json")
