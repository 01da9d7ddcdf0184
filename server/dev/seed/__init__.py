"""Sample data for development."""

from sqlalchemy import delete

from dev.seed.members import MEMBER_NAMES, build_email, seed_members
from nearbeat.extensions import db
from nearbeat.models.users import User


def seed_database() -> None:
    """Recreate the sample members, so that their data is recent. Other accounts are kept."""
    emails = [build_email(name) for name in MEMBER_NAMES]
    db.session.execute(delete(User).where(User.email.in_(emails)))
    db.session.commit()
    seed_members()
