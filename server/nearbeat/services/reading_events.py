"""Tells the owner's devices and the permitted viewers about changed readings."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from nearbeat.models.readings import TOTAL_TYPES, ReadingType
from nearbeat.schemas.readings import NewReadingEvent, ReadingResponse, ReadingsChangedEvent
from nearbeat.services import alerts, visibility
from nearbeat.services.events import publish_event
from nearbeat.services.latest_readings import LatestChange
from nearbeat.services.reading_rows import ReadingKey
from nearbeat.services.visibility import Access


def publish_changes(
    owner_id: UUID,
    changed_keys: Collection[ReadingKey],
    latest_changes: Mapping[ReadingType, LatestChange],
) -> None:
    """Send `reading:new` per new latest reading, and `readings:changed` for all other changes."""
    viewers = visibility.list_viewers(owner_id)
    new_readings = {}
    for reading_type, (previous, current) in latest_changes.items():
        if current is None or (previous and current.measured_at < previous.measured_at):
            continue
        new_readings[reading_type] = current
        permitted = [
            access
            for access in viewers
            if access.can_see_reading(reading_type, current.measured_at)
        ]
        event = NewReadingEvent(friend_id=owner_id, **vars(current))
        publish_event("reading:new", event, [owner_id, *(access.viewer_id for access in permitted)])
        is_newer = previous is None or current.measured_at > previous.measured_at
        if reading_type is ReadingType.HR and is_newer:
            alerts.notify_heart_rate(permitted, previous, current)

    newest_changes: dict[ReadingType, int] = {}
    for key in changed_keys:
        if not is_described_by(key, new_readings.get(key.type)):
            newest_changes[key.type] = max(key.measured_at, newest_changes.get(key.type, 0))
    stale_types = latest_changes.keys() - new_readings.keys()
    publish_history_change(owner_id, viewers, newest_changes, stale_types)


def is_described_by(key: ReadingKey, new_reading: ReadingResponse | None) -> bool:
    """Tell whether the event for `new_reading` conveys the change at `key`."""
    if new_reading is None:
        return False
    if key.type in TOTAL_TYPES:
        return key.local_date == new_reading.local_date
    return key.measured_at == new_reading.measured_at


def publish_history_change(
    owner_id: UUID,
    viewers: Collection[Access],
    newest_changes: Mapping[ReadingType, int],
    stale_types: Collection[ReadingType],
) -> None:
    """Send each recipient the types whose newest changed reading they may see.

    `newest_changes` holds that reading's `measured_at`. The latest reading of `stale_types` was
    deleted or replaced by an older one.
    """
    if not newest_changes:
        return
    changed_types = tuple(sorted(newest_changes))
    recipients_by_types = defaultdict(list, {changed_types: [owner_id]})
    for access in viewers:
        visible_types = tuple(
            reading_type
            for reading_type in changed_types
            if access.can_see_reading(reading_type, newest_changes[reading_type])
        )
        if visible_types:
            recipients_by_types[visible_types].append(access.viewer_id)

    for types, recipient_ids in recipients_by_types.items():
        is_latest_stale = any(reading_type in stale_types for reading_type in types)
        event = ReadingsChangedEvent(
            friend_id=owner_id, types=list(types), is_latest_stale=is_latest_stale
        )
        publish_event("readings:changed", event, recipient_ids)
