import codecs
import csv
import io
import json
from datetime import date
from xml.etree import ElementTree
from zipfile import ZipFile

import pytest

from nearbeat.clock import DAY_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.locations import LocationPoint, Route
from nearbeat.models.readings import Reading, ReadingSource, ReadingType
from nearbeat.models.trips import TravelMode, Trip, TripState
from nearbeat.services import export
from tests.chat_support import mark_read, send_text
from tests.support import create_friend

GPX_NAMESPACES = {"": "http://www.topografix.com/GPX/1/1"}


def download_archive(phone):
    return ZipFile(io.BytesIO(phone.get("/me/export").data))


def download_csv(phone, filename):
    content = download_archive(phone).read(filename).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content, newline="")))


def download_tracks(phone):
    archive = download_archive(phone)
    return [
        ElementTree.fromstring(archive.read(filename)).find("trk", GPX_NAMESPACES)
        for filename in archive.namelist()
        if filename.endswith(".gpx")
    ]


def create_heart_rate(phone, value=72, age_ms=0):
    db.session.add(
        Reading(
            user_id=phone.id,
            type=ReadingType.HR,
            measured_at=get_current_time() - age_ms,
            value=value,
            local_date=date(2027, 3, 10),
            source=ReadingSource.WATCH,
            uploaded_at=get_current_time(),
        )
    )
    db.session.commit()


def create_trip_route(phone, dest_name="Home", coordinates=((51.5, -0.1),)):
    now = get_current_time()
    trip = Trip(
        user_id=phone.id,
        dest_name=dest_name,
        dest_lat=51.5,
        dest_lng=-0.1,
        mode=TravelMode.WALK,
        state=TripState.ARRIVED,
        started_at=now,
        eta_at=now,
    )
    db.session.add(trip)
    db.session.flush()
    db.session.add(
        Route(id=trip.id, user_id=phone.id, trip_id=trip.id, started_at=now, ended_at=now)
    )
    db.session.flush()
    db.session.add_all(
        LocationPoint(
            user_id=phone.id,
            route_id=trip.id,
            recorded_at=now + index * MINUTE_MS,
            lat=lat,
            lng=lng,
            accuracy_m=10,
        )
        for index, (lat, lng) in enumerate(coordinates)
    )
    db.session.commit()


def test_export_has_the_profile(viewer):
    profile = json.loads(download_archive(viewer).read("profile.json"))

    assert profile == viewer.get("/me").json


def test_export_has_the_readings(viewer):
    create_heart_rate(viewer, 72)

    assert download_csv(viewer, "readings.csv") == [
        {
            "type": "hr",
            "value": "72.0",
            "unit": "bpm",
            "measuredAt": "2027-03-10T12:00:00.000Z",
            "localDate": "2027-03-10",
            "source": "watch",
        }
    ]


def test_export_has_readings_beyond_the_free_history_window(viewer):
    create_heart_rate(viewer, age_ms=80 * DAY_MS)

    assert len(download_csv(viewer, "readings.csv")) == 1


@pytest.mark.parametrize("reading_count", [4, 5])
def test_each_reading_appears_once_across_batches(viewer, monkeypatch, reading_count):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    values = list(range(60, 60 + reading_count))
    for value in values:
        create_heart_rate(viewer, value, age_ms=(100 - value) * MINUTE_MS)

    assert [float(row["value"]) for row in download_csv(viewer, "readings.csv")] == values


def test_export_omits_what_friends_share(viewer, friend):
    friend.share_with(viewer, heartRate=True, location=True)
    create_heart_rate(friend)
    create_trip_route(friend)

    assert (download_csv(viewer, "readings.csv"), download_tracks(viewer)) == ([], [])


def test_export_has_the_messages(viewer, friend):
    send_text(viewer, friend, 'Café, "later"?\n👍')
    mark_read(friend, viewer, 1)

    assert download_csv(viewer, "messages.csv") == [
        {
            "friend": "Friend",
            "sender": "Viewer",
            "kind": "text",
            "body": 'Café, "later"?\n👍',
            "createdAt": "2027-03-10T12:00:00.000Z",
            "readAt": "2027-03-10T12:00:00.000Z",
        }
    ]


def test_export_omits_the_chat_of_an_ended_friendship(viewer, friend):
    send_text(friend, viewer)

    friend.delete(f"/friends/{viewer.id}")

    assert download_csv(viewer, "messages.csv") == []


@pytest.mark.parametrize("formula", ["=1+1", "+1", "-1", "@SUM(A1)", "\uff1d1+1"])
def test_member_text_is_not_a_spreadsheet_formula(viewer, formula):
    send_text(create_friend(viewer, formula), viewer, formula)

    [row] = download_csv(viewer, "messages.csv")

    assert row["friend"] == row["sender"] == row["body"] == f"'{formula}"


def test_csv_starts_with_a_byte_order_mark(viewer):
    assert download_archive(viewer).read("messages.csv").startswith(codecs.BOM_UTF8)


def test_route_has_its_points_in_order(viewer):
    create_trip_route(viewer, coordinates=[(51.5, -0.00001), (51.6, 0.2)])

    [track] = download_tracks(viewer)

    assert [point.attrib for point in track.iterfind("trkseg/trkpt", GPX_NAMESPACES)] == [
        {"lat": "51.5000000", "lon": "-0.0000100"},
        {"lat": "51.6000000", "lon": "0.2000000"},
    ]


def test_destination_name_is_valid_xml(viewer):
    create_trip_route(viewer, dest_name="Tom & Jo’s <café>\x01")

    [track] = download_tracks(viewer)

    assert track.findtext("name", namespaces=GPX_NAMESPACES) == "Tom & Jo’s <café>"


def test_export_holds_no_connection_between_chunks(viewer, friend):
    create_heart_rate(viewer)
    create_trip_route(viewer)
    send_text(viewer, friend)

    chunks = viewer.get("/me/export").iter_encoded()

    assert {db.engine.pool.checkedout() for _ in chunks} == {0}


def test_export_is_rate_limited(viewer):
    status_codes = [viewer.get("/me/export").status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]
