from functools import partial

import pytest
from sqlalchemy import func, select

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS
from nearbeat.extensions import db
from nearbeat.models.readings import DailySummary, Reading
from tests.reading_support import (
    build_pressure,
    build_reading,
    get_daily_values,
    get_latest_values,
    request_history,
    upload_readings,
)
from tests.support import run_concurrently

TODAY = "2027-03-10"
YESTERDAY = "2027-03-09"


def count_readings():
    return db.session.scalar(select(func.count()).select_from(Reading))


def count_summarized_readings():
    return db.session.scalar(select(func.sum(DailySummary.reading_count)))


def test_uploaded_heart_rate_appears_in_the_circle(viewer, friend):
    friend.share_with(viewer, heartRate=True)
    reading = build_reading("hr", 72, age_ms=14 * MINUTE_MS)

    upload_readings(friend, reading)

    expected = {"value": 72, "measuredAt": reading["measuredAt"]}
    assert viewer.find_friend(friend)["heartRate"] == expected


def test_repeated_batch_is_stored_once(viewer):
    batch = [build_reading(recordId="a"), build_reading("steps", 3000), *build_pressure(120, 80)]
    upload_readings(viewer, *batch)

    upload_readings(viewer, *batch)

    assert count_readings() == count_summarized_readings() == 4


def test_sample_from_both_watch_and_phone_is_stored_once(viewer):
    upload_readings(viewer, build_reading(source="watch"), build_reading(source="phone"))

    assert count_readings() == count_summarized_readings() == 1


def test_edited_record_replaces_its_value(viewer):
    upload_readings(viewer, build_reading("hr", 170, recordId="a"))

    upload_readings(viewer, build_reading("hr", 70, recordId="a"))

    assert get_latest_values(viewer) == {"hr": 70}
    assert get_daily_values(viewer, statistic="max") == {TODAY: 70}


def test_another_record_at_the_same_instant_is_ignored(viewer):
    upload_readings(viewer, build_reading("hr", 70, recordId="a"))

    upload_readings(viewer, build_reading("hr", 75, recordId="b"))

    assert get_latest_values(viewer) == {"hr": 70}


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"value": float("nan")}, "malformed"),
        ({"value": float("inf")}, "malformed"),
        ({"value": None}, "malformed"),
        ({"type": "weight"}, "malformed"),
        ({"measuredAt": 10**30}, "malformed"),
        ({"localDate": "2027-02-30"}, "malformed"),
        ({"recordId": "a" * 129}, "malformed"),
        ({"recordId": "a\0"}, "malformed"),
        ({"recordId": "\ud800"}, "malformed"),
        ({"value": 0}, "out_of_range"),
        ({"value": 301}, "out_of_range"),
        ({"reading_type": "spo2", "value": 0.97}, "out_of_range"),
        ({"reading_type": "steps", "value": -1}, "out_of_range"),
        ({"age_ms": -5 * MINUTE_MS - 1}, "in_future"),
        ({"age_ms": 90 * DAY_MS + 1}, "too_old"),
        ({"localDate": "2027-03-08"}, "implausible_local_date"),
        ({"localDate": "9999-12-31"}, "implausible_local_date"),
    ],
)
def test_impossible_item_is_rejected_and_the_rest_are_stored(viewer, fields, reason):
    valid_reading = build_reading("restingHr", 58)

    rejected = upload_readings(viewer, valid_reading, build_reading(**fields))

    assert rejected == [{"index": 1, "reason": reason}]
    assert get_latest_values(viewer) == {"restingHr": 58}


def test_reading_within_the_clock_skew_is_accepted(viewer):
    assert upload_readings(viewer, build_reading(age_ms=-5 * MINUTE_MS)) == []


def test_full_batch_is_stored(viewer):
    upload_readings(viewer, *(build_reading(age_ms=index * MINUTE_MS) for index in range(1000)))

    assert count_readings() == count_summarized_readings() == 1000


