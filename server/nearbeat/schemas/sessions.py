from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from nearbeat.schemas.base import Code, RequestModel, ResponseModel, SingleLine, limit_characters

Email = Annotated[EmailStr, AfterValidator(str.lower)]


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
