"""Sample members. Alex has the free plan and a full circle; Maya has Plus."""

from uuid import UUID, uuid4

from dev.factories import create_friendship, create_member, set_policy
from nearbeat.models.users import User
from nearbeat.schemas.profiles import StatusUpdate
from nearbeat.services import friend_requests, profiles

MEMBER_NAMES = ("Maya", "Jonas", "Priya", "Dad", "Theo", "Alex", "Noor")

STATUSES = {
    "Alex": ("☕", "Slow morning"),
    "Maya": ("🎧", "Heading out"),
    "Jonas": ("📚", "Exam week"),
    "Priya": ("🌙", "Night shift"),
    "Dad": ("🌱", "Garden"),
}

EVERYTHING = ("heart_rate", "vitals", "location", "trips")
# (first, second, what first shares, what second shares)
FRIENDSHIPS = [
    ("Alex", "Maya", EVERYTHING, EVERYTHING),
    ("Alex", "Jonas", ("heart_rate", "trips"), EVERYTHING),
    ("Alex", "Priya", (), ("heart_rate", "location")),
    ("Alex", "Dad", (), ("heart_rate", "vitals")),
    ("Alex", "Theo", (), ("heart_rate",)),
    ("Maya", "Jonas", ("heart_rate", "trips"), ("heart_rate", "vitals")),
    ("Maya", "Priya", ("heart_rate",), ("heart_rate", "location")),
]


def build_email(name: str) -> str:
    return f"{name.lower()}@example.com"


def generate_user_id(color_index: int) -> UUID:
    """The app derives an avatar's colour from the last six digits of the id."""
    return UUID(f"{uuid4().hex[:-6]}{color_index:06x}")


def seed_members() -> dict[str, User]:
    members = {
        name: create_member(
            name, email=build_email(name), has_plus=name == "Maya", user_id=generate_user_id(index)
        )
        for index, name in enumerate(MEMBER_NAMES)
    }
    for name, (emoji, text) in STATUSES.items():
        profiles.set_status(members[name].id, StatusUpdate(emoji=emoji, text=text))
    for first_name, second_name, first_fields, second_fields in FRIENDSHIPS:
        first, second = members[first_name], members[second_name]
        create_friendship(first, second)
        set_policy(first, second, **dict.fromkeys(first_fields, True))
        set_policy(second, first, **dict.fromkeys(second_fields, True))
    friend_requests.send_request(members["Noor"].id, members["Maya"].invite_code)
    return members
