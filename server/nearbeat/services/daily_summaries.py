"""Keeps `daily_summaries` equal to the aggregate of `readings`, in the caller's transaction."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, func, select
from sqlalchemy.dialects.mysql import insert

from nearbeat.extensions import db
from nearbeat.models.readings import DailySummary, ReadingType
from nearbeat.schemas.readings import ReadingUpload
from nearbeat.services.local_days import get_possible_instants
from nearbeat.services.reading_rows import IS_COMPLETE, IS_OWN_TYPE, ReadingKey, readings

summaries = DailySummary.__table__

AGGREGATE_COLUMNS = (
    func.min(readings.c.value).label("min_value"),
    func.max(readings.c.value).label("max_value"),
    func.sum(readings.c.value).label("value_sum"),
    func.count().label("reading_count"),
)
# The bounds on `measured_at` limit the scan to a range of the primary key.
IS_ON_DATES = and_(
    IS_OWN_TYPE,
    readings.c.local_date.in_(bindparam("local_dates")),
    readings.c.measured_at.between(bindparam("min_instant"), bindparam("max_instant")),
)
DAY_COLUMNS = (readings.c.user_id, readings.c.type, readings.c.local_date)
DAYS_QUERY = (
    select(
        *DAY_COLUMNS,
        *AGGREGATE_COLUMNS,
        func.min(readings.c.measured_at).label("first_measured_at"),
    )
    .where(IS_ON_DATES, IS_COMPLETE)
    .group_by(*DAY_COLUMNS)
)
DELETE_STATEMENT = delete(DailySummary).where(
    summaries.c.user_id == bindparam("user_id"),
    summaries.c.type == bindparam("type"),
    summaries.c.local_date.in_(bindparam("local_dates")),
)
INSERT_STATEMENT = insert(DailySummary)
inserted = INSERT_STATEMENT.inserted
MERGE_STATEMENT = INSERT_STATEMENT.on_duplicate_key_update(
    min_value=func.least(summaries.c.min_value, inserted.min_value),
    max_value=func.greatest(summaries.c.max_value, inserted.max_value),
    value_sum=summaries.c.value_sum + inserted.value_sum,
    reading_count=summaries.c.reading_count + inserted.reading_count,
    first_measured_at=func.least(summaries.c.first_measured_at, inserted.first_measured_at),
)


def build_date_parameters(
    user_id: UUID, reading_type: ReadingType, local_dates: Collection[date]
) -> dict[str, object]:
    """Build the parameters of `IS_ON_DATES`."""
    return {
        "user_id": user_id,
        "type": reading_type,
        "local_dates": list(local_dates),
        "min_instant": get_possible_instants(min(local_dates))[0],
        "max_instant": get_possible_instants(max(local_dates))[-1],
    }


def add_samples(user_id: UUID, samples: Collection[ReadingUpload]) -> None:
    """Merge the new `samples` into their days, without reading the days' other samples."""
    samples_by_day = defaultdict(list)
    for sample in samples:
        samples_by_day[sample.type, sample.local_date].append(sample)
    rows = [
        {
            "user_id": user_id,
            "type": reading_type,
            "local_date": local_date,
            "min_value": min(sample.value for sample in day_samples),
            "max_value": max(sample.value for sample in day_samples),
            "value_sum": sum(sample.value for sample in day_samples),
            "reading_count": len(day_samples),
            "first_measured_at": min(sample.measured_at for sample in day_samples),
        }
        for (reading_type, local_date), day_samples in samples_by_day.items()
    ]
    if rows:
        db.session.connection().execute(MERGE_STATEMENT, rows)


def rebuild_days(user_id: UUID, keys: Collection[ReadingKey]) -> None:
    """Recompute the days of `keys` from the stored readings."""
    connection = db.session.connection()
    dates_by_type = defaultdict(set)
    for key in keys:
        dates_by_type[key.type].add(key.local_date)
    for reading_type, local_dates in dates_by_type.items():
        parameters = build_date_parameters(user_id, reading_type, local_dates)
        connection.execute(DELETE_STATEMENT, parameters)
        if rows := [row._asdict() for row in connection.execute(DAYS_QUERY, parameters)]:
            connection.execute(INSERT_STATEMENT, rows)
