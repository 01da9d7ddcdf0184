from apiflask import APIBlueprint

from nearbeat.extensions import limiter
from nearbeat.routes.authentication import current_user, get_user_limit_key
from nearbeat.schemas.reports import ReportCreate
from nearbeat.services import reports

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/reports")
@blueprint.input(ReportCreate, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit("10 per hour; 30 per day", key_func=get_user_limit_key)
def create_report(body: ReportCreate) -> None:
    """Report a person to the moderators, with copies of `messageIds`, and optionally block them."""
    reports.create_report(current_user.id, body)
