"""Rate limits of signing in by emailed code, as context managers."""

from flask import current_app
from flask_limiter import RouteLimit

from nearbeat.extensions import limiter


def limit_sign_in_by_ip() -> RouteLimit:
    return limiter.limit(current_app.config["SIGN_IN_LIMIT_PER_IP"])


def limit_code_requests(email: str) -> RouteLimit:
    return limiter.limit("5 per 15 minutes; 20 per day", key_func=lambda: email)
