"""Each user's latest location, which is kept only while somebody may see it."""

from uuid import UUID

from sqlalchemy import delete, select, true, tuple_
from sqlalchemy.dialects.mysql import insert

from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.locations import LatestLocation
from nearbeat.models.trips import Trip
from nearbeat.schemas.locations import Location, LocationUpdateEvent
from nearbeat.services import visibility
from nearbeat.services.events import publish_event
from nearbeat.services.visibility import Access

JOB_BATCH_SIZE = 500

PIN_COLUMNS = (
    LatestLocation.lat,
    LatestLocation.lng,
    LatestLocation.accuracy_m,
    LatestLocation.recorded_at,
)
PIN_INSERT = insert(LatestLocation.metadata.tables[LatestLocation.__tablename__])
PIN_UPSERT = PIN_INSERT.on_duplicate_key_update(
    {column.key: PIN_INSERT.inserted[column.key] for column in PIN_COLUMNS}
)


def build_pin(row: AnyRow) -> Location | None:
    """Convert a row that has `PIN_COLUMNS`, which are NULL if an outer join found no pin."""
    if row.recorded_at is None:
        return None
    return Location(
        lat=row.lat, lng=row.lng, accuracy_m=row.accuracy_m, recorded_at=row.recorded_at
    )


def find_pin(user_id: UUID) -> Location | None:
    row = db.session.execute(select(*PIN_COLUMNS).filter_by(user_id=user_id)).first()
    return build_pin(row) if row else None


def save_pin(user_id: UUID, pin: Location) -> None:
    values = {column.key: getattr(pin, column.key) for column in PIN_COLUMNS}
    db.session.connection().execute(PIN_UPSERT, {"user_id": user_id, **values})


def delete_pin(user_id: UUID) -> None:
    db.session.execute(delete(LatestLocation).filter_by(user_id=user_id))


def filter_pin(access: Access, pin: Location | None) -> Location | None:
    return access.filter_location(pin) if pin else None


def is_visible(pin: Location | None, viewers: list[Access]) -> bool:
    return any(filter_pin(access, pin) for access in viewers)


def publish_pin(owner_id: UUID, pin: Location | None, viewer_ids: list[UUID]) -> None:
    event = LocationUpdateEvent(friend_id=owner_id, location=pin)
    publish_event("location:update", event, viewer_ids)


def is_same_cell(first: Location | None, second: Location) -> bool:
    return (
        first is not None
        and first.is_approximate
        and second.is_approximate
        and (first.lat, first.lng) == (second.lat, second.lng)
    )


def publish_move(viewers: list[Access], previous: Location | None, pin: Location) -> None:
    """Send `pin` to the `viewers` who may see it, in one event for each level of precision."""
    recipients: dict[bool, tuple[Location, list[UUID]]] = {}
    for access in viewers:
        visible_pin = access.filter_location(pin)
        if visible_pin and not is_same_cell(filter_pin(access, previous), visible_pin):
            _, viewer_ids = recipients.setdefault(visible_pin.is_approximate, (visible_pin, []))
            viewer_ids.append(access.viewer_id)
    for visible_pin, viewer_ids in recipients.values():
        publish_pin(viewers[0].owner_id, visible_pin, viewer_ids)


def delete_unshared_pins() -> None:
    """Delete the pins that nobody may see any longer, other than those of active trips."""
    trip_owner_ids = select(Trip.user_id).where(Trip.is_active == true())
    first_page = (
        select(LatestLocation.user_id, *PIN_COLUMNS)
        .where(LatestLocation.user_id.not_in(trip_owner_ids))
        .order_by(LatestLocation.user_id)
        .limit(JOB_BATCH_SIZE)
    )
    page = first_page
    while rows := db.session.execute(page).all():
        viewers = visibility.group_viewers([row.user_id for row in rows])
        # Matching `recorded_at` excludes a pin that an upload has replaced in the meantime.
        keys = [
            (row.user_id, row.recorded_at)
            for row in rows
            if not is_visible(build_pin(row), viewers[row.user_id])
        ]
        key_columns = tuple_(LatestLocation.user_id, LatestLocation.recorded_at)
        db.session.execute(delete(LatestLocation).where(key_columns.in_(keys)))
        db.session.commit()
        page = first_page.where(LatestLocation.user_id > rows[-1].user_id)
