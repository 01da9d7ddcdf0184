"""Conversions between instants and a user's local dates."""

from datetime import date, timedelta
from functools import lru_cache

from nearbeat.clock import DAY_MS, MINUTE_MS
from nearbeat.schemas.readings import MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES

EPOCH_DATE = date(1970, 1, 1)


def get_local_date(instant: int, utc_offset_minutes: int) -> date:
    return EPOCH_DATE + timedelta(days=(instant + utc_offset_minutes * MINUTE_MS) // DAY_MS)


def get_day_start(local_date: date, utc_offset_minutes: int) -> int:
    return (local_date - EPOCH_DATE).days * DAY_MS - utc_offset_minutes * MINUTE_MS


@lru_cache
def get_possible_instants(local_date: date) -> range:
    """Return the instants at which some time zone has the date `local_date`."""
    return range(
        get_day_start(local_date, MAX_UTC_OFFSET_MINUTES),
        get_day_start(local_date, MIN_UTC_OFFSET_MINUTES) + DAY_MS,
    )


def get_possible_dates(instant: int) -> set[date]:
    """Return the dates that the time zones have at `instant`."""
    offsets = (MIN_UTC_OFFSET_MINUTES, 0, MAX_UTC_OFFSET_MINUTES)
    return {get_local_date(instant, offset) for offset in offsets}
