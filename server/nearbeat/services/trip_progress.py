"""The rules of a trip's progress: remaining distance, ETA and arrival."""

from nearbeat.clock import HOUR_MS
from nearbeat.models.trips import TravelMode, Trip
from nearbeat.schemas.locations import Location
from nearbeat.schemas.trips import ModeEstimate, TripEstimate, TripEstimateRequest
from nearbeat.services.geometry import measure_distance

ARRIVAL_RADIUS_M = 100
MAX_ARRIVAL_ACCURACY_M = 100
MIN_PROGRESS_M = 100

# (starting speed, top speed) in km/h, over the great-circle distance.
SPEED_RANGES_KMH = {
    TravelMode.WALK: (3.5, 3.5),
    TravelMode.CYCLE: (11.5, 11.5),
    TravelMode.DRIVE: (24, 75),
    TravelMode.TRANSIT: (13, 65),
}
# The distance at which the speed is halfway through its range.
MID_SPEED_DISTANCE_KM = 40


def estimate_duration(mode: TravelMode, distance_m: float) -> int:
    """Return the travel time in milliseconds."""
    starting_speed, top_speed = SPEED_RANGES_KMH[mode]
    distance_km = distance_m / 1000
    range_fraction = distance_km / (distance_km + MID_SPEED_DISTANCE_KM)
    speed = starting_speed + (top_speed - starting_speed) * range_fraction
    return round(distance_km / speed * HOUR_MS)


def estimate_trip(request: TripEstimateRequest) -> TripEstimate:
    distance_m = measure_distance((request.lat, request.lng), (request.dest_lat, request.dest_lng))
    return TripEstimate(
        distance_m=distance_m,
        modes=[
            ModeEstimate(mode=mode, duration_ms=estimate_duration(mode, distance_m))
            for mode in SPEED_RANGES_KMH
        ],
    )


def measure_remaining(trip: Trip, location: Location) -> float:
    return measure_distance((location.lat, location.lng), (trip.dest_lat, trip.dest_lng))


def is_arrival(trip: Trip, point: Location) -> bool:
    return (
        point.recorded_at > trip.started_at
        # An accuracy of 0 means that the phone reported none.
        and 0 < point.accuracy_m <= MAX_ARRIVAL_ACCURACY_M
        and measure_remaining(trip, point) <= ARRIVAL_RADIUS_M
    )


def update_eta(trip: Trip, location: Location | None) -> bool:
    """Move `trip.eta_at` if `location` shows progress, and tell whether it did.

    Without progress the ETA stays, so that a stalled trip or a silent phone becomes overdue.
    """
    if location is None:
        return False
    remaining_m = measure_remaining(trip, location)
    if remaining_m > trip.best_remaining_m - MIN_PROGRESS_M:
        return False
    trip.best_remaining_m = remaining_m
    trip.eta_at = location.recorded_at + estimate_duration(trip.mode, remaining_m)
    return True
