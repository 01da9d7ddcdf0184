from datetime import timedelta

import pytest

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS
from tests.reading_support import (
    build_pressure,
    build_reading,
    get_daily_values,
    get_latest_values,
    get_points,
    request_history,
    upload_readings,
)
from tests.support import create_friend, create_phone

INDIA_OFFSET = 330
VITALS = {"restingHr": 58, "steps": 8412, "sleepMin": 409, "spo2": 97, "bpSys": 120, "bpDia": 80}


def upload_every_type(phone):
    upload_readings(
        phone, build_reading("hr", 72), *(build_reading(*item) for item in VITALS.items())
    )


def get_error(response):
    return response.status_code, response.json["code"]


@pytest.mark.parametrize(
    ("policy", "expected"),
    [({"heartRate": True}, {"hr": 72}), ({"vitals": True}, VITALS), ({"location": True}, {})],
)
def test_latest_readings_hold_only_shared_types(viewer, friend, policy, expected):
    friend.share_with(viewer, **policy)

    upload_every_type(friend)

    assert get_latest_values(viewer, friend) == expected


def test_latest_reading_before_the_window_is_absent(viewer, friend):
    friend.share_with(viewer, heartRate=True)

    upload_readings(friend, build_reading(age_ms=7 * DAY_MS + 1))

    assert get_latest_values(viewer, friend) == {}


@pytest.mark.parametrize(
    ("policy", "today"), [({"vitals": True}, "2027-03-11"), ({"trips": True}, "2027-03-10")]
)
def test_owner_date_is_revealed_only_with_shared_readings(viewer, friend, policy, today):
    friend.share_with(viewer, **policy)

    upload_readings(friend, utc_offset=13 * 60)

    assert viewer.get(f"/users/{friend.id}/readings/latest").json["today"] == today


@pytest.mark.parametrize("path", ["readings/latest", "history?metric=hr&range=week"])
def test_stranger_is_refused(viewer, stranger, path):
    assert get_error(stranger.get(f"/users/{viewer.id}/{path}")) == (404, "friend_not_found")


@pytest.mark.parametrize("metric", ["restingHr", "steps", "sleepMin", "spo2", "bp"])
def test_history_of_vitals_is_refused_with_heart_rate_alone(viewer, friend, metric):
    friend.share_with(viewer, heartRate=True)

    assert get_error(request_history(viewer, friend, metric=metric)) == (403, "not_shared")


def test_history_of_heart_rate_is_refused_with_vitals_alone(viewer, friend):
    friend.share_with(viewer, vitals=True)

    assert get_error(request_history(viewer, friend, metric="hr")) == (403, "not_shared")


def test_unknown_metric_is_refused_by_field(viewer):
    response = request_history(viewer, metric="weight")

    assert (response.status_code, list(response.json["fields"])) == (422, ["metric"])


def test_day_holds_the_statistics_of_all_its_batches(viewer):
    upload_readings(viewer, build_reading("hr", 60, age_ms=1), build_reading("hr", 70, age_ms=2))

    upload_readings(viewer, build_reading("hr", 120))

    assert get_points(viewer) == [
        {"localDate": "2027-03-10", "min": 60, "max": 120, "average": 83.3}
    ]


def test_overall_average_weights_each_reading_equally(viewer):
    today = [build_reading("hr", 60, age_ms=age_ms) for age_ms in range(3)]

    upload_readings(viewer, *today, build_reading("hr", 100, age_ms=DAY_MS))

    [series] = request_history(viewer).json["series"]
    assert series["overall"] == {"min": 60, "max": 100, "average": 70}


def test_week_covers_today_and_the_six_days_before(viewer):
    upload_readings(viewer, *(build_reading(age_ms=days * DAY_MS) for days in (0, 6, 7)))

    assert list(get_daily_values(viewer)) == ["2027-03-04", "2027-03-10"]


