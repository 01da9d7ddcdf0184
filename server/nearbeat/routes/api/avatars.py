from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from nearbeat.extensions import limiter
from nearbeat.routes.authentication import current_user, get_user_limit_key
from nearbeat.schemas.profiles import AvatarUpload, Profile
from nearbeat.services import avatars

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = APIBlueprint("avatars", __name__)


@blueprint.before_request
def allow_image_upload() -> None:
    request.max_content_length = avatars.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.put("/me/avatar")
@blueprint.input(AvatarUpload, location="files", arg_name="body")
@blueprint.output(Profile)
@limiter.limit("20 per hour", key_func=get_user_limit_key)
def set_avatar(body: AvatarUpload) -> Profile:
    """Replace the profile picture with a JPEG or PNG of up to 10 MB and 50 megapixels."""
    return avatars.set_avatar(current_user.id, body.image.read())


@blueprint.delete("/me/avatar")
@blueprint.output(Profile)
def delete_avatar() -> Profile:
    """Remove the profile picture."""
    return avatars.delete_avatar(current_user.id)


@blueprint.get("/users/<uuid:user_id>/avatar")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_avatar(user_id: UUID) -> Response:
    """Get the picture of oneself, a friend, or the other side of a request."""
    return Response(avatars.get_avatar(current_user.id, user_id), mimetype="image/jpeg")
