"""Reports that members file about each other."""

from uuid import UUID

from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.models.friends import Friendship
from nearbeat.models.messages import Message
from nearbeat.models.reports import Report, ReportedMessage
from nearbeat.schemas.reports import ReportCreate
from nearbeat.services import blocks, users


def create_report(reporter_id: UUID, request: ReportCreate) -> None:
    friendship = blocks.lock_relation(reporter_id, request.target_id)
    db.session.add(
        Report(
            reporter_id=reporter_id,
            target_id=request.target_id,
            target_name=users.get_user(request.target_id).display_name,
            reason=request.reason,
            note=request.note or None,
            messages=copy_messages(reporter_id, friendship, request.message_ids),
        )
    )
    if request.should_block:
        blocks.add_block(reporter_id, friendship)
    db.session.commit()


def copy_messages(
    reporter_id: UUID, friendship: Friendship, message_ids: list[UUID]
) -> list[ReportedMessage]:
    """Copy `message_ids` in chat order, skipping any that is not in the chat of `friendship`."""
    messages = db.session.scalars(
        select(Message)
        .where(Message.friendship_id == friendship.id, Message.id.in_(message_ids))
        .order_by(Message.sequence)
    )
    return [
        ReportedMessage(
            position=position,
            is_from_reporter=message.sender_id == reporter_id,
            kind=message.kind,
            body=message.body,
            created_at=message.created_at,
        )
        for position, message in enumerate(messages)
    ]
