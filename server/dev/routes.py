"""Test logins, the mailbox and the test clock, under /dev."""

from typing import Any
from uuid import UUID

import time_machine
from flask import Blueprint, request
from sqlalchemy import select

from dev.factories import create_friendship, create_member
from dev.seed import seed_database
from dev.smtp_sink import SmtpSink
from nearbeat.clock import SECOND_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.jobs import JOB_INTERVALS
from nearbeat.models.users import User
from nearbeat.services import moderators, profiles, sessions, users


def create_dev_blueprint(smtp_sink: SmtpSink) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")
    clock_changes: list[time_machine.travel] = []

    @blueprint.post("/seed")
    def reseed_database() -> dict[str, Any]:
        seed_database()
        return {}

    @blueprint.post("/members")
    def add_member() -> dict[str, Any]:
        user = create_member(request.json["displayName"], has_plus=request.json.get("hasPlus"))
        return profiles.build_profile(user).model_dump()

    @blueprint.post("/friendships")
    def add_friendship() -> dict[str, Any]:
        create_friendship(*(users.get_user(UUID(user_id)) for user_id in request.json["userIds"]))
        return {}

    @blueprint.post("/moderators")
    def add_moderator() -> dict[str, Any]:
        moderators.add_moderator(request.json["email"])
        return {}

    @blueprint.post("/sessions")
    def sign_in_without_code() -> dict[str, Any]:
        user = db.one_or_404(select(User).filter_by(email=request.json["email"]))
        return sessions.start_session(user, "Development phone").model_dump()

    @blueprint.get("/codes/<email>")
    def get_sign_in_code(email: str) -> dict[str, Any]:
        return {"code": smtp_sink.codes_by_email.get(email)}

    @blueprint.post("/clock")
    def advance_clock() -> dict[str, Any]:
        destination = (get_current_time() + request.json["milliseconds"]) / SECOND_MS
        clock_changes.append(time_machine.travel(destination))
        clock_changes[-1].start()
        return {"now": get_current_time()}

    @blueprint.delete("/clock")
    def reset_clock() -> dict[str, Any]:
        while clock_changes:
            clock_changes.pop().stop()
        return {}

    @blueprint.post("/jobs")
    def run_jobs() -> dict[str, Any]:
        for job in JOB_INTERVALS:
            job()
        return {}

    return blueprint
