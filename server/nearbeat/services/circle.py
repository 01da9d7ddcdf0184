"""The user's friends with their latest shared data, in at most three SQL statements."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.friends import SharePolicy
from nearbeat.models.locations import LatestLocation
from nearbeat.models.readings import LatestReading, ReadingType
from nearbeat.schemas.circle import Circle, Friend
from nearbeat.schemas.locations import Location
from nearbeat.schemas.readings import Measurement
from nearbeat.services import profiles, sharing, trips, visibility
from nearbeat.services.visibility import Access, Owner

FRIENDS_QUERY = (
    visibility.OWNERS_QUERY.add_columns(
        Owner.display_name,
        Owner.avatar_updated_at,
        Owner.status_emoji,
        Owner.status_text,
        Owner.status_expires_at,
        LatestReading.value,
        LatestReading.measured_at,
        LatestLocation.lat,
        LatestLocation.lng,
        LatestLocation.accuracy_m,
        LatestLocation.recorded_at,
    )
    .outerjoin(
        LatestReading,
        and_(LatestReading.user_id == Owner.id, LatestReading.type == ReadingType.HR),
    )
    .outerjoin(LatestLocation, LatestLocation.user_id == Owner.id)
)
OWN_POLICIES_QUERY = select(SharePolicy.__table__).where(
    SharePolicy.owner_id == bindparam("viewer_id")
)


def get_circle(viewer_id: UUID) -> Circle:
    now = get_current_time()
    parameters = {"viewer_id": viewer_id}
    rows = db.session.execute(FRIENDS_QUERY, parameters).all()
    policies = {row.friend_id: row for row in db.session.execute(OWN_POLICIES_QUERY, parameters)}
    accesses = [visibility.build_access(row, now) for row in rows]
    followed_trips = trips.load_followed_trips(accesses)

    return Circle(
        friends=[
            Friend(
                id=row.owner_id,
                display_name=row.display_name,
                avatar_url=profiles.build_avatar_url(row.owner_id, row.avatar_updated_at),
                access=access.shared,
                policy=sharing.build_policy_response(policies[row.owner_id], now),
                history_days=access.history_days,
                status=profiles.build_status(row, now),
                heart_rate=filter_heart_rate(row, access),
                location=filter_location(row, access),
                trip=followed_trips.get(row.owner_id),
            )
            for row, access in zip(rows, accesses, strict=True)
            # A friendship can end between the two statements.
            if row.owner_id in policies
        ]
    )


def filter_heart_rate(row: AnyRow, access: Access) -> Measurement | None:
    if row.measured_at is None or not access.can_see_reading(ReadingType.HR, row.measured_at):
        return None
    return Measurement(value=row.value, measured_at=row.measured_at)


def filter_location(row: AnyRow, access: Access) -> Location | None:
    if row.recorded_at is None:
        return None
    return access.filter_location(
        Location(lat=row.lat, lng=row.lng, accuracy_m=row.accuracy_m, recorded_at=row.recorded_at)
    )
