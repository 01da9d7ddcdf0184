"""The alert rules of a user."""

from uuid import UUID

from sqlalchemy import select

from nearbeat.errors import ForbiddenError
from nearbeat.extensions import db
from nearbeat.models.alerts import AlertKind, AlertRule
from nearbeat.models.users import Plan, User
from nearbeat.schemas.alerts import AlertSettings, AlertSettingsUpdate
from nearbeat.schemas.profiles import Person
from nearbeat.services import profiles, users, visibility

DEFAULT_THRESHOLDS = {AlertKind.HR_HIGH: 120, AlertKind.HR_LOW: 45}


def load_rules(user_id: UUID) -> dict[AlertKind, AlertRule]:
    """Return a rule of every kind. Those with default values are not in the database session."""
    defaults = {
        kind: AlertRule(
            user_id=user_id,
            kind=kind,
            threshold=DEFAULT_THRESHOLDS.get(kind),
            enabled=kind is AlertKind.TRIP_UPDATES,
        )
        for kind in AlertKind
    }
    stored = db.session.scalars(select(AlertRule).filter_by(user_id=user_id))
    return defaults | {rule.kind: rule for rule in stored}


def list_plus_friends(user: User) -> list[Person]:
    """Return the friends through whom `user` has Plus alerts; none if `user` has Plus."""
    if user.plan is Plan.PLUS:
        return []
    friend_ids = [
        access.viewer_id for access in visibility.list_viewers(user.id) if access.has_plus
    ]
    friends = db.session.scalars(
        select(User).where(User.id.in_(friend_ids)).order_by(User.display_name)
    )
    return [profiles.build_person(friend) for friend in friends]


def build_settings(user: User, rules: dict[AlertKind, AlertRule]) -> AlertSettings:
    plus_friends = list_plus_friends(user)
    return AlertSettings(
        trip_updates=rules[AlertKind.TRIP_UPDATES],
        hr_high=rules[AlertKind.HR_HIGH],
        hr_low=rules[AlertKind.HR_LOW],
        resumed_sharing=rules[AlertKind.RESUMED_SHARING],
        trip_late=rules[AlertKind.TRIP_LATE],
        has_plus_alerts=user.plan is Plan.PLUS or bool(plus_friends),
        plus_friends=plus_friends,
    )


def get_settings(user_id: UUID) -> AlertSettings:
    return build_settings(users.get_user(user_id), load_rules(user_id))


def update_settings(user_id: UUID, update: AlertSettingsUpdate) -> AlertSettings:
    user = users.lock_user(user_id)
    rules = load_rules(user_id)
    has_plus_alerts = build_settings(user, rules).has_plus_alerts

    for name, change in update.model_dump(by_alias=True, exclude_none=True).items():
        rule = rules[AlertKind(name)]
        is_turning_on = change.get("enabled") and not rule.enabled
        if is_turning_on and rule.kind is not AlertKind.TRIP_UPDATES and not has_plus_alerts:
            raise ForbiddenError("plus_required", f"{name} needs Plus or a friend with Plus.")
        rule.enabled = change.get("enabled", rule.enabled)
        rule.threshold = change.get("threshold", rule.threshold)
        db.session.add(rule)

    db.session.commit()
    return build_settings(user, rules)
