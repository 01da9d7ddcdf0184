from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.extensions import limiter
from nearbeat.models.messages import MessageKind
from nearbeat.routes.authentication import current_user, get_user_limit_key
from nearbeat.schemas.messages import (
    Chat,
    ChatList,
    MessageCreate,
    MessagePage,
    MessagePageQuery,
    MessageResponse,
    NudgeCreate,
    ReadReceiptCreate,
)
from nearbeat.services import chats, messages

blueprint = APIBlueprint("chats", __name__)


@blueprint.get("/chats")
@blueprint.output(ChatList)
def list_chats() -> ChatList:
    """List one chat per friend, the most recent first."""
    return chats.list_chats(current_user.id)


@blueprint.get("/chats/<uuid:friend_id>/messages")
@blueprint.input(MessagePageQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_messages(friend_id: UUID, query: MessagePageQuery) -> MessagePage:
    """Get the newest messages, those `before` a sequence, or those `after` one."""
    return chats.list_messages(current_user.id, friend_id, query)


@blueprint.post("/chats/<uuid:friend_id>/messages")
@blueprint.input(MessageCreate, arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
@limiter.limit("300 per minute", key_func=get_user_limit_key)
def send_message(friend_id: UUID, body: MessageCreate) -> MessageResponse:
    """Send text or a reaction. A repeated `id` returns the stored message."""
    kind = MessageKind(body.kind)
    return messages.send_message(current_user.id, friend_id, body.id, kind, body.body)


@blueprint.post("/chats/<uuid:friend_id>/nudges")
@blueprint.input(NudgeCreate, arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
def send_nudge(friend_id: UUID, body: NudgeCreate) -> MessageResponse:
    """Nudge `friend_id`, at most once per 10 minutes. A repeated `id` returns the stored nudge."""
    return messages.send_message(current_user.id, friend_id, body.id, MessageKind.NUDGE)


@blueprint.post("/chats/<uuid:friend_id>/read-receipts")
@blueprint.input(ReadReceiptCreate, arg_name="body")
@blueprint.output(Chat)
def mark_messages_read(friend_id: UUID, body: ReadReceiptCreate) -> Chat:
    """Mark the messages of `friend_id` as read, up to and including `sequence`."""
    return messages.mark_read(current_user.id, friend_id, body.sequence)
