from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.profiles import Profile, ProfileUpdate, StatusUpdate
from nearbeat.services import profiles

blueprint = APIBlueprint("profile", __name__)


@blueprint.get("/me")
@blueprint.output(Profile)
def get_profile() -> Profile:
    """Get the signed-in user's profile."""
    return profiles.get_profile(current_user.id)


@blueprint.patch("/me")
@blueprint.input(ProfileUpdate, arg_name="body")
@blueprint.output(Profile)
def update_profile(body: ProfileUpdate) -> Profile:
    """Change the given profile fields."""
    return profiles.update_profile(current_user.id, body)


@blueprint.put("/me/status")
@blueprint.input(StatusUpdate, arg_name="body")
@blueprint.output(Profile)
def set_status(body: StatusUpdate) -> Profile:
    """Show a status to all friends for 24 hours."""
    return profiles.set_status(current_user.id, body)


@blueprint.delete("/me/status")
@blueprint.output(Profile)
def clear_status() -> Profile:
    """Remove the status."""
    return profiles.clear_status(current_user.id)


@blueprint.post("/me/invite-code")
@blueprint.output(Profile)
def regenerate_invite_code() -> Profile:
    """Replace the invite code. The previous code stops working."""
    return profiles.regenerate_invite_code(current_user.id)
