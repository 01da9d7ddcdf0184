"""Keeps `latest_readings` equal to the newest complete readings, in the caller's transaction."""

from collections.abc import Collection, Mapping
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.mysql import insert

from nearbeat.extensions import db
from nearbeat.models.readings import LatestReading, ReadingType
from nearbeat.schemas.readings import ReadingResponse, ReadingUpload
from nearbeat.services.reading_rows import IS_COMPLETE, IS_OWN_TYPE, ReadingKey, readings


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


def update_latest(
    user_id: UUID,
    previous: Mapping[ReadingType, ReadingResponse],
    added: Collection[ReadingUpload],
    stale_keys: Collection[ReadingKey],
) -> dict[ReadingType, LatestChange]:
    """Advance `previous` by the `added` samples, and recompute the types of `stale_keys`.

    Return the latest readings that changed.
    """
    candidates: dict[ReadingType, ReadingResponse | None] = {}
    ordered_samples = sorted(added, key=attrgetter("measured_at"))
    newest_samples = {sample.type: sample for sample in ordered_samples}
    for reading_type, sample in newest_samples.items():
        if reading_type not in previous or sample.measured_at > previous[reading_type].measured_at:
            candidates[reading_type] = ReadingResponse.model_validate(sample)
    for reading_type in sorted({key.type for key in stale_keys}):
        candidates[reading_type] = find_newest(user_id, reading_type)

    changes = {}
    for reading_type, current in candidates.items():
        if current != previous.get(reading_type):
            write_latest(user_id, reading_type, current)
            changes[reading_type] = LatestChange(previous.get(reading_type), current)
    return changes


def find_newest(user_id: UUID, reading_type: ReadingType) -> ReadingResponse | None:
    parameters = {"user_id": user_id, "type": reading_type}
    row = db.session.connection().execute(NEWEST_QUERY, parameters).mappings().first()
    return None if row is None else ReadingResponse(**row)


def write_latest(user_id: UUID, reading_type: ReadingType, reading: ReadingResponse | None) -> None:
    parameters = {"user_id": user_id, "type": reading_type}
    if reading is None:
        db.session.connection().execute(DELETE_STATEMENT, parameters)
    else:
        db.session.connection().execute(UPSERT_STATEMENT, vars(reading) | parameters)
