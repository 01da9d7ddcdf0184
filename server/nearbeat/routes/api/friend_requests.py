from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.extensions import limiter
from nearbeat.routes.authentication import current_user, get_user_limit_key
from nearbeat.schemas.friends import FriendRequestCreate, FriendRequestList, FriendRequestResult
from nearbeat.services import friend_requests

blueprint = APIBlueprint("friend_requests", __name__)


@blueprint.get("/friend-requests")
@blueprint.output(FriendRequestList)
def list_friend_requests() -> FriendRequestList:
    """List the pending requests in both directions."""
    return friend_requests.list_requests(current_user.id)


@blueprint.post("/friend-requests")
@blueprint.input(FriendRequestCreate, arg_name="body")
@blueprint.output(FriendRequestResult)
@limiter.limit("30 per hour", key_func=get_user_limit_key)
def send_friend_request(body: FriendRequestCreate) -> FriendRequestResult:
    """Ask the owner of an invite code to be friends."""
    return friend_requests.send_request(current_user.id, body.invite_code)


@blueprint.post("/friend-requests/<uuid:user_id>/accept")
@blueprint.output({}, status_code=204)
def accept_friend_request(user_id: UUID) -> None:
    """Accept the request of `user_id`. Nothing is shared at first."""
    friend_requests.accept_request(current_user.id, user_id)


@blueprint.delete("/friend-requests/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def delete_friend_request(user_id: UUID) -> None:
    """Decline the request of `user_id`, or cancel the request to them."""
    friend_requests.delete_request(current_user.id, user_id)
