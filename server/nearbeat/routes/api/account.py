from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.services import accounts

blueprint = APIBlueprint("account", __name__)


@blueprint.delete("/me")
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    """Delete the account. It is hidden and signed out at once, and a job then removes its data."""
    accounts.delete_account(current_user.id)
