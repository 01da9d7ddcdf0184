"""Chat queries. Their cost does not depend on the length of a thread."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import aliased

from nearbeat.errors import FriendNotFoundError
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.friends import SharePolicy
from nearbeat.models.messages import ChatMember, Message
from nearbeat.schemas.messages import Chat, ChatList, MessagePage, MessagePageQuery, MessageResponse
from nearbeat.schemas.profiles import Person
from nearbeat.services import profiles, visibility
from nearbeat.services.visibility import Owner, Viewer

FriendMember = aliased(ChatMember, name="friend_member")

# One row per friend of `viewer_id`. The columns of `Message` hold the last message.
CHATS_QUERY = (
    visibility.OWNERS_QUERY.add_columns(
        SharePolicy.friendship_id.label("chat_id"),
        Owner.display_name,
        Owner.avatar_updated_at,
        ChatMember.unread_count,
        FriendMember.read_sequence.label("friend_read_sequence"),
        FriendMember.read_at.label("friend_read_at"),
        Message.__table__,
    )
    .outerjoin(
        ChatMember,
        and_(
            ChatMember.friendship_id == SharePolicy.friendship_id, ChatMember.user_id == Viewer.id
        ),
    )
    .outerjoin(
        FriendMember,
        and_(
            FriendMember.friendship_id == SharePolicy.friendship_id,
            FriendMember.user_id == Owner.id,
        ),
    )
    .outerjoin(
        Message,
        and_(
            Message.friendship_id == ChatMember.friendship_id,
            Message.sequence == ChatMember.last_sequence,
        ),
    )
)
CHAT_QUERY = CHATS_QUERY.where(SharePolicy.owner_id == bindparam("friend_id"))
MESSAGES_QUERY = (
    select(Message.__table__)
    .where(
        Message.friendship_id == bindparam("chat_id"),
        Message.sequence.between(bindparam("first"), bindparam("last")),
    )
    .order_by(Message.sequence)
)


def build_chat(row: AnyRow) -> Chat:
    friend = Person(
        id=row.owner_id,
        display_name=row.display_name,
        avatar_url=profiles.build_avatar_url(row.owner_id, row.avatar_updated_at),
    )
    if row.sequence is None:
        return Chat(id=row.chat_id, friend=friend)
    return Chat(
        id=row.chat_id,
        friend=friend,
        last_message=MessageResponse.model_validate(row),
        unread_count=row.unread_count,
        friend_read_sequence=row.friend_read_sequence,
        friend_read_at=row.friend_read_at,
    )


def list_chats(viewer_id: UUID) -> ChatList:
    """Return one chat per friend: the most recent first, and those without messages last."""
    rows = db.session.execute(CHATS_QUERY, {"viewer_id": viewer_id}).all()
    ordered_rows = sorted(rows, key=lambda row: (-(row.created_at or 0), row.display_name))
    return ChatList(chats=[build_chat(row) for row in ordered_rows])


def get_chat(viewer_id: UUID, friend_id: UUID) -> Chat:
    row = db.session.execute(CHAT_QUERY, {"viewer_id": viewer_id, "friend_id": friend_id}).first()
    if row is None:
        raise FriendNotFoundError(friend_id)
    return build_chat(row)


def get_last_sequence(chat: Chat) -> int:
    return chat.last_message.sequence if chat.last_message else 0


def list_messages(viewer_id: UUID, friend_id: UUID, query: MessagePageQuery) -> MessagePage:
    """Return the messages next to the cursor of `query` or, without one, the newest."""
    chat = get_chat(viewer_id, friend_id)
    last_sequence = get_last_sequence(chat)
    if query.after is not None:
        first = query.after + 1
        last = min(query.after + query.limit, last_sequence)
        has_more = last < last_sequence
    else:
        last = last_sequence if query.before is None else min(query.before - 1, last_sequence)
        first = last - query.limit + 1
        has_more = first > 1

    rows = db.session.execute(MESSAGES_QUERY, {"chat_id": chat.id, "first": first, "last": last})
    messages = [MessageResponse.model_validate(row) for row in rows]
    return MessagePage(chat=chat, messages=messages, has_more=has_more)
