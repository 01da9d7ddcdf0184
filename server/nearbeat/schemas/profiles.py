from typing import Annotated
from uuid import UUID

import regex
from apiflask.fields import UploadFile
from pydantic import AfterValidator

from nearbeat.models.users import Plan
from nearbeat.schemas.base import RequestModel, ResponseModel, SingleLine, limit_characters

EMOJI_PATTERN = regex.compile(
    r"\p{Extended_Pictographic}|\p{Regional_Indicator}|[0-9#*]\uFE0F?\u20E3"
)


def validate_emoji(text: str) -> str:
    if not EMOJI_PATTERN.match(text):
        raise ValueError("must be an emoji")
    return text


class Status(ResponseModel):
    emoji: str
    text: str
    expires_at: int


class Person(ResponseModel):
    id: UUID
    display_name: str
    avatar_url: str | None = None


class Profile(Person):
    email: str
    invite_code: str
    status: Status | None = None
    plan: Plan
    plan_expires_at: int | None = None
    is_sharing_paused: bool
    is_onboarded: bool


class ProfileUpdate(RequestModel):
    display_name: Annotated[SingleLine, limit_characters(40)] | None = None
    is_onboarded: bool | None = None


class StatusUpdate(RequestModel):
    emoji: Annotated[str, limit_characters(1), AfterValidator(validate_emoji)]
    text: Annotated[SingleLine, limit_characters(60, allow_blank=True)]


class AvatarUpload(RequestModel):
    image: UploadFile
