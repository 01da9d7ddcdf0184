from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.clock import get_current_time
from nearbeat.models.base import Base, reference_user


class MessageKind(StrEnum):
    TEXT = "text"
    REACTION = "reaction"
    NUDGE = "nudge"


class Message(Base):
    """`sequence` numbers the messages of a chat from 1, in commit order and without gaps."""

    __tablename__ = "messages"

    friendship_id: Mapped[UUID] = mapped_column(
        ForeignKey("friendships.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(primary_key=True)
    # Chosen by the sender's phone, so that a retry is recognized.
    id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    sender_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    kind: Mapped[MessageKind]
    # None for a nudge.
    body: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[int] = mapped_column(default=get_current_time)
    read_at: Mapped[int | None]


class ChatMember(Base):
    """One user's counters in a chat, so that no request scans its messages.

    The two rows of a chat exist from its first message.
    """

    __tablename__ = "chat_members"

    friendship_id: Mapped[UUID] = mapped_column(
        ForeignKey("friendships.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True, index=True)
    # The sequence of the chat's last message, from either sender.
    last_sequence: Mapped[int]
    unread_count: Mapped[int]
    # The user has read every received message up to this sequence, as of `read_at`.
    read_sequence: Mapped[int]
    read_at: Mapped[int | None]
    nudge_sent_at: Mapped[int | None]