def test_day_with_a_reading_before_the_window_is_absent(viewer):
    upload_readings(
        viewer, build_reading(age_ms=7 * DAY_MS + HOUR_MS, utc_offset=14 * 60), utc_offset=0
    )

    assert get_points(viewer) == []


def test_blood_pressure_history_has_both_series(viewer):
    upload_readings(viewer, *build_pressure(120, 80))

    series = request_history(viewer, metric="bp").json["series"]

    averages = {entry["type"]: entry["points"][0]["average"] for entry in series}
    assert averages == {"bpSys": 120, "bpDia": 80}


def test_quarter_is_locked_for_a_free_pair(viewer, friend):
    friend.share_with(viewer, heartRate=True)

    response = request_history(viewer, friend, history_range="quarter")

    assert get_error(response) == (403, "history_locked")


@pytest.mark.parametrize("viewer_has_plus", [True, False])
def test_quarter_is_available_when_either_side_has_plus(viewer_has_plus):
    viewer = create_phone(has_plus=viewer_has_plus)
    friend = create_friend(viewer, has_plus=not viewer_has_plus)
    friend.share_with(viewer, heartRate=True)

    upload_readings(friend, build_reading(age_ms=89 * DAY_MS))

    assert len(get_points(viewer, friend, history_range="quarter")) == 1


def test_own_quarter_is_locked_despite_a_plus_friend(viewer):
    create_friend(viewer, has_plus=True)

    assert get_error(request_history(viewer, history_range="quarter")) == (403, "history_locked")


def test_quarter_of_blood_pressure_fits_in_15_kilobytes():
    owner = create_phone(has_plus=True)
    pairs = [build_pressure(120.55, 100.55, age_ms=days * DAY_MS) for days in range(90)]
    upload_readings(owner, *(half for pair in pairs for half in pair))

    response = request_history(owner, metric="bp", history_range="quarter")

    assert len(response.data) < 15_000


def test_days_are_the_local_days_of_the_owner(viewer, clock):
    clock.shift(timedelta(hours=6, minutes=45))
    before_midnight = build_reading("hr", 60, age_ms=20 * MINUTE_MS, utc_offset=INDIA_OFFSET)
    after_midnight = build_reading("hr", 90, utc_offset=INDIA_OFFSET)

    upload_readings(viewer, before_midnight, after_midnight, utc_offset=INDIA_OFFSET)

    assert get_daily_values(viewer) == {"2027-03-10": 60, "2027-03-11": 90}


def test_sample_keeps_its_date_when_imported_again_after_travel(viewer):
    upload_readings(viewer, build_reading(age_ms=11 * HOUR_MS))

    upload_readings(viewer, build_reading(age_ms=11 * HOUR_MS, utc_offset=-300), utc_offset=-300)

    assert list(get_daily_values(viewer)) == ["2027-03-10"]


def test_day_range_starts_at_local_midnight(viewer):
    readings = [
        build_reading(age_ms=17 * HOUR_MS + minutes * MINUTE_MS, utc_offset=INDIA_OFFSET)
        for minutes in (0, 30, 31)
    ]

    upload_readings(viewer, *readings, utc_offset=INDIA_OFFSET)

    points = get_points(viewer, history_range="day")
    assert [point["minuteOfDay"] for point in points] == [0, 30]


def test_day_range_has_one_point_per_half_hour(viewer):
    upload_readings(viewer, *(build_reading(age_ms=index * MINUTE_MS) for index in range(1000)))

    points = get_points(viewer, history_range="day")

    assert [point["minuteOfDay"] for point in points] == list(range(0, 12 * 60 + 1, 30))


def test_day_range_keeps_the_first_hour_after_the_clocks_go_back(viewer):
    before_change = build_reading(age_ms=13 * HOUR_MS + 30 * MINUTE_MS, utc_offset=120)

    upload_readings(viewer, before_change, utc_offset=60)

    assert [point["minuteOfDay"] for point in get_points(viewer, history_range="day")] == [0]
