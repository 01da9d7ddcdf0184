"""Rate limits of signing in by emailed code, as context managers.

Flask-Limiter stores the limit of a `with` statement globally, by source line. Each limit therefore
has a line of its own, and reads its key from the request context.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from flask import current_app, g

from nearbeat.extensions import limiter


@contextmanager
def limit_sign_in_by_ip() -> Iterator[None]:
    with limiter.limit(current_app.config["SIGN_IN_LIMIT_PER_IP"]):
        yield


@contextmanager
def limit_code_requests(email: str) -> Iterator[None]:
    g.sign_in_email = email
    with limiter.limit("5 per 15 minutes; 20 per day", key_func=lambda: g.sign_in_email):
        yield
