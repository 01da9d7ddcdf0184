"""Instants are UTC milliseconds since the Unix epoch: in the database, the API and the app."""

import time

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS

MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS
RETENTION_DAYS = 90


def get_current_time() -> int:
    return time.time_ns() // 1_000_000


def get_retention_cutoff(now: int) -> int:
    return now - RETENTION_DAYS * DAY_MS
