"""Builds and reads back readings through the API."""

from nearbeat.clock import get_current_time
from nearbeat.services.local_days import get_local_date


def build_reading(reading_type="hr", value=72, *, age_ms=0, utc_offset=0, **fields):
    """Build an upload item measured `age_ms` ago. `fields` has the API's field names."""
    measured_at = get_current_time() - age_ms
    return {
        "type": reading_type,
        "value": value,
        "measuredAt": measured_at,
        "localDate": get_local_date(measured_at, utc_offset).isoformat(),
        "source": "phone",
        **fields,
    }


def build_pressure(systolic, diastolic, **options):
    return build_reading("bpSys", systolic, **options), build_reading("bpDia", diastolic, **options)


def upload_readings(phone, *readings, utc_offset=0, deleted_record_ids=()):
    """Upload `readings` and return the rejections."""
    body = {
        "readings": readings,
        "deletedRecordIds": deleted_record_ids,
        "utcOffsetMinutes": utc_offset,
    }
    response = phone.post("/readings", body)
    assert response.status_code == 200, response.json
    return response.json["rejected"]


def get_latest_values(viewer, owner=None):
    response = viewer.get(f"/users/{(owner or viewer).id}/readings/latest")
    return {reading["type"]: reading["value"] for reading in response.json["readings"]}


def request_history(viewer, owner=None, *, metric="hr", history_range="week"):
    query = {"metric": metric, "range": history_range}
    return viewer.get(f"/users/{(owner or viewer).id}/history", query_string=query)


def get_points(viewer, owner=None, **query):
    [series] = request_history(viewer, owner, **query).json["series"]
    return series["points"]


def get_daily_values(phone, metric="hr", statistic="average"):
    """Return `statistic` of each day of the user's week, by date."""
    return {point["localDate"]: point[statistic] for point in get_points(phone, metric=metric)}
