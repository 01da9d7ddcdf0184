import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from nearbeat.clock import HOUR_MS
from nearbeat.models.trips import TravelMode
from nearbeat.schemas.locations import Location
from nearbeat.services.geometry import measure_distance, measure_path
from nearbeat.services.location_grid import CELL_RADIUS_M, snap_to_grid
from nearbeat.services.trip_progress import estimate_duration

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)
longitudes = st.floats(-180, 180)
positions = st.tuples(st.floats(-90, 90), longitudes)


def snap_position(position):
    lat, lng = position
    cell = snap_to_grid(Location(lat=lat, lng=lng, accuracy_m=5, recorded_at=0))
    return cell.lat, cell.lng


def rotate_position(position, degrees):
    lat, lng = position
    return lat, (lng + degrees + 180) % 360 - 180


def compute_speed_kmh(mode, distance_km):
    return distance_km / (estimate_duration(mode, distance_km * 1000) / HOUR_MS)


def test_london_is_344_km_from_paris():
    assert round(measure_distance((51.5074, -0.1278), (48.8566, 2.3522)) / 1000) == 344


def test_path_across_the_antimeridian_takes_the_short_way():
    assert round(measure_path([(0, 179.999), (0, 180), (0, -179.999)])) == 222


@seeded
@given(positions, positions, longitudes)
@example((45, 0), (-45, 180), 0)
def test_distance_does_not_depend_on_where_the_antimeridian_is(start, end, degrees):
    rotated = measure_distance(rotate_position(start, degrees), rotate_position(end, degrees))

    assert rotated == pytest.approx(measure_distance(start, end), abs=1)


@seeded
@given(positions, positions, positions)
def test_detour_is_never_shorter(start, waypoint, end):
    assert measure_path([start, waypoint, end]) >= measure_distance(start, end) - 1


@seeded
@given(positions)
@example((90, 180))
@example((-16.8, -180))
def test_disc_of_the_cell_contains_the_position(position):
    assert measure_distance(position, snap_position(position)) <= CELL_RADIUS_M


@seeded
@given(positions)
def test_centre_of_a_cell_snaps_to_itself(position):
    centre = snap_position(position)

    assert snap_position(centre) == centre


@seeded
@given(st.floats(-90, 90))
def test_both_names_of_the_antimeridian_share_a_cell(lat):
    assert snap_position((lat, 180)) == snap_position((lat, -180))


@pytest.mark.parametrize(
    ("mode", "starting_speed", "top_speed"),
    [("walk", 3.5, 3.5), ("cycle", 11.5, 11.5), ("drive", 24, 75), ("transit", 13, 65)],
)
def test_speed_rises_with_distance_toward_the_top_speed(mode, starting_speed, top_speed):
    speeds = [compute_speed_kmh(TravelMode(mode), distance_km) for distance_km in (0.1, 10_000)]

    assert speeds == pytest.approx([starting_speed, top_speed], rel=0.02)


@seeded
@given(st.sampled_from(TravelMode), st.floats(0, 2e7), st.floats(1, 1e6))
def test_longer_trip_takes_longer(mode, distance_m, extra_m):
    assert estimate_duration(mode, distance_m + extra_m) > estimate_duration(mode, distance_m)
