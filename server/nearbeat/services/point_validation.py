"""Decides which uploaded points are usable."""

from nearbeat.clock import MAX_CLOCK_SKEW_MS, get_retention_cutoff
from nearbeat.schemas.locations import DropReason, PointUpload, PositionFix

MAX_ACCURACY_M = 500


def find_fix_defect(fix: PositionFix) -> DropReason | None:
    # NaN fails every comparison. A receiver without a fix reports (0, 0).
    if not (abs(fix.lat) <= 90 and abs(fix.lng) <= 180) or (fix.lat, fix.lng) == (0, 0):
        return DropReason.INVALID_COORDINATES
    if not 0 <= fix.accuracy_m <= MAX_ACCURACY_M:
        return DropReason.INACCURATE
    return None


def find_drop_reason(point: PointUpload, now: int) -> DropReason | None:
    if point.recorded_at > now + MAX_CLOCK_SKEW_MS:
        return DropReason.IN_FUTURE
    if point.recorded_at < get_retention_cutoff(now):
        return DropReason.TOO_OLD
    return find_fix_defect(point)
