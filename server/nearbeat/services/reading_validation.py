"""Decides which uploaded readings are stored."""

from nearbeat.clock import MAX_CLOCK_SKEW_MS, get_current_time, get_retention_cutoff
from nearbeat.models.readings import TOTAL_TYPES, ReadingType
from nearbeat.schemas.readings import (
    ReadingBatch,
    ReadingRejectionReason,
    ReadingUpload,
    RejectedReading,
)
from nearbeat.services.local_days import get_local_date, get_possible_instants

# These bounds exclude what no sensor reports. They have no medical meaning.
VALUE_RANGES = {
    ReadingType.HR: (20, 300),
    ReadingType.RESTING_HR: (20, 300),
    ReadingType.STEPS: (0, 300_000),
    # A day has 25 hours when daylight saving time ends.
    ReadingType.SLEEP_MIN: (0, 25 * 60),
    ReadingType.SPO2: (50, 100),
    ReadingType.BP_SYS: (40, 300),
    ReadingType.BP_DIA: (20, 200),
}


def partition_batch(
    batch: ReadingBatch, deleted_until: int | None
) -> tuple[list[ReadingUpload], list[RejectedReading]]:
    """Return the accepted and the rejected readings of `batch`."""
    now = get_current_time()
    accepted, rejected = [], []
    for index, reading in enumerate(batch.readings):
        if reading is None:
            rejected.append(RejectedReading(index=index, reason=ReadingRejectionReason.MALFORMED))
        elif reason := find_rejection_reason(reading, now):
            rejected.append(RejectedReading(index=index, reason=reason))
        elif is_in_deleted_history(reading, deleted_until, batch.utc_offset_minutes):
            reason = ReadingRejectionReason.HISTORY_DELETED
            rejected.append(RejectedReading(index=index, reason=reason))
        else:
            accepted.append(reading)
    return accepted, rejected


def find_rejection_reason(reading: ReadingUpload, now: int) -> ReadingRejectionReason | None:
    min_value, max_value = VALUE_RANGES[reading.type]
    if not min_value <= reading.value <= max_value:
        return ReadingRejectionReason.OUT_OF_RANGE
    if reading.measured_at > now + MAX_CLOCK_SKEW_MS:
        return ReadingRejectionReason.IN_FUTURE
    if reading.measured_at < get_retention_cutoff(now):
        return ReadingRejectionReason.TOO_OLD
    # The batch's offset does not apply: the user may have travelled since the measurement.
    if reading.measured_at not in get_possible_instants(reading.local_date):
        return ReadingRejectionReason.IMPLAUSIBLE_LOCAL_DATE
    return None


def is_in_deleted_history(
    reading: ReadingUpload, deleted_until: int | None, utc_offset_minutes: int
) -> bool:
    if deleted_until is None:
        return False
    if reading.measured_at <= deleted_until:
        return True
    # A later total of the day of the deletion still includes the deleted samples.
    deletion_date = get_local_date(deleted_until, utc_offset_minutes)
    return reading.type in TOTAL_TYPES and reading.local_date <= deletion_date
