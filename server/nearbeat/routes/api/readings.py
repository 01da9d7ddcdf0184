from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.history import History, HistoryQuery
from nearbeat.schemas.readings import LatestReadingList, ReadingBatch, ReadingBatchResult
from nearbeat.services import history, reading_deletion, readings

blueprint = APIBlueprint("readings", __name__)


@blueprint.post("/readings")
@blueprint.input(ReadingBatch, arg_name="body")
@blueprint.output(ReadingBatchResult)
def upload_readings(body: ReadingBatch) -> ReadingBatchResult:
    """Store a batch of readings. An impossible reading is rejected, and the rest are stored."""
    return readings.upload_readings(current_user.id, body)


@blueprint.get("/users/<uuid:user_id>/readings/latest")
@blueprint.output(LatestReadingList)
def list_latest_readings(user_id: UUID) -> LatestReadingList:
    """List the latest reading of each type that the signed-in user may see of `user_id`."""
    return history.list_latest_readings(current_user.id, user_id)


@blueprint.get("/users/<uuid:user_id>/history")
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(History)
def get_history(user_id: UUID, query: HistoryQuery) -> History:
    """Get the chart data of one metric of `user_id`."""
    return history.get_history(current_user.id, user_id, query)


@blueprint.delete("/me/readings")
@blueprint.output({}, status_code=204)
def delete_health_history() -> None:
    """Delete all readings. A later import does not restore them."""
    reading_deletion.delete_history(current_user.id)