@pytest.mark.parametrize(
    ("field", "value"),
    [("readings", [{}] * 1001), ("deletedRecordIds", ["a"] * 1001), ("utcOffsetMinutes", 900)],
)
def test_batch_above_a_limit_is_refused_by_field(viewer, field, value):
    response = viewer.post("/readings", {"readings": [], "utcOffsetMinutes": 0, field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_older_reading_joins_the_history_but_is_not_the_latest(viewer):
    upload_readings(viewer, build_reading("hr", 72))

    upload_readings(viewer, build_reading("hr", 150, age_ms=HOUR_MS))

    assert get_latest_values(viewer) == {"hr": 72}
    assert get_daily_values(viewer, statistic="max") == {TODAY: 150}


def test_resting_rate_written_two_days_late_is_imported(viewer):
    upload_readings(viewer, build_reading("restingHr", 58))

    upload_readings(viewer, build_reading("restingHr", 61, age_ms=2 * DAY_MS))

    assert get_daily_values(viewer, "restingHr") == {"2027-03-08": 61, TODAY: 58}


@pytest.mark.parametrize("metric", ["steps", "sleepMin"])
def test_later_total_replaces_the_total_of_its_day(viewer, metric):
    upload_readings(viewer, build_reading(metric, 300, age_ms=HOUR_MS))

    upload_readings(viewer, build_reading(metric, 800))

    assert get_daily_values(viewer, metric) == {TODAY: 800}
    assert count_readings() == 1


def test_totals_from_watch_and_phone_are_never_summed(viewer):
    phone_total = build_reading("steps", 12_200, age_ms=MINUTE_MS)

    upload_readings(viewer, phone_total, build_reading("steps", 12_500, source="watch"))

    assert get_daily_values(viewer, "steps") == {TODAY: 12_500}


def test_total_can_shrink_to_an_earlier_sample(viewer):
    upload_readings(viewer, build_reading("steps", 8000))

    upload_readings(viewer, build_reading("steps", 3000, age_ms=HOUR_MS))

    assert get_latest_values(viewer) == {"steps": 3000}


def test_total_of_zero_deletes_its_day(viewer):
    upload_readings(
        viewer, build_reading("steps", 9000, age_ms=DAY_MS), build_reading("steps", 3000)
    )

    upload_readings(viewer, build_reading("steps", 0, age_ms=HOUR_MS))

    assert get_daily_values(viewer, "steps") == {YESTERDAY: 9000}
    assert get_latest_values(viewer) == {"steps": 9000}


def test_total_moves_to_the_date_of_a_new_time_zone(viewer):
    upload_readings(viewer, build_reading("sleepMin", 409, age_ms=11 * HOUR_MS))

    upload_readings(viewer, build_reading("sleepMin", 409, age_ms=11 * HOUR_MS, utc_offset=-300))

    assert get_daily_values(viewer, "sleepMin") == {YESTERDAY: 409}


def test_systolic_alone_does_not_replace_the_latest_pair(viewer):
    upload_readings(viewer, *build_pressure(120, 80, age_ms=HOUR_MS))

    upload_readings(viewer, build_reading("bpSys", 130))

    assert get_latest_values(viewer) == {"bpSys": 120, "bpDia": 80}


@pytest.mark.parametrize("history_range", ["day", "week"])
def test_systolic_alone_is_absent_from_the_history(viewer, history_range):
    upload_readings(viewer, build_reading("bpSys", 130))

    response = request_history(viewer, metric="bp", history_range=history_range)

    assert [series["points"] for series in response.json["series"]] == [[], []]


def test_pair_is_completed_by_a_later_batch(viewer):
    systolic, diastolic = build_pressure(130, 85)
    upload_readings(viewer, systolic)

    upload_readings(viewer, diastolic)

    assert get_latest_values(viewer) == {"bpSys": 130, "bpDia": 85}
    assert count_summarized_readings() == 2


def test_concurrent_overlapping_batches_store_each_reading_once(viewer):
    readings = [build_reading(age_ms=index * HOUR_MS) for index in range(100)]
    batches = [readings, readings[::-1], readings[:60], readings[40:], readings[::2]]

    run_concurrently(*(partial(upload_readings, viewer, *batch) for batch in batches))

    assert count_readings() == count_summarized_readings() == 100
