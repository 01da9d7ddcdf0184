"""A user's latest readings and chart data, as a viewer may see them."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from nearbeat.clock import DAY_MS, MINUTE_MS, RETENTION_DAYS
from nearbeat.errors import ForbiddenError
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.readings import PRESSURE_TYPES, HealthState, ReadingType
from nearbeat.schemas.history import (
    History,
    HistoryPoint,
    HistoryQuery,
    HistoryRange,
    HistorySeries,
    Metric,
    ValueStatistics,
)
from nearbeat.schemas.readings import LatestReadingList
from nearbeat.services import daily_summaries, latest_readings, visibility
from nearbeat.services.daily_summaries import AGGREGATE_COLUMNS, IS_ON_DATES, summaries
from nearbeat.services.local_days import get_day_start, get_local_date
from nearbeat.services.reading_rows import IS_COMPLETE, readings
from nearbeat.services.visibility import Access

RANGE_DAYS = {HistoryRange.DAY: 1, HistoryRange.WEEK: 7, HistoryRange.QUARTER: RETENTION_DAYS}
BUCKET_MINUTES = 30
BUCKET_MS = BUCKET_MINUTES * MINUTE_MS

OFFSET_QUERY = select(HealthState.utc_offset_minutes).where(
    HealthState.user_id == bindparam("user_id")
)
DAYS_QUERY = (
    select(
        summaries.c.local_date,
        summaries.c.min_value,
        summaries.c.max_value,
        summaries.c.value_sum,
        summaries.c.reading_count,
    )
    .where(
        summaries.c.user_id == bindparam("user_id"),
        summaries.c.type == bindparam("type"),
        summaries.c.local_date.between(bindparam("start_date"), bindparam("today")),
        summaries.c.first_measured_at >= bindparam("history_start"),
    )
    .order_by(summaries.c.local_date)
)
# After a change of offset, a reading of today can lie outside today's 24 hours. It then counts
# toward the first or last bucket.
TIME_OF_DAY = func.least(
    func.greatest(readings.c.measured_at - bindparam("day_start"), 0), DAY_MS - 1
)
BUCKETS_QUERY = (
    select(TIME_OF_DAY.op("DIV")(BUCKET_MS).label("bucket_index"), *AGGREGATE_COLUMNS)
    .where(IS_ON_DATES, IS_COMPLETE)
    .group_by("bucket_index")
    .order_by("bucket_index")
)


def get_viewer_access(viewer_id: UUID, owner_id: UUID) -> Access:
    if viewer_id == owner_id:
        return visibility.get_own_access(owner_id)
    return visibility.get_access(viewer_id, owner_id)


def get_utc_offset(access: Access) -> int:
    """Return the owner's offset. It hints at a location, so it is 0 unless readings are shared."""
    if not any(access.can_see_type(reading_type) for reading_type in ReadingType):
        return 0
    return db.session.connection().scalar(OFFSET_QUERY, {"user_id": access.owner_id}) or 0


def list_latest_readings(viewer_id: UUID, owner_id: UUID) -> LatestReadingList:
    access = get_viewer_access(viewer_id, owner_id)
    return LatestReadingList(
        today=get_local_date(access.evaluated_at, get_utc_offset(access)),
        readings=[
            reading
            for reading in latest_readings.load_latest(owner_id).values()
            if access.can_see_reading(reading.type, reading.measured_at)
        ],
    )


def get_history(viewer_id: UUID, owner_id: UUID, query: HistoryQuery) -> History:
    access = get_viewer_access(viewer_id, owner_id)
    reading_types = PRESSURE_TYPES if query.metric is Metric.BP else (ReadingType(query.metric),)
    day_count = RANGE_DAYS[query.range]
    if not all(access.can_see_type(reading_type) for reading_type in reading_types):
        raise ForbiddenError("not_shared", f"User {owner_id} does not share {query.metric}.")
    if day_count > access.history_days:
        raise ForbiddenError("history_locked", f"The window is {access.history_days} days.")

    utc_offset = get_utc_offset(access)
    today = get_local_date(access.evaluated_at, utc_offset)
    start_date = today - timedelta(days=day_count - 1)
    series = [
        load_buckets(owner_id, reading_type, today, utc_offset)
        if query.range is HistoryRange.DAY
        else load_days(access, reading_type, start_date, today)
        for reading_type in reading_types
    ]
    return History(start_date=start_date, today=today, series=series)


def load_days(
    access: Access, reading_type: ReadingType, start_date: date, today: date
) -> HistorySeries:
    parameters = {
        "user_id": access.owner_id,
        "type": reading_type,
        "start_date": start_date,
        "today": today,
        "history_start": access.history_start,
    }
    rows = db.session.connection().execute(DAYS_QUERY, parameters).all()
    points = [HistoryPoint(local_date=row.local_date, **summarize_row(row)) for row in rows]
    return HistorySeries(type=reading_type, points=points, overall=summarize_rows(rows))


def load_buckets(
    owner_id: UUID, reading_type: ReadingType, today: date, utc_offset_minutes: int
) -> HistorySeries:
    parameters = daily_summaries.build_date_parameters(owner_id, reading_type, [today])
    parameters["day_start"] = get_day_start(today, utc_offset_minutes)
    rows = db.session.connection().execute(BUCKETS_QUERY, parameters).all()
    points = [
        HistoryPoint(
            local_date=today, minute_of_day=row.bucket_index * BUCKET_MINUTES, **summarize_row(row)
        )
        for row in rows
    ]
    return HistorySeries(type=reading_type, points=points, overall=summarize_rows(rows))


def summarize_row(row: AnyRow) -> dict[str, float]:
    return {
        "min": round(row.min_value, 1),
        "max": round(row.max_value, 1),
        "average": round(row.value_sum / row.reading_count, 1),
    }


def summarize_rows(rows: Sequence[AnyRow]) -> ValueStatistics | None:
    if not rows:
        return None
    average = sum(row.value_sum for row in rows) / sum(row.reading_count for row in rows)
    return ValueStatistics(
        min=round(min(row.min_value for row in rows), 1),
        max=round(max(row.max_value for row in rows), 1),
        average=round(average, 1),
    )
