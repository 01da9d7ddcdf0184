from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.circle import Circle
from nearbeat.services import circle, friendships

blueprint = APIBlueprint("circle", __name__)


@blueprint.get("/circle")
@blueprint.output(Circle)
def get_circle() -> Circle:
    """List the friends, each with the latest data that they share."""
    return circle.get_circle(current_user.id)


@blueprint.delete("/friends/<uuid:friend_id>")
@blueprint.output({}, status_code=204)
def remove_friend(friend_id: UUID) -> None:
    """End the friendship with `friend_id`, and all sharing in both directions."""
    friendships.remove_friend(current_user.id, friend_id)
