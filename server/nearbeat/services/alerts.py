"""Plus alerts. Each function runs in the caller's transaction."""

from nearbeat.schemas.readings import Measurement
from nearbeat.services.visibility import Access


def notify_heart_rate(
    viewers: list[Access], previous: Measurement | None, latest: Measurement
) -> None:
    """Alert the `viewers` whose threshold lies between the `previous` and `latest` heart rate."""


def notify_resumed_sharing(access: Access, stopped_at: int) -> None:
    """Alert the viewer of `access`, who regains data that they lost at `stopped_at`."""


def notify_trip_late(followers: list[Access]) -> None:
    """Alert the `followers` of an overdue trip."""
