from apiflask import APIBlueprint, FileSchema
from flask import Response

from nearbeat.extensions import limiter
from nearbeat.routes.authentication import current_user, get_user_limit_key
from nearbeat.services import export

blueprint = APIBlueprint("export", __name__)


@blueprint.get("/me/export")
@blueprint.output(FileSchema(), content_type="application/zip")
@limiter.limit("5 per hour", key_func=get_user_limit_key)
def export_data() -> Response:
    """Download the profile, readings, messages and routes as a zip archive."""
    return Response(
        export.create_archive(current_user.id),
        mimetype="application/zip",
        headers={"Content-Disposition": 'attachment; filename="nearbeat-export.zip"'},
    )
