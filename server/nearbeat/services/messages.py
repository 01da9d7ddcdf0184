"""Sending messages and marking them read.

Each write locks both users, which orders the messages of a chat and excludes a concurrent block.
"""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from nearbeat.clock import MINUTE_MS, get_current_time
from nearbeat.errors import ConflictError, TooManyRequestsError, UnprocessableError
from nearbeat.extensions import db
from nearbeat.models.messages import ChatMember, Message, MessageKind
from nearbeat.models.notifications import NotificationKind
from nearbeat.schemas.messages import Chat, MessageEvent, MessageResponse, ReadEvent
from nearbeat.services import chats, notifications, users
from nearbeat.services.events import publish_event
from nearbeat.services.notifications import NotificationContent

NUDGE_INTERVAL_MINUTES = 10

EVENT_NAMES = {
    MessageKind.TEXT: "message:new",
    MessageKind.REACTION: "reaction",
    MessageKind.NUDGE: "nudge",
}


def send_message(
    sender_id: UUID, friend_id: UUID, message_id: UUID, kind: MessageKind, body: str | None = None
) -> MessageResponse:
    """Append a message to the chat. A repeated `message_id` returns the stored message."""
    sender_name = users.lock_users(sender_id, friend_id)[sender_id].display_name
    chat = chats.get_chat(sender_id, friend_id)
    stored_message = db.session.scalar(
        select(Message).filter_by(id=message_id, friendship_id=chat.id, sender_id=sender_id)
    )
    if stored_message is not None:
        return MessageResponse.model_validate(stored_message)

    message = Message(
        id=message_id,
        friendship_id=chat.id,
        sequence=chats.get_last_sequence(chat) + 1,
        sender_id=sender_id,
        kind=kind,
        body=body,
    )
    insert_message(message)
    sender, recipient = load_members(chat.id, sender_id, friend_id)
    if kind is MessageKind.NUDGE:
        record_nudge(sender, message.created_at)
    sender.last_sequence = recipient.last_sequence = message.sequence
    recipient.unread_count += 1

    response = MessageResponse.model_validate(message)
    for member, other in ((sender, recipient), (recipient, sender)):
        event = MessageEvent(
            chat_id=chat.id,
            friend_id=other.user_id,
            unread_count=member.unread_count,
            message=response,
        )
        publish_event(EVENT_NAMES[kind], event, [member.user_id])
    notify_recipient(friend_id, message, sender_name)
    db.session.commit()
    return response


def insert_message(message: Message) -> None:
    db.session.add(message)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("message_id_conflict", "id belongs to another message.") from error


def load_members(chat_id: UUID, user_id: UUID, friend_id: UUID) -> tuple[ChatMember, ChatMember]:
    """Return the counters of `user_id` and `friend_id`, creating them for the first message."""
    members = db.session.scalars(select(ChatMember).filter_by(friendship_id=chat_id)).all()
    if not members:
        members = [
            ChatMember(friendship_id=chat_id, user_id=member_id, unread_count=0, read_sequence=0)
            for member_id in (user_id, friend_id)
        ]
        db.session.add_all(members)
    members_by_id = {member.user_id: member for member in members}
    return members_by_id[user_id], members_by_id[friend_id]


def record_nudge(sender: ChatMember, now: int) -> None:
    interval_start = now - NUDGE_INTERVAL_MINUTES * MINUTE_MS
    if sender.nudge_sent_at is not None and sender.nudge_sent_at > interval_start:
        raise TooManyRequestsError(
            "nudge_rate_limited",
            f"The limit is one nudge per friend per {NUDGE_INTERVAL_MINUTES} minutes.",
        )
    sender.nudge_sent_at = now


def notify_recipient(recipient_id: UUID, message: Message, sender_name: str) -> None:
    """Notify without quoting text, which may contain health values or a location."""
    is_nudge = message.kind is MessageKind.NUDGE
    bodies = {
        MessageKind.TEXT: "Sent you a message.",
        MessageKind.REACTION: f"Sent you {message.body}",
        MessageKind.NUDGE: "Nudged you.",
    }
    content = NotificationContent(
        kind=NotificationKind.NUDGE if is_nudge else NotificationKind.MESSAGE,
        actor_id=message.sender_id,
        title=sender_name,
        body=bodies[message.kind],
        path=f"/chats/{message.sender_id}",
        message_sequence=message.sequence,
    )
    # A phone that was offline shows one notification per chat and kind, not one per message.
    notifications.delete_previous(recipient_id, content)
    notifications.send(recipient_id, content)


def mark_read(reader_id: UUID, friend_id: UUID, sequence: int) -> Chat:
    """Mark the messages of `friend_id` as read, up to and including `sequence`."""
    users.lock_users(reader_id, friend_id)
    chat = chats.get_chat(reader_id, friend_id)
    if sequence > chats.get_last_sequence(chat):
        raise UnprocessableError("sequence_unknown", "sequence is beyond the chat's last message.")
    if chat.unread_count == 0:
        return chat

    reader, friend = load_members(chat.id, reader_id, friend_id)
    now = get_current_time()
    result = db.session.connection().execute(
        update(Message)
        .filter_by(friendship_id=chat.id, sender_id=friend_id)
        .where(Message.sequence.between(reader.read_sequence + 1, sequence))
        .values(read_at=now)
    )
    if result.rowcount == 0:
        return chat
    reader.unread_count -= result.rowcount
    reader.read_sequence = sequence
    reader.read_at = now

    for member, other in ((reader, friend), (friend, reader)):
        event = ReadEvent(
            chat_id=chat.id,
            friend_id=other.user_id,
            unread_count=member.unread_count,
            reader_id=reader_id,
            sequence=sequence,
            read_at=now,
        )
        publish_event("message:read", event, [member.user_id])
    notifications.delete_for_read_messages(reader_id, friend_id, sequence)
    updated_chat = chats.get_chat(reader_id, friend_id)
    db.session.commit()
    return updated_chat
