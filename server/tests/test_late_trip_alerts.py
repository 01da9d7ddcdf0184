import pytest

from dev.factories import set_policy
from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.trips import TravelMode, Trip, TripFollower, TripState
from nearbeat.services import alerts, visibility
from tests.alert_support import enable_alerts, list_alert_kinds, list_alerts
from tests.support import create_friend


@pytest.fixture
def subscriber(friend):
    """A friend of `friend` who has Plus and every alert on."""
    phone = create_friend(friend, has_plus=True)
    enable_alerts(phone)
    return phone


def report_late_trip(owner, *followers):
    """Give `owner` an active trip, and offer every friend of theirs the late alert."""
    trip = Trip(
        user_id=owner.id,
        dest_name="Central Station",
        dest_lat=52.525,
        dest_lng=13.369,
        mode=TravelMode.WALK,
        state=TripState.ACTIVE,
        started_at=get_current_time(),
        eta_at=get_current_time(),
    )
    db.session.add(trip)
    db.session.flush()
    for follower in followers:
        db.session.add(TripFollower(trip_id=trip.id, follower_id=follower.id))
        set_policy(owner.user, follower.user, trips=True)
    alerts.notify_trip_late(visibility.list_viewers(owner.id))
    db.session.commit()


def test_late_trip_alerts_a_follower_and_opens_the_map(subscriber, friend):
    report_late_trip(friend, subscriber)

    [alert] = list_alerts(subscriber)
    assert (alert.kind, alert.path) == ("tripLate", f"/map?friendId={friend.id}")


def test_late_trip_needs_its_rule(subscriber, friend):
    subscriber.patch("/alert-settings", {"tripLate": {"enabled": False}})

    report_late_trip(friend, subscriber)

    assert list_alert_kinds(subscriber) == []


def test_late_trip_does_not_alert_a_friend_who_does_not_follow(subscriber, friend):
    report_late_trip(friend, create_friend(friend))

    assert list_alert_kinds(subscriber) == []


def test_late_trip_does_not_alert_in_a_free_pair(subscriber, friend):
    enable_alerts(friend)

    report_late_trip(create_friend(friend), friend)

    assert list_alert_kinds(friend) == []
