"""Blocks. To the blocked user, a block looks like a removal or a declined request."""

from uuid import UUID

from sqlalchemy import func, select

from nearbeat.errors import NotFoundError
from nearbeat.extensions import db
from nearbeat.models.friends import OPEN_STATES, Block, Friendship, FriendshipState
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
    if friendship.state in OPEN_STATES:
        friendships.end_friendship(friendship, FriendshipState.BLOCKED)
    else:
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
    """List each blocked user with their display name at the end of the relation."""
    rows = db.session.execute(
        select(Block, Friendship)
        .join(User, User.id == Block.blocked_id)
        .join(
            Friendship,
            (Friendship.user_a_id == func.least(Block.blocker_id, Block.blocked_id))
            & (Friendship.user_b_id == func.greatest(Block.blocker_id, Block.blocked_id)),
        )
        .where(Block.blocker_id == user_id, User.state == UserState.ACTIVE)
        .order_by(Block.created_at.desc())
    )
    return BlockList(
        people=[
            BlockedPerson(
                id=block.blocked_id,
                display_name=friendship.get_final_name(block.blocked_id),
                blocked_at=block.created_at,
            )
            for block, friendship in rows
        ]
    )
