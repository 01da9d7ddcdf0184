from datetime import timedelta

from sqlalchemy import select

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS
from nearbeat.extensions import db
from nearbeat.models.readings import DailySummary, LatestReading, Reading
from nearbeat.services import reading_deletion
from tests.reading_support import (
    build_pressure,
    build_reading,
    get_daily_values,
    get_latest_values,
    upload_readings,
)

NOTHING_STORED = {"readings": [], "summary_maxima": [], "latest": []}


def get_stored_values():
    return {
        "readings": sorted(db.session.scalars(select(Reading.value))),
        "summary_maxima": sorted(db.session.scalars(select(DailySummary.max_value))),
        "latest": sorted(db.session.scalars(select(LatestReading.value))),
    }


def get_reasons(rejected):
    return [item["reason"] for item in rejected]


def test_deleting_a_record_removes_all_its_samples(viewer):
    record = [build_reading("hr", 150, age_ms=age_ms, recordId="a") for age_ms in (0, 1, DAY_MS)]
    upload_readings(viewer, *record, build_reading("hr", 60, age_ms=HOUR_MS, recordId="b"))

    upload_readings(viewer, deleted_record_ids=["a"])

    assert get_stored_values() == {"readings": [60], "summary_maxima": [60], "latest": [60]}


def test_deleting_the_only_record_leaves_nothing(viewer):
    upload_readings(viewer, build_reading(recordId="a"))

    upload_readings(viewer, deleted_record_ids=["a", "unknown"])

    assert get_stored_values() == NOTHING_STORED


def test_deleting_a_record_does_not_affect_another_user(viewer, stranger):
    upload_readings(viewer, build_reading("hr", 72, recordId="a"))

    upload_readings(stranger, deleted_record_ids=["a"])

    assert get_latest_values(viewer) == {"hr": 72}


def test_sample_from_the_watch_is_deleted_by_its_later_record_id(viewer):
    upload_readings(viewer, build_reading(source="watch"))
    upload_readings(viewer, build_reading(recordId="a"))

    upload_readings(viewer, deleted_record_ids=["a"])

    assert get_stored_values() == NOTHING_STORED


def test_record_is_replaced_by_deleting_and_uploading_it_in_one_batch(viewer):
    upload_readings(viewer, build_reading("hr", 150, recordId="a"))

    edited = build_reading("hr", 60, age_ms=HOUR_MS, recordId="a")
    upload_readings(viewer, edited, deleted_record_ids=["a"])

    assert get_stored_values() == {"readings": [60], "summary_maxima": [60], "latest": [60]}


def test_deleting_one_half_restores_the_previous_pair(viewer):
    upload_readings(viewer, *build_pressure(120, 80, age_ms=HOUR_MS))
    upload_readings(viewer, build_reading("bpSys", 140), build_reading("bpDia", 90, recordId="a"))

    upload_readings(viewer, deleted_record_ids=["a"])

    stored = get_stored_values()
    assert stored["latest"] == stored["summary_maxima"] == [80, 120]


def test_deleting_the_history_removes_only_own_rows(viewer, stranger):
    upload_readings(viewer, build_reading("hr", 72), build_reading("steps", 3000))
    upload_readings(stranger, build_reading("hr", 60))

    viewer.delete("/me/readings")

    assert get_stored_values() == {"readings": [60], "summary_maxima": [60], "latest": [60]}


def test_deleted_history_does_not_return_with_the_next_import(viewer):
    readings = [build_reading(age_ms=age_ms) for age_ms in (DAY_MS, -4 * MINUTE_MS)]
    upload_readings(viewer, *readings)
    viewer.delete("/me/readings")

    rejected = upload_readings(viewer, *readings)

    assert get_reasons(rejected) == ["history_deleted", "history_deleted"]


def test_history_can_be_deleted_before_the_first_upload(viewer):
    viewer.delete("/me/readings")

    assert get_reasons(upload_readings(viewer, build_reading(age_ms=1))) == ["history_deleted"]


def test_sample_measured_after_the_deletion_is_stored(viewer, clock):
    viewer.delete("/me/readings")
    clock.shift(timedelta(minutes=1))

    upload_readings(viewer, build_reading("hr", 72))

    assert get_latest_values(viewer) == {"hr": 72}


def test_totals_resume_on_the_day_after_the_deletion(viewer, clock):
    viewer.delete("/me/readings")
    clock.shift(timedelta(days=1))

    same_day = build_reading("steps", 9000, age_ms=DAY_MS - HOUR_MS)
    upload_readings(viewer, same_day, build_reading("steps", 3000))

    assert get_daily_values(viewer, "steps") == {"2027-03-11": 3000}


def test_retention_deletes_readings_summaries_and_latest_rows(viewer, clock):
    upload_readings(viewer, build_reading(), build_reading("steps", 3000), *build_pressure(120, 80))
    clock.shift(timedelta(days=90, seconds=1))

    reading_deletion.delete_expired_readings()

    assert get_stored_values() == NOTHING_STORED


def test_retention_keeps_the_unexpired_part_of_a_day(viewer, clock):
    upload_readings(viewer, build_reading("hr", 150, age_ms=1), build_reading("hr", 60))
    clock.shift(timedelta(days=90))

    reading_deletion.delete_expired_readings()

    assert get_stored_values() == {"readings": [60], "summary_maxima": [60], "latest": [60]}


def test_retention_deletes_a_backfill_older_than_the_first_upload(viewer, clock):
    upload_readings(viewer, build_reading("hr", 60))
    upload_readings(viewer, build_reading("bpSys", 130, age_ms=89 * DAY_MS))
    clock.shift(timedelta(days=2))

    reading_deletion.delete_expired_readings()

    assert get_stored_values()["readings"] == [60]


def test_retention_continues_through_all_batches_and_users(viewer, stranger, clock, monkeypatch):
    monkeypatch.setattr(reading_deletion, "RETENTION_BATCH_SIZE", 2)
    for phone in (viewer, stranger):
        upload_readings(phone, *(build_reading(age_ms=days * DAY_MS) for days in range(5)))
    clock.shift(timedelta(days=91))

    reading_deletion.delete_expired_readings()

    assert get_stored_values() == NOTHING_STORED
