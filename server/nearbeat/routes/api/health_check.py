from apiflask import APIBlueprint

from nearbeat.routes.authentication import public
from nearbeat.schemas.health_check import HealthCheck
from nearbeat.services import health_check

blueprint = APIBlueprint("health_check", __name__)


@blueprint.get("/health")
@blueprint.output(HealthCheck)
@public
def check_health() -> HealthCheck:
    """Tell a load balancer whether this process can reach the database."""
    return health_check.check_database()
