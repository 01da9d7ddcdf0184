from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from nearbeat.models.messages import MessageKind
from nearbeat.schemas.base import RequestModel, ResponseModel, limit_characters
from nearbeat.schemas.profiles import Person

MAX_PAGE_SIZE = 100
MAX_SEQUENCE = 2**53 - 1

REACTIONS = ("❤️", "👍", "😂", "😮", "🙏")
VARIATION_SELECTORS = "\ufe0e\ufe0f"
REACTIONS_BY_BASE = {reaction.rstrip(VARIATION_SELECTORS): reaction for reaction in REACTIONS}

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class MessageCreate(RequestModel):
    id: UUID
    kind: Literal["text", "reaction"]
    body: Annotated[str, limit_characters(1000)]

    @field_validator("body")
    @classmethod
    def normalize_reaction(cls, body: str, info: ValidationInfo) -> str:
        if info.data.get("kind") != MessageKind.REACTION:
            return body
        reaction = REACTIONS_BY_BASE.get(body.rstrip(VARIATION_SELECTORS))
        if reaction is None:
            raise ValueError(f"must be one of {' '.join(REACTIONS)}")
        return reaction


class NudgeCreate(RequestModel):
    id: UUID


class ReadReceiptCreate(RequestModel):
    sequence: SequenceNumber


class MessagePageQuery(RequestModel):
    before: SequenceNumber | None = None
    after: SequenceNumber | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 50

    @model_validator(mode="after")
    def check_single_cursor(self) -> Self:
        if self.before is not None and self.after is not None:
            raise ValueError("before and after are mutually exclusive")
        return self


class MessageResponse(ResponseModel):
    id: UUID
    sequence: int
    sender_id: UUID
    kind: MessageKind
    body: str | None = None
    created_at: int
    read_at: int | None = None


class Chat(ResponseModel):
    """`id` changes with a new friendship. The friend has read up to `friendReadSequence`."""

    id: UUID
    friend: Person
    last_message: MessageResponse | None = None
    unread_count: int = 0
    friend_read_sequence: int = 0
    friend_read_at: int | None = None


class ChatList(ResponseModel):
    chats: list[Chat]


class MessagePage(ResponseModel):
    """`messages` is in ascending order. `hasMore` refers to the direction of paging."""

    chat: Chat
    messages: list[MessageResponse]
    has_more: bool


class ChatEvent(ResponseModel):
    """`friendId` and `unreadCount` are as the event's recipient sees the chat."""

    chat_id: UUID
    friend_id: UUID
    unread_count: int


class MessageEvent(ChatEvent):
    message: MessageResponse


class ReadEvent(ChatEvent):
    reader_id: UUID
    sequence: int
    read_at: int
