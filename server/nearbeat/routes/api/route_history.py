from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.route_history import RouteDetail, RoutePage, RoutePageQuery
from nearbeat.services import route_history

blueprint = APIBlueprint("route_history", __name__)


@blueprint.get("/me/routes")
@blueprint.input(RoutePageQuery, location="query", arg_name="query")
@blueprint.output(RoutePage)
def list_routes(query: RoutePageQuery) -> RoutePage:
    """List the signed-in user's routes within their history window."""
    return route_history.list_routes(current_user.id, query.before)


@blueprint.get("/me/routes/<uuid:route_id>")
@blueprint.output(RouteDetail)
def get_route(route_id: UUID) -> RouteDetail:
    """Return a route with its path."""
    return route_history.get_route(current_user.id, route_id)


@blueprint.delete("/me/routes/<uuid:route_id>")
@blueprint.output({}, status_code=204)
def delete_route(route_id: UUID) -> None:
    """Delete a route with its points and its trip."""
    route_history.delete_route(current_user.id, route_id)
