"""Creates the members of the run, and compares their stored rows with the acknowledged writes."""

from collections import Counter
from datetime import timedelta
from typing import Any

from flask_jwt_extended import create_access_token, decode_token
from sqlalchemy import func, select

from dev.factories import create_friendship, create_member, set_policy
from faults.phone import Phone
from nearbeat.extensions import db
from nearbeat.models.messages import ChatMember, Message
from nearbeat.models.readings import DailySummary, Reading
from nearbeat.models.sessions import UserSession
from nearbeat.models.users import User
from nearbeat.services import sessions


def create_phone(user: User, friend: User) -> Phone:
    set_policy(user, friend, heart_rate=True)
    tokens = sessions.start_session(user, "Simulated phone")
    expired_access_token = create_access_token(
        str(user.id),
        additional_claims={"sid": decode_token(tokens.access_token)["sid"]},
        expires_delta=timedelta(minutes=-1),
    )
    return Phone(tokens, friend.id, expired_access_token)


def create_phones(phone_count: int) -> list[Phone]:
    phones = []
    for _ in range(phone_count // 2):
        first, second = create_member(), create_member()
        create_friendship(first, second)
        phones += [create_phone(first, second), create_phone(second, first)]
    return phones


def count_differences(name: str, stored: list[Any], acknowledged: list[Any]) -> dict[str, int]:
    return {
        f"missing_{name}": (Counter(acknowledged) - Counter(stored)).total(),
        f"duplicate_{name}": (Counter(stored) - Counter(acknowledged)).total(),
    }


def count_violations(phones: list[Phone]) -> dict[str, int]:
    """Return counts that are all 0 after a correct run."""
    messages = [message_id for phone in phones for message_id in phone.acknowledged_message_ids]
    stored_messages = [str(message_id) for message_id in db.session.scalars(select(Message.id))]
    readings = [
        (phone.user_id, *reading) for phone in phones for reading in phone.acknowledged_readings
    ]
    reading_query = select(Reading.user_id, Reading.measured_at, Reading.value)
    stored_readings = [tuple(row) for row in db.session.execute(reading_query)]
    # A repeated write cannot duplicate a primary key, but it could be counted twice.
    unread_count = db.session.scalar(select(func.sum(ChatMember.unread_count))) or 0
    summarized_count = db.session.scalar(select(func.sum(DailySummary.reading_count))) or 0
    signed_in_ids = set(db.session.scalars(select(UserSession.user_id)))
    return {
        **count_differences("messages", stored_messages, messages),
        **count_differences("readings", stored_readings, readings),
        "unread_count_difference": int(unread_count) - len(messages),
        "summary_count_difference": int(summarized_count) - len(readings),
        "signed_out_phones": sum(
            phone.is_signed_out or phone.user_id not in signed_in_ids for phone in phones
        ),
    }
