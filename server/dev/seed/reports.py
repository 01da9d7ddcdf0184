"""A moderator and a few reports, about members who are in nobody's circle."""

from sqlalchemy import delete

from dev.factories import create_friendship, create_member
from dev.seed.members import build_email
from nearbeat.clock import HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.messages import MessageKind
from nearbeat.models.reports import Report, ReportedMessage, ReportReason
from nearbeat.models.users import User
from nearbeat.services import blocks, moderation, moderators

MODERATOR_EMAIL = "moderator@example.com"
TARGET_NAMES = ("Victor", "FitDeals", "Mayaa")

# (is from the reporter, body)
CONVERSATION = [
    (False, "Why did you turn your location off?"),
    (True, "I’d rather not share it. Please stop asking."),
    (False, "I’ll keep asking until you turn it back on."),
]


def add_report(
    reporter: User, target: User, reason: ReportReason, note: str | None, age_hours: int
) -> Report:
    report = Report(
        reporter=reporter,
        target=target,
        target_name=target.display_name,
        reason=reason,
        note=note,
        created_at=get_current_time() - age_hours * HOUR_MS,
    )
    db.session.add(report)
    db.session.commit()
    return report


def seed_reports(members: dict[str, User]) -> None:
    db.session.execute(delete(User).where(User.email.in_(map(build_email, TARGET_NAMES))))
    victor, advertiser, impersonator = (
        create_member(name, email=build_email(name)) for name in TARGET_NAMES
    )
    moderators.add_moderator(MODERATOR_EMAIL)

    dismissed = add_report(members["Noor"], victor, ReportReason.OTHER, "I don’t know him.", 200)
    moderation.dismiss_report(MODERATOR_EMAIL, dismissed.id, "A single friend request.")
    actioned = add_report(members["Theo"], advertiser, ReportReason.SPAM, None, 50)
    moderation.suspend_target(MODERATOR_EMAIL, actioned.id, "Advertises supplements.")
    add_report(members["Jonas"], impersonator, ReportReason.IMPERSONATION, "This isn’t Maya.", 2)

    note = "He keeps asking where I am, and nudges me all night."
    report = add_report(members["Priya"], victor, ReportReason.HARASSMENT, note, 5)
    report.messages = [
        ReportedMessage(
            position=position,
            is_from_reporter=is_from_reporter,
            kind=MessageKind.TEXT,
            body=body,
            created_at=report.created_at - (len(CONVERSATION) - position) * MINUTE_MS,
        )
        for position, (is_from_reporter, body) in enumerate(CONVERSATION)
    ]
    create_friendship(victor, members["Priya"])
    blocks.block_user(members["Priya"].id, victor.id)
