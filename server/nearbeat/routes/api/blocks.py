from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.blocks import BlockList
from nearbeat.services import blocks

blueprint = APIBlueprint("blocks", __name__)


@blueprint.get("/blocks")
@blueprint.output(BlockList)
def list_blocks() -> BlockList:
    """List the people whom the signed-in user has blocked, latest first."""
    return blocks.list_blocks(current_user.id)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def block_user(user_id: UUID) -> None:
    """Block a current or former friend, or the other side of a request."""
    blocks.block_user(current_user.id, user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def unblock_user(user_id: UUID) -> None:
    """Unblock `user_id`. Becoming friends again needs a new request."""
    blocks.unblock_user(current_user.id, user_id)
