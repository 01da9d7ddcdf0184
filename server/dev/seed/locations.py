"""Sample pins, routes and an active trip around downtown Toronto."""

import math
from itertools import pairwise
from uuid import uuid4

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.trips import TravelMode, Trip, TripFollower, TripState
from nearbeat.models.users import User
from nearbeat.schemas.locations import Location
from nearbeat.services import pins, route_recording, trip_progress
from nearbeat.services.geometry import measure_distance, measure_path

Path = list[tuple[float, float]]

POINT_SPACING_M = 100
ACCURACY_M = 12

# (member, position, age)
PINS = [
    ("Alex", (43.6532, -79.3832), 2 * MINUTE_MS),
    ("Jonas", (43.6555, -79.4428), 9 * MINUTE_MS),
    ("Priya", (42.4330, -82.8450), 3 * HOUR_MS),
]

UNION_STATION = (43.6453, -79.3806)
QUEEN_STREET_WALK = [
    (43.6488, -79.3964),
    (43.6502, -79.3900),
    (43.6508, -79.3868),
    (43.6500, -79.3864),
]
MARKET_WALK = [
    (43.6532, -79.3832),
    (43.6519, -79.3817),
    (43.6486, -79.3803),
    (43.6503, -79.3719),
    (43.6487, -79.3715),
]
PARK_RIDE = [
    (43.6532, -79.3832),
    (43.6557, -79.3838),
    (43.6529, -79.3981),
    (43.6488, -79.3964),
    (43.6455, -79.4131),
    (43.6474, -79.4138),
]
WATERFRONT_LOOP = [
    (43.6453, -79.3806),
    (43.6412, -79.3766),
    (43.6386, -79.3857),
    (43.6377, -79.3921),
    (43.6430, -79.3939),
    (43.6448, -79.3840),
]
MUSEUM_RIDE = [
    (43.6488, -79.3964),
    (43.6580, -79.4000),
    (43.6667, -79.4037),
    (43.6686, -79.3941),
    (43.6677, -79.3948),
]
# (member, destination, mode, path, time since the end)
FINISHED_TRIPS = [
    ("Alex", "St. Lawrence Market", TravelMode.WALK, MARKET_WALK, 20 * HOUR_MS),
    ("Alex", "Trinity Bellwoods Park", TravelMode.CYCLE, PARK_RIDE, 3 * DAY_MS + 2 * HOUR_MS),
    ("Maya", "Royal Ontario Museum", TravelMode.TRANSIT, MUSEUM_RIDE, 26 * HOUR_MS),
    ("Maya", "St. Lawrence Market", TravelMode.WALK, MARKET_WALK, 19 * DAY_MS),
]
# (member, path, time since the end)
RECORDED_WALKS = [
    ("Alex", WATERFRONT_LOOP, 5 * DAY_MS),
    ("Maya", WATERFRONT_LOOP, 4 * DAY_MS + 3 * HOUR_MS),
]


def build_location(position: tuple[float, float], recorded_at: int) -> Location:
    lat, lng = position
    return Location(lat=lat, lng=lng, accuracy_m=ACCURACY_M, recorded_at=recorded_at)


def build_points(path: Path, mode: TravelMode, ended_at: int) -> list[Location]:
    """Travel along `path`, with a point at least every `POINT_SPACING_M`."""
    positions = path[:1]
    for start, end in pairwise(path):
        step_count = math.ceil(measure_distance(start, end) / POINT_SPACING_M)
        lat_step, lng_step = (end[0] - start[0]) / step_count, (end[1] - start[1]) / step_count
        positions += [
            (start[0] + lat_step * step, start[1] + lng_step * step)
            for step in range(1, step_count + 1)
        ]
    duration_ms = trip_progress.estimate_duration(mode, measure_path(path))
    interval_ms = duration_ms // (len(positions) - 1)
    started_at = ended_at - interval_ms * (len(positions) - 1)
    return [
        build_location(position, started_at + index * interval_ms)
        for index, position in enumerate(positions)
    ]


def create_trip(
    owner: User,
    dest_name: str,
    destination: tuple[float, float],
    mode: TravelMode,
    points: list[Location],
) -> Trip:
    """Create an active trip that has travelled through `points`."""
    distance_m = measure_distance((points[0].lat, points[0].lng), destination)
    trip = Trip(
        id=uuid4(),
        user_id=owner.id,
        dest_name=dest_name,
        dest_lat=destination[0],
        dest_lng=destination[1],
        mode=mode,
        state=TripState.ACTIVE,
        distance_m=distance_m,
        best_remaining_m=distance_m,
        started_at=points[0].recorded_at,
        eta_at=points[0].recorded_at + trip_progress.estimate_duration(mode, distance_m),
    )
    trip_progress.update_eta(trip, points[-1])
    db.session.add(trip)
    route_recording.save_trip_route(trip)
    route_recording.insert_points(owner.id, trip.id, points)
    return trip


def seed_locations(members: dict[str, User]) -> None:
    now = get_current_time()
    for name, position, age_ms in PINS:
        pins.save_pin(members[name].id, build_location(position, now - age_ms))

    for name, dest_name, mode, path, age_ms in FINISHED_TRIPS:
        points = build_points(path, mode, now - age_ms)
        trip = create_trip(members[name], dest_name, path[-1], mode, points)
        trip.state, trip.ended_at = TripState.ARRIVED, now - age_ms
        route_recording.summarize_trip(trip)

    for name, path, age_ms in RECORDED_WALKS:
        points = build_points(path, TravelMode.WALK, now - age_ms)
        route_recording.record_segment(members[name].id, points, trip_start_times=[])

    maya = members["Maya"]
    points = build_points(QUEEN_STREET_WALK, TravelMode.WALK, now)
    trip = create_trip(maya, "Union Station", UNION_STATION, TravelMode.WALK, points)
    db.session.add(TripFollower(trip_id=trip.id, follower_id=members["Alex"].id))
    pins.save_pin(maya.id, points[-1])
    db.session.commit()
