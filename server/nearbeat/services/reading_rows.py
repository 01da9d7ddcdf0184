"""Writes the `readings` table, in the caller's transaction and under its lock on the user.

Each function returns what it changed, from which the summaries and latest readings are updated.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, exists, or_, select
from sqlalchemy.dialects.mysql import insert

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.readings import PRESSURE_TYPES, Reading, ReadingType
from nearbeat.schemas.base import MAX_TIMESTAMP
from nearbeat.schemas.readings import ReadingUpload
from nearbeat.services.local_days import get_possible_dates


class ReadingKey(NamedTuple):
    type: ReadingType
    measured_at: int
    local_date: date


readings = Reading.__table__
other_half = readings.alias("other_half")

# False only for a blood pressure reading whose other half is not stored.
IS_COMPLETE = or_(
    readings.c.type.not_in(PRESSURE_TYPES),
    *(
        and_(
            readings.c.type == own_type,
            exists().where(
                other_half.c.user_id == readings.c.user_id,
                other_half.c.type == other_type,
                other_half.c.measured_at == readings.c.measured_at,
            ),
        )
        for own_type, other_type in (PRESSURE_TYPES, PRESSURE_TYPES[::-1])
    ),
)
IS_OWN_TYPE = and_(readings.c.user_id == bindparam("user_id"), readings.c.type == bindparam("type"))
IS_AT_INSTANTS = readings.c.measured_at.in_(bindparam("instants"))

KEYS_QUERY = select(readings.c.type, readings.c.measured_at, readings.c.local_date)
TYPE_QUERY = KEYS_QUERY.add_columns(readings.c.value, readings.c.record_id).where(IS_OWN_TYPE)
SAMPLES_QUERY = TYPE_QUERY.where(IS_AT_INSTANTS)
DELETE_STATEMENT = delete(Reading).where(IS_OWN_TYPE, IS_AT_INSTANTS)
INSERT_STATEMENT = insert(Reading)
UPSERT_STATEMENT = INSERT_STATEMENT.on_duplicate_key_update(
    value=INSERT_STATEMENT.inserted.value, record_id=INSERT_STATEMENT.inserted.record_id
)


def get_key(reading: ReadingUpload | AnyRow) -> ReadingKey:
    return ReadingKey(reading.type, reading.measured_at, reading.local_date)


def store_samples(
    user_id: UUID,
    reading_type: ReadingType,
    samples: Sequence[ReadingUpload],
    stored_until: int = MAX_TIMESTAMP,
) -> tuple[list[ReadingUpload], list[ReadingKey]]:
    """Store `samples`, one per instant. Return the added samples and the keys of revised ones.

    No stored sample is newer than `stored_until`, so later `samples` need no duplicate check.
    """
    unique: dict[int, ReadingUpload] = {}
    for sample in samples:
        if sample.measured_at not in unique or unique[sample.measured_at].record_id is None:
            unique[sample.measured_at] = sample

    instants = [instant for instant in unique if instant <= stored_until]
    updated, revised_keys = [], []
    for stored in load_samples(user_id, reading_type, instants):
        sample = unique.pop(stored.measured_at)
        if is_update(stored, sample):
            updated.append(sample)
            if sample.value != stored.value:
                revised_keys.append(get_key(stored))

    added = list(unique.values())
    write_readings(user_id, added + updated)
    return added, revised_keys


def load_samples(user_id: UUID, reading_type: ReadingType, instants: list[int]) -> Sequence[AnyRow]:
    if not instants:
        return []
    parameters = {"user_id": user_id, "type": reading_type, "instants": instants}
    return db.session.connection().execute(SAMPLES_QUERY, parameters).all()


def is_update(stored: AnyRow, sample: ReadingUpload) -> bool:
    """Tell whether `sample` is an edit of its record, or the record of a sample from the watch."""
    if sample.record_id is None:
        return False
    is_edit: bool = stored.record_id == sample.record_id and stored.value != sample.value
    return is_edit or stored.record_id is None


def store_totals(
    user_id: UUID, reading_type: ReadingType, totals: Sequence[ReadingUpload]
) -> list[ReadingKey]:
    """Replace the stored total of each date of `totals`. Return the removed and added keys."""
    # Retention bounds this to one row for each of about 90 days.
    rows = db.session.connection().execute(TYPE_QUERY, {"user_id": user_id, "type": reading_type})
    stored = {get_key(row): row.value for row in rows}

    by_date = {total.local_date: total for total in totals}
    # After a change of time zone, the last sample of one date can belong to the adjacent date.
    by_instant = {total.measured_at: total for total in by_date.values() if total.value > 0}
    uploaded = {get_key(total): total.value for total in by_instant.values()}

    removed_keys = [
        key
        for key, value in stored.items()
        if (key.local_date in by_date or key.measured_at in by_instant)
        and uploaded.get(key) != value
    ]
    added = [total for total in by_instant.values() if stored.get(get_key(total)) != total.value]
    delete_keys(user_id, removed_keys)
    write_readings(user_id, added)
    return removed_keys + [get_key(total) for total in added]


def write_readings(user_id: UUID, uploads: Sequence[ReadingUpload]) -> None:
    if uploads:
        shared = {"user_id": user_id, "uploaded_at": get_current_time()}
        rows = [vars(upload) | shared for upload in uploads]
        db.session.connection().execute(UPSERT_STATEMENT, rows)


def delete_records(user_id: UUID, record_ids: Collection[str]) -> list[ReadingKey]:
    if not record_ids:
        return []
    return delete_matching(user_id, readings.c.record_id.in_(record_ids))


def delete_matching(
    user_id: UUID, condition: ColumnElement[bool], limit: int | None = None
) -> list[ReadingKey]:
    query = KEYS_QUERY.where(readings.c.user_id == user_id, condition).limit(limit)
    keys = [get_key(row) for row in db.session.connection().execute(query)]
    delete_keys(user_id, keys)
    return keys


def delete_keys(user_id: UUID, keys: Collection[ReadingKey]) -> None:
    instants_by_type = defaultdict(list)
    for key in keys:
        instants_by_type[key.type].append(key.measured_at)
    for reading_type, instants in instants_by_type.items():
        parameters = {"user_id": user_id, "type": reading_type, "instants": instants}
        db.session.connection().execute(DELETE_STATEMENT, parameters)


def include_other_halves(keys: Collection[ReadingKey]) -> set[ReadingKey]:
    """Add the other half of each blood pressure key, since a change affects the whole pair."""
    instants = {key.measured_at for key in keys if key.type in PRESSURE_TYPES}
    # Halves that were uploaded from different time zones can have different dates.
    return set(keys) | {
        ReadingKey(half, instant, local_date)
        for instant in instants
        for half in PRESSURE_TYPES
        for local_date in get_possible_dates(instant)
    }
