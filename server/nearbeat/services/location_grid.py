"""The fixed grid of approximate location sharing."""

import math

from nearbeat.schemas.locations import Location

CELL_RADIUS_M = 1500  # Exceeds half the diagonal, so the disc covers the cell.
ROW_COUNT = 10_000  # 20,000 km from pole to pole.


def snap_to_grid(location: Location) -> Location:
    """Return the centre of the cell that contains `location`."""
    row_height = 180 / ROW_COUNT
    row_index = min(math.floor((location.lat + 90) / row_height), ROW_COUNT - 1)
    lat = (row_index + 0.5) * row_height - 90

    # Rows nearer a pole have fewer columns, which keeps cells about 2 km wide.
    column_count = math.ceil(2 * ROW_COUNT * math.cos(math.radians(lat)))
    column_width = 360 / column_count
    column_index = math.floor((location.lng + 180) / 360 * column_count) % column_count
    lng = (column_index + 0.5) * column_width - 180

    return Location(
        lat=round(lat, 6),
        lng=round(lng, 6),
        accuracy_m=CELL_RADIUS_M,
        recorded_at=location.recorded_at,
        is_approximate=True,
    )
