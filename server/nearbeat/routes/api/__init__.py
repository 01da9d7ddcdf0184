"""The JSON API. Each module of this package defines one `blueprint`, mounted under /api."""

from apiflask import APIBlueprint
from flask import Response
from werkzeug.utils import find_modules, import_string

from nearbeat.routes.authentication import authenticate_request


def forbid_caching(response: Response) -> Response:
    """Keep responses out of the phone's HTTP cache, which a revocation cannot purge."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_api_blueprint() -> APIBlueprint:
    api = APIBlueprint("api", __name__, url_prefix="/api")
    api.before_request(authenticate_request)
    api.after_request(forbid_caching)
    for module_name in find_modules(__name__):
        api.register_blueprint(import_string(module_name).blueprint)
    return api
