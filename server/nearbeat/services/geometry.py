"""Great-circle distances between (lat, lng) pairs in degrees."""

import math
from collections.abc import Iterable, Sequence
from itertools import pairwise

EARTH_RADIUS_M = 6_371_008.8


def measure_distance(start: Sequence[float], end: Sequence[float]) -> float:
    """Return the distance in metres by the haversine formula, which spans the antimeridian."""
    start_lat, start_lng = map(math.radians, start)
    end_lat, end_lng = map(math.radians, end)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin((end_lng - start_lng) / 2) ** 2
    )
    # Rounding can take `haversine` above 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def measure_path(path: Iterable[Sequence[float]]) -> float:
    return sum(measure_distance(start, end) for start, end in pairwise(path))
