"""Turns every failure of a moderator page into HTML."""

import logging

from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from nearbeat.errors import ApiError

logger = logging.getLogger(__name__)

TEXTS_BY_STATUS = {
    404: ("Nothing here", "The link may be wrong, or one of the members deleted their account."),
    409: ("Already handled", "Someone got there first. Nothing was changed."),
    429: ("Too many attempts", "Wait a few minutes, then try again."),
    503: ("Temporarily unavailable", "Please try again in a moment."),
}
DEFAULT_TEXTS = ("Something went wrong", "Go back and try again.")


def render_error(status_code: int, texts: tuple[str, str] | None = None) -> ResponseReturnValue:
    title, advice = texts or TEXTS_BY_STATUS.get(status_code, DEFAULT_TEXTS)
    return render_template("moderation/error.html", title=title, advice=advice), status_code


def handle_http_error(error: HTTPException) -> ResponseReturnValue:
    return render_error(error.code or 500)


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    return render_error(error.status_code)


def handle_csrf_error(error: CSRFError) -> ResponseReturnValue:
    return render_error(400, ("This page has expired", "Nothing was changed. Open it again."))


def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
    field_name = error.errors()[0]["loc"][0]
    return render_error(422, ("That didn’t work", f"Go back and check the {field_name}."))


def handle_database_error(error: Exception) -> ResponseReturnValue:
    logger.error("A database operation failed", exc_info=error)
    return render_error(503)


def register_error_pages(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(HTTPException, handle_http_error)
    blueprint.register_error_handler(ApiError, handle_api_error)
    blueprint.register_error_handler(CSRFError, handle_csrf_error)
    blueprint.register_error_handler(ValidationError, handle_validation_error)
    blueprint.register_error_handler(OperationalError, handle_database_error)
    blueprint.register_error_handler(PoolTimeoutError, handle_database_error)
