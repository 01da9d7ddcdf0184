"""Deletion of health history: by its owner, and at the end of the retention period."""

from uuid import UUID

from sqlalchemy import delete, func, select, update

from nearbeat.clock import get_current_time, get_retention_cutoff
from nearbeat.extensions import db
from nearbeat.models.readings import DailySummary, HealthState, LatestReading, Reading, ReadingType
from nearbeat.services import (
    daily_summaries,
    latest_readings,
    reading_events,
    reading_rows,
    users,
    visibility,
)
from nearbeat.services.reading_rows import readings

RETENTION_BATCH_SIZE = 5000


def delete_history(user_id: UUID) -> None:
    """Delete all readings of `user_id`, and reject later uploads of the same period."""
    users.lock_user(user_id)
    latest = latest_readings.load_latest(user_id)
    newest_instants = {reading.type: reading.measured_at for reading in latest.values()}
    for model in (Reading, DailySummary, LatestReading):
        db.session.execute(delete(model).filter_by(user_id=user_id))

    state = db.session.get(HealthState, user_id) or HealthState(user_id=user_id)
    # A reading from a phone whose clock is ahead lies in the future.
    state.deleted_until = max(
        get_current_time(), state.deleted_until or 0, *newest_instants.values()
    )
    state.oldest_measured_at = None
    db.session.add(state)

    viewers = visibility.list_viewers(user_id)
    reading_events.publish_history_change(user_id, viewers, newest_instants, stale_types=latest)
    db.session.commit()


def delete_expired_readings() -> None:
    """Delete the readings older than the retention period, one batch per transaction."""
    cutoff = get_retention_cutoff(get_current_time())
    query = select(HealthState.user_id).where(HealthState.oldest_measured_at < cutoff).limit(1)
    while user_id := db.session.scalar(query):
        if users.lock_users(user_id):
            delete_expired_batch(user_id, cutoff)
        db.session.commit()


def delete_expired_batch(user_id: UUID, cutoff: int) -> None:
    # Listing every type lets MySQL read a range of the primary key for each.
    is_expired = readings.c.type.in_(ReadingType) & (readings.c.measured_at < cutoff)
    deleted_keys = reading_rows.delete_matching(user_id, is_expired, limit=RETENTION_BATCH_SIZE)
    stale_keys = reading_rows.include_other_halves(deleted_keys)
    daily_summaries.rebuild_days(user_id, stale_keys)
    latest = latest_readings.load_latest(user_id)
    latest_readings.update_latest(user_id, latest, added=[], stale_keys=stale_keys)

    oldest_instants = db.session.scalars(
        select(func.min(Reading.measured_at))
        .where(Reading.user_id == user_id)
        .group_by(Reading.user_id, Reading.type)
    )
    db.session.execute(
        update(HealthState)
        .filter_by(user_id=user_id)
        .values(oldest_measured_at=min(oldest_instants, default=None))
    )
