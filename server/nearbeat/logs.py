"""JSON logs on standard output: one line per request, and one per warning or error.

A line never holds a request's body, query string or headers, or an exception's message, because
these can contain health values, coordinates, codes, tokens and email addresses.
"""

import logging
import re
import secrets
import sys
from time import perf_counter
from traceback import walk_tb
from typing import Any

import structlog
from flask import Flask, Response, g, has_app_context, request, request_finished, request_started
from structlog.typing import EventDict, Processor

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
# Without a level of their own, these add a handler that prints exception messages.
SOCKET_LOGGER_NAMES = ("engineio.server", "socketio.server")

request_logger = structlog.get_logger()


def add_request_id(logger: object, method_name: str, event: EventDict) -> EventDict:
    if has_app_context() and "request_id" in g:
        event["request_id"] = g.request_id
    return event


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }
    # The error number of MySQL or of the operating system, or the status of an SMTP reply.
    is_numbered = isinstance(error, OSError) or type(error).__module__.startswith("pymysql")
    if is_numbered and error.args and isinstance(error.args[0], int):
        description["number"] = error.args[0]
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


def replace_exception(logger: object, method_name: str, event: EventDict) -> EventDict:
    _, error, _ = event.pop("exc_info", (None, None, None))
    if error is not None:
        event["exception"] = describe_exception(error)
    return event


def configure_logging() -> None:
    """Call this before `create_app`."""
    shared_processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        add_request_id,
    ]
    renderer = structlog.processors.JSONRenderer()
    # Request lines bypass the logging module, which is several times slower.
    structlog.configure(
        processors=[*shared_processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*shared_processors, structlog.stdlib.add_logger_name],
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                replace_exception,
                renderer,
            ],
        )
    )
    # At INFO, Flask-Limiter logs the key of an exceeded limit, which can be an email address.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("gunicorn.error").handlers = [handler]
    for name in SOCKET_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.ERROR)


def start_request(app: Flask) -> None:
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else secrets.token_hex(16)
    g.request_start_time = perf_counter()


def finish_request(app: Flask, response: Response) -> None:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    request_logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((perf_counter() - g.request_start_time) * 1000, 1),
        user_id=str(g.identity.id) if "identity" in g else None,
    )


def register_request_log(app: Flask) -> None:
    request_started.connect(start_request, app)
    request_finished.connect(finish_request, app)
