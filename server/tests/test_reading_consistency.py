"""After any sequence of batches, the derived tables agree with the stored readings."""

from collections import defaultdict

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from nearbeat.clock import HOUR_MS
from nearbeat.extensions import db
from nearbeat.models.readings import (
    PRESSURE_TYPES,
    DailySummary,
    LatestReading,
    Reading,
)
from tests.reading_support import build_reading, upload_readings
from tests.support import create_phone

# Few distinct values, so that items often collide.
RECORD_IDS = st.sampled_from(["a", "b", "c"])
ITEMS = st.fixed_dictionaries(
    {
        "reading_type": st.sampled_from(["hr", "steps", "bpSys", "bpDia"]),
        "value": st.sampled_from([0, 60, 90]),
        "age_ms": st.sampled_from([0, 11 * HOUR_MS, 30 * HOUR_MS]),
        "utc_offset": st.sampled_from([0, -300]),
        "recordId": st.none() | RECORD_IDS,
    }
)
BATCHES = st.tuples(st.lists(ITEMS, min_size=2, max_size=8), st.lists(RECORD_IDS, max_size=1))


def load_rows(model, user_id):
    return db.session.execute(select(model.__table__).filter_by(user_id=user_id)).all()


def load_complete_readings(user_id):
    rows = load_rows(Reading, user_id)
    keys = {(row.type, row.measured_at) for row in rows}
    return [
        row
        for row in sorted(rows, key=lambda row: row.measured_at)
        if row.type not in PRESSURE_TYPES
        or all((half, row.measured_at) in keys for half in PRESSURE_TYPES)
    ]


def compute_summaries(readings):
    values_by_day = defaultdict(list)
    for row in readings:
        values_by_day[row.type, row.local_date].append(row.value)
    return {
        day: (min(values), max(values), sum(values), len(values))
        for day, values in values_by_day.items()
    }


def load_summaries(user_id):
    return {
        (row.type, row.local_date): (row.min_value, row.max_value, row.value_sum, row.reading_count)
        for row in load_rows(DailySummary, user_id)
    }


def index_last_by_type(rows):
    return {row.type: (row.value, row.measured_at, row.local_date) for row in rows}


@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(st.lists(BATCHES, min_size=2, max_size=5))
def test_summaries_and_latest_rows_agree_with_the_readings(batches):
    phone = create_phone()

    for items, record_ids in batches:
        readings = [build_reading(**item) for item in items]
        upload_readings(phone, *readings, deleted_record_ids=record_ids)

    stored = load_complete_readings(phone.id)
    assert load_summaries(phone.id) == compute_summaries(stored)
    assert index_last_by_type(load_rows(LatestReading, phone.id)) == index_last_by_type(stored)
