"""Turns every failure into an `ErrorResponse`."""

import logging
from typing import Any, NoReturn

from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseReturnValueType
from flask import Request, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from nearbeat.errors import ApiError
from nearbeat.routes.deadlocks import retry_on_deadlock
from nearbeat.schemas.base import ErrorResponse

logger = logging.getLogger(__name__)

ErrorResult = tuple[dict[str, Any], int]

HTTP_ERROR_CODES = {
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
}


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        """Name the cause, which Flask omits outside debug mode."""
        raise ApiError("bad_request", f"The body is not valid JSON: {e}")


def build_response(
    status_code: int, code: str, message: str, fields: dict[str, list[str]] | None = None
) -> ErrorResult:
    return ErrorResponse(code=code, message=message, fields=fields).model_dump(), status_code


def handle_http_error(error: HTTPError) -> ResponseReturnValueType:
    code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
    if error.status_code == 413:
        message = f"The request body exceeds {request.max_content_length} bytes."
        return build_response(413, code, message)
    # Validation details have the shape {location: {field: messages}}.
    fields = next(iter(error.detail.values()), None)
    body = ErrorResponse(code=code, message=error.message or code, fields=fields)
    return body.model_dump(), error.status_code, error.headers


def handle_api_error(error: ApiError) -> ErrorResult:
    if error.status_code >= 500:
        logger.error("A request failed with %s", error.code, exc_info=error)
    return build_response(error.status_code, error.code, error.message)


def handle_nesting_error(error: RecursionError) -> ErrorResult:
    return build_response(400, "bad_request", "The JSON body is nested too deeply.")


def handle_database_error(error: Exception) -> ErrorResult:
    logger.error("A database operation failed", exc_info=error)
    return build_response(503, "database_unavailable", "The database is unavailable.")


def register_error_handlers(app: APIFlask) -> None:
    """Call this after the blueprints are registered, since it wraps their views."""
    for endpoint, view in app.view_functions.items():
        app.view_functions[endpoint] = retry_on_deadlock(view)
    app.request_class = ApiRequest
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RecursionError, handle_nesting_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
