"""Sample chats of Alex. Jonas's last messages are unread, and Theo's chat is empty."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import insert

from nearbeat.clock import MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.messages import ChatMember, Message, MessageKind
from nearbeat.models.users import User
from nearbeat.schemas.messages import REACTIONS
from nearbeat.services import chats

HOUR_MINUTES = 60
DAY_MINUTES = 24 * HOUR_MINUTES


class SampleMessage(NamedTuple):
    age_minutes: int
    sender_name: str
    # None for a nudge.
    body: str | None
    is_read: bool = True


CHATS = {
    "Maya": [
        SampleMessage(3 * DAY_MINUTES + 40, "Maya", "They want me back for a second interview"),
        SampleMessage(3 * DAY_MINUTES + 37, "Alex", "Of course they do. Want to practise?"),
        SampleMessage(3 * DAY_MINUTES + 35, "Maya", "🙏"),
        SampleMessage(DAY_MINUTES + 12, "Alex", "Early night tonight. You’ve got this."),
        SampleMessage(DAY_MINUTES + 9, "Maya", "Trying. My brain has other plans"),
        SampleMessage(24, "Maya", "Finally out of the interview"),
        SampleMessage(23, "Alex", "I saw that heart rate. How did it go?"),
        SampleMessage(21, "Maya", "They asked when I can start!"),
        SampleMessage(20, "Alex", "❤️"),
        SampleMessage(17, "Maya", None),
        SampleMessage(14, "Maya", "Walking to the station now"),
        SampleMessage(13, "Alex", "Dinner is on me tonight"),
    ],
    "Jonas": [
        SampleMessage(2 * DAY_MINUTES + 95, "Alex", "How’s the revision going?"),
        SampleMessage(2 * DAY_MINUTES + 70, "Jonas", "I now dream in flashcards"),
        SampleMessage(2 * DAY_MINUTES + 68, "Alex", "😂"),
        SampleMessage(48, "Jonas", "Two exams down, one to go", is_read=False),
        SampleMessage(47, "Jonas", "Climbing on Saturday to celebrate?", is_read=False),
    ],
    "Priya": [
        SampleMessage(DAY_MINUTES + 310, "Priya", "Nights all week, so I’ll be slow to reply"),
        SampleMessage(DAY_MINUTES + 300, "Alex", "Breakfast when you’re back on days?"),
        SampleMessage(DAY_MINUTES + 120, "Priya", "👍"),
    ],
    "Dad": [
        SampleMessage(4 * DAY_MINUTES + 30, "Dad", "Got home safe. Thanks for the lift."),
        SampleMessage(4 * DAY_MINUTES + 25, "Alex", "Any time"),
        SampleMessage(5 * HOUR_MINUTES, "Dad", "Repotted everything. Come and take some herbs."),
        SampleMessage(4 * HOUR_MINUTES, "Alex", "Sunday? I’ll bring lunch", is_read=False),
    ],
}


def get_kind(body: str | None) -> MessageKind:
    if body is None:
        return MessageKind.NUDGE
    return MessageKind.REACTION if body in REACTIONS else MessageKind.TEXT


def create_chat(first: User, second: User, samples: Sequence[SampleMessage]) -> None:
    """Write `samples` into the empty chat of two friends, without events or notifications."""
    chat_id = chats.get_chat(first.id, second.id).id
    ids_by_name = {user.display_name: user.id for user in (first, second)}
    now = get_current_time()
    rows = [
        {
            "friendship_id": chat_id,
            "sequence": sequence,
            "sender_id": ids_by_name[sample.sender_name],
            "kind": get_kind(sample.body),
            "body": sample.body,
            "created_at": now - sample.age_minutes * MINUTE_MS,
            "read_at": now - (sample.age_minutes - 1) * MINUTE_MS if sample.is_read else None,
        }
        for sequence, sample in enumerate(samples, start=1)
    ]
    db.session.connection().execute(insert(Message), rows)

    for user in (first, second):
        received_rows = [row for row in rows if row["sender_id"] != user.id]
        read_rows = [row for row in received_rows if row["read_at"] is not None]
        db.session.add(
            ChatMember(
                friendship_id=chat_id,
                user_id=user.id,
                last_sequence=len(rows),
                unread_count=len(received_rows) - len(read_rows),
                read_sequence=read_rows[-1]["sequence"] if read_rows else 0,
                read_at=read_rows[-1]["read_at"] if read_rows else None,
            )
        )
    db.session.commit()


def seed_messages(members: dict[str, User]) -> None:
    for friend_name, samples in CHATS.items():
        create_chat(members["Alex"], members[friend_name], samples)
