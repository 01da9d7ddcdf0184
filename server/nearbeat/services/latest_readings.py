"""Keeps `latest_readings` equal to the newest complete readings, in the caller's transaction."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.mysql import insert

from nearbeat.extensions import db
from nearbeat.models.readings import LatestReading, ReadingType
from nearbeat.schemas.readings import ReadingResponse
from nearbeat.services.reading_rows import IS_COMPLETE, IS_OWN_TYPE, readings


class LatestChange(NamedTuple):
    previous: ReadingResponse | None
    current: ReadingResponse | None


latest = LatestReading.__table__

LATEST_QUERY = select(
    latest.c.type, latest.c.value, latest.c.measured_at, latest.c.local_date
).where(latest.c.user_id == bindparam("user_id"))
NEWEST_QUERY = (
    select(readings.c.type, readings.c.value, readings.c.measured_at, readings.c.local_date)
    .where(IS_OWN_TYPE, IS_COMPLETE)
    .order_by(readings.c.measured_at.desc())
    .limit(1)
)
DELETE_STATEMENT = delete(LatestReading).where(
    latest.c.user_id == bindparam("user_id"), latest.c.type == bindparam("type")
)
INSERT_STATEMENT = insert(LatestReading)
UPSERT_STATEMENT = INSERT_STATEMENT.on_duplicate_key_update(
    value=INSERT_STATEMENT.inserted.value,
    measured_at=INSERT_STATEMENT.inserted.measured_at,
    local_date=INSERT_STATEMENT.inserted.local_date,
)


def load_latest(user_id: UUID) -> dict[ReadingType, ReadingResponse]:
    rows = db.session.connection().execute(LATEST_QUERY, {"user_id": user_id})
    return {row.type: ReadingResponse(**row) for row in rows.mappings()}


def refresh_latest(
    user_id: UUID, reading_types: Collection[ReadingType]
) -> dict[ReadingType, LatestChange]:
    """Recompute the latest reading of `reading_types`. Return those that changed."""
    connection = db.session.connection()
    previous = load_latest(user_id)
    changes = {}
    for reading_type in sorted(reading_types):
        parameters = {"user_id": user_id, "type": reading_type}
        row = connection.execute(NEWEST_QUERY, parameters).mappings().first()
        current = None if row is None else ReadingResponse(**row)
        if current == previous.get(reading_type):
            continue
        if current is None:
            connection.execute(DELETE_STATEMENT, parameters)
        else:
            connection.execute(UPSERT_STATEMENT, vars(current) | parameters)
        changes[reading_type] = LatestChange(previous.get(reading_type), current)
    return changes
