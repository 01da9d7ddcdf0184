"""The moderator pages: server-rendered HTML under /moderation, with a cookie session."""

from datetime import UTC, datetime
from typing import NoReturn

from apiflask import APIBlueprint
from flask import Flask, Response, abort
from flask_wtf import CSRFProtect

from nearbeat.clock import SECOND_MS
from nearbeat.routes.moderation import pages, sign_in
from nearbeat.routes.moderation.error_pages import register_error_pages

URL_PREFIX = "/moderation"

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

csrf = CSRFProtect()


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


def reject_unknown_path(path: str) -> NoReturn:
    """Match any path under the prefix, since a blueprint cannot handle a routing error."""
    abort(404)


def convert_to_datetime(instant: int) -> datetime:
    return datetime.fromtimestamp(instant / SECOND_MS, UTC)


def register_moderation(app: Flask) -> None:
    app.config.update(
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SECURE=True,
        SESSION_COOKIE_HTTPONLY=True,
        SESSION_COOKIE_SAMESITE="Lax",
        # The API takes no cookies, so only this blueprint checks the CSRF token.
        WTF_CSRF_CHECK_DEFAULT=False,
    )
    csrf.init_app(app)

    moderation = APIBlueprint("moderation", __name__, url_prefix=URL_PREFIX, enable_openapi=False)
    moderation.before_request(csrf.protect)
    moderation.after_request(add_security_headers)
    moderation.add_app_template_filter(convert_to_datetime, "datetime")
    moderation.add_url_rule("/<path:path>", view_func=reject_unknown_path, methods=["GET", "POST"])
    moderation.register_blueprint(sign_in.blueprint)
    moderation.register_blueprint(pages.blueprint)
    register_error_pages(moderation)
    app.register_blueprint(moderation)
