"""Applies the alert rules. Each function runs in a transaction that has locked the data's owner."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.alerts import AlertCooldown, AlertKind, AlertRule, CooldownKind
from nearbeat.models.base import AnyRow
from nearbeat.models.notifications import NotificationKind
from nearbeat.models.readings import ReadingType
from nearbeat.schemas.readings import Measurement
from nearbeat.services import notifications, users
from nearbeat.services.notifications import NotificationContent
from nearbeat.services.visibility import Access

MAX_READING_AGE_MS = 30 * MINUTE_MS
MIN_STOP_DURATION_MS = HOUR_MS
ALERT_LIFETIME_MS = HOUR_MS
COOLDOWN_DURATIONS_MS = {CooldownKind.HEART_RATE: HOUR_MS, CooldownKind.RESUMED_SHARING: DAY_MS}

ALERT_BODIES = {
    AlertKind.HR_HIGH: "Has a heart-rate reading above the level you set.",
    AlertKind.HR_LOW: "Has a heart-rate reading below the level you set.",
    AlertKind.RESUMED_SHARING: "Is sharing with you again.",
    AlertKind.TRIP_LATE: "Is running late and hasn’t arrived yet.",
}

ENABLED_RULES_QUERY = select(AlertRule.user_id, AlertRule.kind, AlertRule.threshold).where(
    AlertRule.user_id.in_(bindparam("user_ids")),
    AlertRule.kind.in_(bindparam("kinds")),
    AlertRule.enabled,
)


def list_enabled_rules(user_ids: Collection[UUID], *kinds: AlertKind) -> Sequence[AnyRow]:
    if not user_ids:
        return []
    parameters = {"user_ids": list(user_ids), "kinds": kinds}
    return db.session.execute(ENABLED_RULES_QUERY, parameters).all()


def filter_trip_update_recipients(user_ids: Collection[UUID]) -> list[UUID]:
    """Return those of `user_ids` who have arrival and departure notifications on."""
    opted_out_ids = set(
        db.session.scalars(
            select(AlertRule.user_id)
            .filter_by(kind=AlertKind.TRIP_UPDATES, enabled=False)
            .where(AlertRule.user_id.in_(user_ids))
        )
    )
    return [user_id for user_id in user_ids if user_id not in opted_out_ids]


def claim_cooldown(access: Access, kind: CooldownKind) -> bool:
    """Start the pair's cooldown of `kind`. Return False if one is already running."""
    key = {"owner_id": access.owner_id, "viewer_id": access.viewer_id, "kind": kind}
    now = get_current_time()
    cooldown = db.session.get(AlertCooldown, key) or AlertCooldown(**key, ends_at=now)
    if cooldown.ends_at > now:
        return False
    cooldown.ends_at = now + COOLDOWN_DURATIONS_MS[kind]
    db.session.add(cooldown)
    return True


def send_alert(access: Access, kind: AlertKind) -> None:
    owner_id = access.owner_id
    is_about_trip = kind is AlertKind.TRIP_LATE
    content = NotificationContent(
        kind=NotificationKind(kind),
        actor_id=owner_id,
        title=users.get_user(owner_id).display_name,
        body=ALERT_BODIES[kind],
        path=f"/map?friendId={owner_id}" if is_about_trip else f"/friends/{owner_id}",
        trip_id=access.trip_id if is_about_trip else None,
    )
    notifications.send(access.viewer_id, content, ALERT_LIFETIME_MS)


def is_threshold_crossed(rule: AnyRow, previous: Measurement, latest: Measurement) -> bool:
    threshold: int = rule.threshold
    if rule.kind is AlertKind.HR_HIGH:
        return previous.value <= threshold < latest.value
    return previous.value >= threshold > latest.value


def notify_heart_rate(
    viewers: list[Access], previous: Measurement | None, latest: Measurement
) -> None:
    """Alert the `viewers` whose threshold lies between the `previous` and `latest` heart rate."""
    if previous is None or latest.measured_at <= previous.measured_at:
        return
    if get_current_time() - latest.measured_at >= MAX_READING_AGE_MS:
        return
    # A crossing discloses on which side of the threshold `previous` lay.
    eligible = {
        access.viewer_id: access
        for access in viewers
        if access.has_plus and access.can_see_reading(ReadingType.HR, previous.measured_at)
    }
    for rule in list_enabled_rules(eligible, AlertKind.HR_HIGH, AlertKind.HR_LOW):
        access = eligible[rule.user_id]
        is_crossed = is_threshold_crossed(rule, previous, latest)
        if is_crossed and claim_cooldown(access, CooldownKind.HEART_RATE):
            send_alert(access, rule.kind)


def notify_resumed_sharing(access: Access, stopped_at: int) -> None:
    """Alert the viewer of `access`, who regains data that they lost at `stopped_at`."""
    if (
        access.has_plus
        and access.can_see_any_data
        and get_current_time() - stopped_at >= MIN_STOP_DURATION_MS
        and list_enabled_rules([access.viewer_id], AlertKind.RESUMED_SHARING)
        and claim_cooldown(access, CooldownKind.RESUMED_SHARING)
    ):
        send_alert(access, AlertKind.RESUMED_SHARING)


def notify_trip_late(followers: list[Access]) -> None:
    """Alert the `followers` of an overdue trip."""
    eligible = {
        access.viewer_id: access
        for access in followers
        if access.has_plus and access.trip_id is not None
    }
    for rule in list_enabled_rules(eligible, AlertKind.TRIP_LATE):
        send_alert(eligible[rule.user_id], AlertKind.TRIP_LATE)
