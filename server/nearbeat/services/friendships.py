"""The start and end of a friendship."""

from uuid import UUID

from sqlalchemy import delete, select

from nearbeat.errors import FriendNotFoundError
from nearbeat.extensions import db
from nearbeat.models.friends import Friendship, FriendshipState, SharePolicy
from nearbeat.schemas.friends import FriendEvent
from nearbeat.services import trips, users
from nearbeat.services.events import publish_event


def find_friendship(user_id: UUID, other_id: UUID) -> Friendship | None:
    """Return the pair's row in any state."""
    user_a_id, user_b_id = sorted((user_id, other_id))
    return db.session.scalar(select(Friendship).filter_by(user_a_id=user_a_id, user_b_id=user_b_id))


def list_directions(friendship: Friendship) -> list[tuple[UUID, UUID]]:
    return [
        (friendship.user_a_id, friendship.user_b_id),
        (friendship.user_b_id, friendship.user_a_id),
    ]


def publish_to_pair(event_name: str, friendship: Friendship) -> None:
    for user_id, other_id in list_directions(friendship):
        publish_event(event_name, FriendEvent(friend_id=other_id), [user_id])


def activate_friendship(friendship: Friendship) -> None:
    """Start `friendship` with nothing shared. The caller locks both users and commits."""
    friendship.state = FriendshipState.ACTIVE
    for owner_id, friend_id in list_directions(friendship):
        db.session.add(
            SharePolicy(owner_id=owner_id, friend_id=friend_id, friendship_id=friendship.id)
        )
    publish_to_pair("friend:changed", friendship)


def end_friendship(friendship: Friendship, state: FriendshipState) -> None:
    """End the pending or active `friendship`. The caller locks both users and commits."""
    was_pending = friendship.state is FriendshipState.PENDING
    friendship.user_a_final_name = users.get_user(friendship.user_a_id).display_name
    friendship.user_b_final_name = users.get_user(friendship.user_b_id).display_name
    friendship.state = state
    if was_pending:
        publish_to_pair("requests:changed", friendship)
        return
    db.session.execute(delete(SharePolicy).filter_by(friendship_id=friendship.id))
    for owner_id, follower_id in list_directions(friendship):
        trips.remove_follower(owner_id, follower_id)
    publish_to_pair("friend:removed", friendship)


def remove_friend(user_id: UUID, friend_id: UUID) -> None:
    users.lock_users(user_id, friend_id)
    friendship = find_friendship(user_id, friend_id)
    if friendship is None or friendship.state is not FriendshipState.ACTIVE:
        raise FriendNotFoundError(friend_id)
    end_friendship(friendship, FriendshipState.REMOVED)
    db.session.commit()
