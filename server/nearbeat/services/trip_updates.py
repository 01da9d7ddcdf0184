"""What a trip's owner and followers are told: responses, events and notifications."""

from sqlalchemy import delete

from nearbeat.clock import HOUR_MS
from nearbeat.extensions import db
from nearbeat.models.notifications import Notification, NotificationKind
from nearbeat.models.trips import Trip, TripState
from nearbeat.schemas.locations import Location
from nearbeat.schemas.trips import FollowedTrip, OwnTrip, TripUpdateEvent
from nearbeat.services import alerts, notifications, trip_progress, users
from nearbeat.services.events import publish_event
from nearbeat.services.notifications import NotificationContent
from nearbeat.services.visibility import Access

NOTIFICATION_LIFETIME_MS = 12 * HOUR_MS

STATE_NOTIFICATIONS = {
    TripState.ACTIVE: (NotificationKind.TRIP_STARTED, "Is on the way to {destination}."),
    TripState.ARRIVED: (NotificationKind.TRIP_ARRIVED, "Arrived at {destination}."),
    TripState.ENDED: (NotificationKind.TRIP_ENDED, "Stopped sharing their trip."),
    TripState.EXPIRED: (NotificationKind.TRIP_ENDED, "Their trip timed out without an arrival."),
}


def filter_followers(trip: Trip, viewers: list[Access]) -> list[Access]:
    return [access for access in viewers if access.trip_id == trip.id]


def build_followed_trip(trip: Trip, pin: Location | None) -> FollowedTrip:
    response = FollowedTrip.model_validate(trip)
    if pin is not None and trip.state is TripState.ACTIVE:
        response.remaining_m = trip_progress.measure_remaining(trip, pin)
        response.located_at = pin.recorded_at
    return response


def build_own_trip(trip: FollowedTrip, followers: list[Access]) -> OwnTrip:
    is_active = trip.state is TripState.ACTIVE
    follower_ids = [access.viewer_id for access in followers] if is_active else []
    return OwnTrip(**vars(trip), follower_ids=follower_ids)


def publish_trip(trip: Trip, pin: Location | None, followers: list[Access]) -> None:
    followed_trip = build_followed_trip(trip, pin)
    recipients = [
        (followed_trip, [access.viewer_id for access in followers]),
        (build_own_trip(followed_trip, followers), [trip.user_id]),
    ]
    for response, user_ids in recipients:
        event = TripUpdateEvent(friend_id=trip.user_id, trip=response)
        publish_event("trip:update", event, user_ids)


def notify_followers(trip: Trip, followers: list[Access]) -> None:
    """Tell `followers` that `trip` has entered its current state."""
    kind, body = STATE_NOTIFICATIONS[trip.state]
    owner_id = trip.user_id
    is_active = trip.state is TripState.ACTIVE
    content = NotificationContent(
        kind=kind,
        actor_id=owner_id,
        title=users.get_user(owner_id).display_name,
        body=body.format(destination=trip.dest_name),
        path=f"/map?friendId={owner_id}" if is_active else f"/friends/{owner_id}",
        trip_id=trip.id,
    )
    follower_ids = [access.viewer_id for access in followers]
    for follower_id in alerts.filter_trip_update_recipients(follower_ids):
        notifications.send(follower_id, content, NOTIFICATION_LIFETIME_MS)


def remind_owner(trip: Trip) -> None:
    content = NotificationContent(
        kind=NotificationKind.TRIP_REMINDER,
        actor_id=trip.user_id,
        title="Still on your way?",
        body="Friends can still see your location. End your trip if you’re done.",
        path="/map",
        trip_id=trip.id,
    )
    notifications.send(trip.user_id, content, NOTIFICATION_LIFETIME_MS)


def withdraw_reminder(trip: Trip) -> None:
    """Delete the reminder of the finished `trip`: a phone that wakes later must not show it."""
    db.session.execute(
        delete(Notification).filter_by(
            user_id=trip.user_id, trip_id=trip.id, kind=NotificationKind.TRIP_REMINDER
        )
    )
