"""Sample data for development."""

from sqlalchemy import delete

from dev.seed.locations import seed_locations
from dev.seed.members import MEMBER_NAMES, build_email, seed_members
from dev.seed.messages import seed_messages
from dev.seed.plus import seed_plus
from dev.seed.readings import seed_readings
from dev.seed.reports import seed_reports
from nearbeat.extensions import db
from nearbeat.models.users import User


def seed_database() -> None:
    """Recreate the sample members, so that their data is recent. Other accounts are kept."""
    emails = [build_email(name) for name in MEMBER_NAMES]
    db.session.execute(delete(User).where(User.email.in_(emails)))
    db.session.commit()
    members = seed_members()
    seed_readings(members)
    seed_locations(members)
    seed_messages(members)
    seed_plus(members)
    seed_reports(members)
