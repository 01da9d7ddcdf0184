from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from nearbeat.schemas.base import Code, RequestModel, ResponseModel, SingleLine, limit_characters


def normalize_email(email: str) -> str:
    # Flask-Mail cannot address a non-ASCII local part, which needs SMTPUTF8.
    if not email.rpartition("@")[0].isascii():
        raise ValueError("must have only ASCII characters before the @")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(RequestModel):
    email: Email


class SignInRequest(RequestModel):
    email: Email
    code: Code
    device_name: Annotated[SingleLine, limit_characters(80)]


class Tokens(ResponseModel):
    user_id: UUID
    access_token: str
    refresh_token: str


class Session(ResponseModel):
    id: UUID
    device_name: str
    last_seen_at: int
    is_current: bool


class SessionList(ResponseModel):
    sessions: list[Session]


class RefreshRequest(RequestModel):
    refresh_token: Annotated[str, Field(max_length=2000)]
