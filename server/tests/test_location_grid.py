import math

from hypothesis import given
from hypothesis import strategies as st

from nearbeat.schemas.locations import Location
from nearbeat.services.location_grid import snap_to_grid

EARTH_RADIUS_M = 6_371_000

locations = st.builds(
    Location,
    lat=st.floats(-90, 90),
    lng=st.floats(-180, 180),
    accuracy_m=st.just(5),
    recorded_at=st.just(0),
)


def convert_to_cartesian(location):
    lat, lng = math.radians(location.lat), math.radians(location.lng)
    direction = (math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat))
    return [EARTH_RADIUS_M * component for component in direction]


@given(locations)
def test_disc_contains_the_precise_point(location):
    cell = snap_to_grid(location)

    assert math.dist(convert_to_cartesian(location), convert_to_cartesian(cell)) <= cell.accuracy_m


@given(locations)
def test_centre_belongs_to_its_own_cell(location):
    cell = snap_to_grid(location)

    assert snap_to_grid(cell) == cell
