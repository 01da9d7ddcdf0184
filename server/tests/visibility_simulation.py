"""Members' actions, each applied both to the server and to the visibility model."""

import math
from datetime import timedelta
from itertools import count

from nearbeat.clock import DAY_MS, HOUR_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.services import accounts, trip_jobs, users
from tests.chat_support import send_text
from tests.location_support import (
    build_position,
    build_trip_request,
    compute_latitude,
    upload_points,
)
from tests.reading_support import build_reading, upload_readings
from tests.support import Phone, create_phone
from tests.visibility_model import Member, Model

ALERT_SETTINGS = {
    "hrHigh": {"enabled": True, "threshold": 120},
    "resumedSharing": {"enabled": True},
    "tripLate": {"enabled": True},
}
# Each position lies in a new cell of the approximate grid.
STRIDE_M = 5000


class Simulation:
    """Methods take user ids."""

    def __init__(self, clock):
        self.clock = clock
        self.model = Model(now=get_current_time())
        self.phones = {}
        self.sockets = {}
        self.distances_m = count(STRIDE_M, STRIDE_M)

    def connect_phone(self, phone):
        self.phones[phone.id] = phone
        self.sockets[phone.id] = phone.connect_socket()

    def create_member(self):
        phone = create_phone(has_plus=True)
        assert phone.patch("/alert-settings", ALERT_SETTINGS).status_code == 200
        self.connect_phone(phone)
        self.model.members[phone.id] = Member()
        self.toggle_plus(phone.id)

    def advance_time(self, duration_ms):
        self.clock.shift(timedelta(milliseconds=duration_ms))
        self.model.now = get_current_time()

    def advance_time_and_run_jobs(self, duration_ms):
        self.advance_time(duration_ms)
        trip_jobs.expire_trips()
        trip_jobs.send_reminders()
        for owner, member in self.model.members.items():
            if self.model.now - member.trip_started_at >= 12 * HOUR_MS:
                self.model.end_trip(owner)

    def upload_sample(self, owner, position=None):
        member = self.model.members[owner]
        member.position = position or build_position(next(self.distances_m))
        member.sampled_at = self.model.now
        # Every second reading crosses the threshold of `ALERT_SETTINGS`.
        member.heart_rate = 150 if member.heart_rate == 70 else 70
        phone = self.phones[owner]
        upload_readings(phone, build_reading("hr", member.heart_rate), build_reading("spo2", 97))
        upload_points(phone, {**member.position, "recordedAt": self.model.now})

    def send_request(self, requester, recipient):
        body = {"inviteCode": self.phones[recipient].user.invite_code}
        self.phones[requester].post("/friend-requests", body)
        self.model.send_request(requester, recipient)

    def accept_request(self, requester, recipient):
        self.phones[recipient].post(f"/friend-requests/{requester}/accept")
        self.model.start_friendship(requester, recipient)

    def remove_friend(self, member_id, friend_id):
        self.phones[member_id].delete(f"/friends/{friend_id}")
        self.model.end_relation(member_id, friend_id)

    def block_member(self, blocker, blocked):
        self.phones[blocker].put(f"/blocks/{blocked}")
        self.model.blocks.add((blocker, blocked))
        self.model.end_relation(blocker, blocked)

    def unblock_member(self, blocker, blocked):
        self.phones[blocker].delete(f"/blocks/{blocked}")
        self.model.blocks.remove((blocker, blocked))

    def turn_on(self, owner, viewer, data_types, duration_ms=None):
        ends_at = duration_ms and self.model.now + duration_ms
        change = dict.fromkeys(data_types, True)
        self.phones[owner].share_with(self.phones[viewer], **change, endsAt=ends_at)
        for data_type in data_types:
            self.model.turn_on(owner, viewer, data_type, None if data_type == "trips" else ends_at)

    def turn_off(self, owner, viewer, data_type):
        self.phones[owner].patch(f"/friends/{viewer}/sharing", {data_type: False})
        self.model.turn_off(owner, viewer, data_type)

    def toggle_approximate(self, owner, viewer):
        policy = self.model.policies[owner, viewer]
        is_approximate = policy.precise_since != math.inf
        self.phones[owner].share_with(self.phones[viewer], isLocationApproximate=is_approximate)
        policy.precise_since = math.inf if is_approximate else self.model.now

    def toggle_pause(self, owner):
        member = self.model.members[owner]
        is_paused = member.resumed_at != math.inf
        self.phones[owner].put("/me/sharing-pause", {"isPaused": is_paused})
        member.resumed_at = math.inf if is_paused else self.model.now
        self.model.end_trip(owner)

    def toggle_plus(self, member_id):
        member = self.model.members[member_id]
        member.has_plus = not member.has_plus
        remaining_ms = 1000 * DAY_MS if member.has_plus else 0
        users.lock_user(member_id).plan_expires_at = self.model.now + remaining_ms
        db.session.commit()

    def start_trip(self, owner, followers):
        distance_m = next(self.distances_m)
        request = build_trip_request(
            *(self.phones[follower] for follower in followers),
            position=build_position(distance_m),
            destLat=compute_latitude(distance_m - 1000),
        )
        self.phones[owner].post("/trips", request)
        member = self.model.members[owner]
        member.trip_id, member.trip_started_at = request["id"], self.model.now
        member.followers = set(followers)
        self.upload_sample(owner, request["position"])

    def finish_trip(self, owner, action):
        self.phones[owner].post(f"/trips/{self.model.members[owner].trip_id}/{action}", {})
        self.model.end_trip(owner)

    def send_message(self, sender, recipient):
        body = f"Sent at {self.model.now}"
        send_text(self.phones[sender], self.phones[recipient], body)
        if self.model.are_friends(sender, recipient):
            self.model.chats[sender, recipient].append(body)

    def suspend_member(self, member_id):
        accounts.suspend_account(accounts.lock_account(member_id))
        db.session.commit()
        self.model.members[member_id].is_suspended = True
        self.model.end_trip(member_id)
        for owner in self.model.members:
            self.model.remove_follower(owner, member_id)

    def unsuspend_member(self, member_id):
        user = users.lock_user(member_id)
        accounts.unsuspend_account(user)
        db.session.commit()
        self.connect_phone(Phone(user))
        self.model.members[member_id].is_suspended = False

    def replace_member(self, member_id):
        """Delete the account of `member_id`, and create one without friends."""
        self.phones.pop(member_id).delete("/me")
        for other_id in self.phones:
            self.model.end_relation(member_id, other_id)
        del self.model.members[member_id]
        self.create_member()
