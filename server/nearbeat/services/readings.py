"""Uploads of readings from the phone's health store."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.readings import PRESSURE_TYPES, TOTAL_TYPES, HealthState, ReadingType
from nearbeat.models.users import User
from nearbeat.schemas.readings import (
    ReadingBatch,
    ReadingBatchResult,
    ReadingResponse,
    ReadingUpload,
)
from nearbeat.services import daily_summaries, latest_readings, reading_events, reading_rows
from nearbeat.services.reading_rows import ReadingKey, get_key
from nearbeat.services.reading_validation import partition_batch

LOCK_QUERY = (
    select(
        HealthState.utc_offset_minutes, HealthState.deleted_until, HealthState.oldest_measured_at
    )
    .outerjoin_from(User, HealthState, HealthState.user_id == User.id)
    .where(User.id == bindparam("user_id"))
    .with_for_update()
)


def upload_readings(user_id: UUID, batch: ReadingBatch) -> ReadingBatchResult:
    """Apply `batch`. Uploading it again changes nothing."""
    state = db.session.connection().execute(LOCK_QUERY, {"user_id": user_id}).one()
    accepted, rejected = partition_batch(batch, state.deleted_until)
    update_state(user_id, state, batch.utc_offset_minutes, accepted)

    latest = latest_readings.load_latest(user_id)
    deleted_keys = reading_rows.delete_records(user_id, batch.deleted_record_ids)
    added, replaced_keys = store_readings(user_id, accepted, latest)
    stale_keys = reading_rows.include_other_halves(deleted_keys + replaced_keys)
    changed_keys = [*stale_keys, *map(get_key, added)]

    if changed_keys:
        # Merging comes first, because a rebuilt day already includes the added samples.
        daily_summaries.add_samples(user_id, added)
        daily_summaries.rebuild_days(user_id, stale_keys)
        latest_changes = latest_readings.update_latest(user_id, latest, added, stale_keys)
        reading_events.publish_changes(user_id, changed_keys, latest_changes)
    db.session.commit()
    return ReadingBatchResult(rejected=rejected)


def store_readings(
    user_id: UUID, uploads: Sequence[ReadingUpload], latest: Mapping[ReadingType, ReadingResponse]
) -> tuple[list[ReadingUpload], list[ReadingKey]]:
    """Return the samples that a summary can merge, and the keys whose days need a rebuild."""
    uploads_by_type = defaultdict(list)
    for upload in uploads:
        uploads_by_type[upload.type].append(upload)

    mergeable: list[ReadingUpload] = []
    stale_keys: list[ReadingKey] = []
    for reading_type, type_uploads in uploads_by_type.items():
        if reading_type in TOTAL_TYPES:
            stale_keys += reading_rows.store_totals(user_id, reading_type, type_uploads)
        elif reading_type in PRESSURE_TYPES:
            # Only a rebuild can tell whether an added half completes a pair.
            added, revised_keys = reading_rows.store_samples(user_id, reading_type, type_uploads)
            stale_keys += [*map(get_key, added), *revised_keys]
        else:
            stored_until = latest[reading_type].measured_at if reading_type in latest else 0
            added, revised_keys = reading_rows.store_samples(
                user_id, reading_type, type_uploads, stored_until
            )
            mergeable += added
            stale_keys += revised_keys
    return mergeable, stale_keys


def update_state(
    user_id: UUID, state: AnyRow, utc_offset_minutes: int, uploads: Sequence[ReadingUpload]
) -> None:
    instants = [upload.measured_at for upload in uploads]
    if state.oldest_measured_at is not None:
        instants.append(state.oldest_measured_at)
    values = {
        "utc_offset_minutes": utc_offset_minutes,
        "oldest_measured_at": min(instants, default=None),
    }
    if any(getattr(state, name) != value for name, value in values.items()):
        statement = insert(HealthState).values(user_id=user_id, **values)
        db.session.execute(statement.on_duplicate_key_update(values))
