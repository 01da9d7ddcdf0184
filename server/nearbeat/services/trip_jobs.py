"""The scheduled work on active trips."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import ColumnElement, select, true

from nearbeat.clock import HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.trips import Trip, TripState
from nearbeat.schemas.locations import Location
from nearbeat.services import alerts, pins, trip_progress, trip_updates, trips, visibility
from nearbeat.services.visibility import Access

REMINDER_DELAY_MS = 30 * MINUTE_MS
MAX_TRIP_DURATION_MS = 12 * HOUR_MS
# Uploads of a batch's participants wait for its transaction.
BATCH_SIZE = 100


@dataclass(frozen=True)
class ClaimedTrip:
    trip: Trip
    pin: Location | None
    followers: list[Access]


def claim_active_trips(*conditions: ColumnElement[bool]) -> Iterator[ClaimedTrip]:
    """Yield the active trips that meet `conditions`, committing after each batch.

    `conditions` are checked again under the lock, which skips a trip that another process handled.
    """
    trip_ids = db.session.scalars(select(Trip.id).where(Trip.is_active == true(), *conditions))
    for batch_ids in list(trip_ids.partitions(BATCH_SIZE)):
        trips.lock_participants(batch_ids)
        rows = db.session.execute(
            trips.ACTIVE_TRIPS_QUERY.where(Trip.id.in_(batch_ids), *conditions)
        ).all()
        viewers = visibility.group_viewers([row.Trip.user_id for row in rows])
        for row in rows:
            followers = trip_updates.filter_followers(row.Trip, viewers[row.Trip.user_id])
            yield ClaimedTrip(row.Trip, pins.build_pin(row), followers)
        db.session.commit()


def refresh_eta(claimed: ClaimedTrip) -> None:
    if trip_progress.update_eta(claimed.trip, claimed.pin):
        trip_updates.publish_trip(claimed.trip, claimed.pin, claimed.followers)


def refresh_etas() -> None:
    for claimed in claim_active_trips():
        refresh_eta(claimed)


def send_reminders() -> None:
    """Remind the owner of each overdue trip, once, and alert its followers."""
    now = get_current_time()
    overdue_cutoff = now - REMINDER_DELAY_MS
    for claimed in claim_active_trips(
        Trip.reminder_sent_at.is_(None), Trip.eta_at < overdue_cutoff
    ):
        # Progress since the last refresh can make the reminder unnecessary.
        refresh_eta(claimed)
        if claimed.trip.eta_at < overdue_cutoff:
            claimed.trip.reminder_sent_at = now
            trip_updates.remind_owner(claimed.trip)
            alerts.notify_trip_late(claimed.followers)


def expire_trips() -> None:
    start_cutoff = get_current_time() - MAX_TRIP_DURATION_MS
    for claimed in claim_active_trips(Trip.started_at <= start_cutoff):
        trips.close_trip(claimed.trip, TripState.EXPIRED)
