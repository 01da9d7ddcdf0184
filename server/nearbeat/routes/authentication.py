"""Every API route requires an access token unless it is marked `public`."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, Literal, TypeVar, cast
from uuid import UUID

from flask import current_app, g, request
from flask_jwt_extended import decode_token
from jwt import PyJWTError
from werkzeug.local import LocalProxy

from nearbeat.clock import SECOND_MS, get_current_time
from nearbeat.errors import UnauthorizedError
from nearbeat.services import sessions

View = TypeVar("View", bound=Callable[..., Any])

TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class Identity:
    id: UUID
    session_id: UUID


@dataclass(frozen=True)
class VerifiedToken:
    identity: Identity
    type: str
    expires_at: int


current_user = cast(Identity, LocalProxy(lambda: g.identity))


def public(view: View) -> View:
    vars(view)["is_public"] = True
    return view


def is_public(view: Callable[..., Any]) -> bool:
    return "is_public" in vars(view)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def verify_token(token: str) -> VerifiedToken:
    """Verify the signature of `token`. A cached result may have expired since."""
    try:
        claims = decode_token(token)
    except (PyJWTError, UnicodeError) as error:
        raise UnauthorizedError("unauthorized", "The token is expired or invalid.") from error
    identity = Identity(id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
    return VerifiedToken(identity, claims["type"], claims["exp"] * SECOND_MS)


def decode_identity(token: str, token_type: Literal["access", "refresh"]) -> Identity:
    """Verify the signature, expiry and type of `token`. The caller checks its session."""
    verified = verify_token(token)
    if verified.expires_at <= get_current_time():
        raise UnauthorizedError("unauthorized", "The token is expired.")
    if verified.type != token_type:
        raise UnauthorizedError("unauthorized", f"The token's type is not {token_type}.")
    return verified.identity


def authenticate_request() -> None:
    if request.method == "OPTIONS" or is_public(current_app.view_functions[str(request.endpoint)]):
        return
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    identity = decode_identity(token, "access")
    if not sessions.is_session_active(identity.session_id):
        raise UnauthorizedError("unauthorized", "The session is revoked.")
    g.identity = identity


def get_user_limit_key() -> str:
    return str(current_user.id)
