"""Points and trips on one meridian, where a position is its distance north of the origin."""

import math
from uuid import uuid4

from sqlalchemy import func, select

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.notifications import Notification
from nearbeat.services.geometry import EARTH_RADIUS_M

ORIGIN_LAT, ORIGIN_LNG = 43.6532, -79.3832
TRIP_DISTANCE_M = 2000


def compute_latitude(north_m):
    return ORIGIN_LAT + math.degrees(north_m / EARTH_RADIUS_M)


def build_position(north_m=0, **fields):
    return {"lat": compute_latitude(north_m), "lng": ORIGIN_LNG, "accuracyM": 10, **fields}


def build_point(north_m=0, *, age_ms=0, **fields):
    return build_position(north_m, **{"recordedAt": get_current_time() - age_ms, **fields})


def upload_points(phone, *points):
    response = phone.post("/locations", {"points": points})
    assert response.status_code == 200, response.json
    return response.json


def build_trip_request(*followers, **fields):
    return {
        "id": str(uuid4()),
        "destName": "Library",
        "destLat": compute_latitude(TRIP_DISTANCE_M),
        "destLng": ORIGIN_LNG,
        "mode": "walk",
        "followerIds": [str(follower.id) for follower in followers],
        "position": build_position(),
        **fields,
    }


def start_trip(owner, *followers, **fields):
    """Allow trips for `followers`, and start a walk of `TRIP_DISTANCE_M` from the origin."""
    for follower in followers:
        owner.share_with(follower, trips=True)
    response = owner.post("/trips", build_trip_request(*followers, **fields))
    assert response.status_code == 200, response.json
    return response.json


def end_trip(owner, trip, **fields):
    return owner.post(f"/trips/{trip['id']}/end", fields)


def find_active_trip(phone):
    return phone.get("/me/trip").json.get("trip")


def list_routes(phone):
    return phone.get("/me/routes").json["routes"]


def set_recording(phone, is_recording):
    phone.put("/me/location-settings", {"isRecordingRoutes": is_recording})


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def list_notification_bodies(phone, kind):
    query = select(Notification.body).filter_by(user_id=phone.id, kind=kind)
    return db.session.scalars(query).all()
