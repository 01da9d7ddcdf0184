"""Blocks. To the blocked user, a block looks like a removal or a declined request."""

from uuid import UUID

from sqlalchemy import select

from nearbeat.errors import NotFoundError
from nearbeat.extensions import db
from nearbeat.models.friends import Block, Friendship, FriendshipState
from nearbeat.models.users import User, UserState
from nearbeat.schemas.blocks import BlockedPerson, BlockList
from nearbeat.services import friendships, users


def lock_relation(user_id: UUID, other_id: UUID) -> Friendship:
    """Lock both users and return their friendship in any state. Raise if they never had one."""
    locked = users.lock_users(user_id, other_id)
    friendship = friendships.find_friendship(user_id, other_id)
    if friendship is None or locked[other_id].state is UserState.DELETED:
        raise NotFoundError("person_not_found", f"The user has no relation with user {other_id}.")
    return friendship


def add_block(blocker_id: UUID, friendship: Friendship) -> None:
    """Block the other user of `friendship`. The caller locks both users and commits."""
    db.session.merge(Block(blocker_id=blocker_id, blocked_id=friendship.get_other_id(blocker_id)))
    if friendship.state is FriendshipState.ACTIVE:
        friendships.end_friendship(friendship, FriendshipState.BLOCKED)
    elif friendship.state is FriendshipState.PENDING:
        friendships.publish_to_pair("requests:changed", friendship)
    friendship.state = FriendshipState.BLOCKED


def block_user(user_id: UUID, other_id: UUID) -> None:
    add_block(user_id, lock_relation(user_id, other_id))
    db.session.commit()


def unblock_user(user_id: UUID, other_id: UUID) -> None:
    """Remove the block of `user_id` on `other_id`, if any. The friendship stays ended."""
    users.lock_users(user_id, other_id)
    block = db.session.get(Block, (user_id, other_id))
    if block is None:
        return
    db.session.delete(block)
    friendship = friendships.find_friendship(user_id, other_id)
    if friendship is not None and db.session.get(Block, (other_id, user_id)) is None:
        friendship.state = FriendshipState.REMOVED
    db.session.commit()


def list_blocks(user_id: UUID) -> BlockList:
    rows = db.session.execute(
        select(User.id, User.display_name, Block.created_at.label("blocked_at"))
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user_id, User.state == UserState.ACTIVE)
        .order_by(Block.created_at.desc())
    )
    return BlockList(people=[BlockedPerson.model_validate(row) for row in rows])
