"""The user's friends with their latest shared data, in at most two SQL statements."""

from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.orm import Bundle, aliased

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.friends import SharePolicy
from nearbeat.models.locations import LatestLocation
from nearbeat.models.readings import LatestReading, ReadingType
from nearbeat.schemas.circle import Circle, Friend
from nearbeat.schemas.readings import Measurement
from nearbeat.services import pins, profiles, sharing, trips, visibility
from nearbeat.services.visibility import Access, Owner, Viewer

OwnPolicy = aliased(SharePolicy, name="own_policy")

# What the viewer shares with the friend, as a nested row.
OWN_POLICY_COLUMNS: Bundle[AnyRow] = Bundle(
    "own_policy",
    OwnPolicy.heart_rate,
    OwnPolicy.heart_rate_ends_at,
    OwnPolicy.vitals,
    OwnPolicy.vitals_ends_at,
    OwnPolicy.location,
    OwnPolicy.location_ends_at,
    OwnPolicy.location_enabled_at,
    OwnPolicy.is_location_approximate,
    OwnPolicy.trips,
    OwnPolicy.updated_at,
)
FRIENDS_QUERY = (
    visibility.OWNERS_QUERY.add_columns(
        Owner.display_name,
        Owner.avatar_updated_at,
        Owner.status_emoji,
        Owner.status_text,
        Owner.status_expires_at,
        LatestReading.value,
        LatestReading.measured_at,
        *pins.PIN_COLUMNS,
        OWN_POLICY_COLUMNS,
    )
    .join(OwnPolicy, and_(OwnPolicy.owner_id == Viewer.id, OwnPolicy.friend_id == Owner.id))
    .outerjoin(
        LatestReading,
        and_(LatestReading.user_id == Owner.id, LatestReading.type == ReadingType.HR),
    )
    .outerjoin(LatestLocation, LatestLocation.user_id == Owner.id)
)


def get_circle(viewer_id: UUID) -> Circle:
    now = get_current_time()
    rows = db.session.execute(FRIENDS_QUERY, {"viewer_id": viewer_id}).all()
    accesses = [visibility.build_access(row, now) for row in rows]
    followed_trips = trips.load_followed_trips(accesses)

    return Circle(
        friends=[
            Friend(
                id=row.owner_id,
                display_name=row.display_name,
                avatar_url=profiles.build_avatar_url(row.owner_id, row.avatar_updated_at),
                access=access.shared,
                policy=sharing.build_policy_response(row.own_policy, now),
                history_days=access.history_days,
                status=profiles.build_status(row, now),
                heart_rate=filter_heart_rate(row, access),
                location=pins.filter_pin(access, pins.build_pin(row)),
                trip=followed_trips.get(row.owner_id),
            )
            for row, access in zip(rows, accesses, strict=True)
        ]
    )


def filter_heart_rate(row: AnyRow, access: Access) -> Measurement | None:
    if row.measured_at is None or not access.can_see_reading(ReadingType.HR, row.measured_at):
        return None
    return Measurement(value=row.value, measured_at=row.measured_at)
