"""The visibility rules, restated without the server's code. Members are identified by user id."""

import math
from dataclasses import dataclass, field

DAY_MS = 24 * 60 * 60 * 1000
DATA_TYPES = ("heartRate", "vitals", "location", "trips")


@dataclass
class Policy:
    # The (start, end) of sharing, by data type.
    periods: dict = field(default_factory=dict)
    precise_since: float = 0


@dataclass
class Member:
    has_plus: bool = True
    is_suspended: bool = False
    # Infinite while sharing is paused.
    resumed_at: float = 0
    # A sample is an upload of both readings and a position.
    sampled_at: int = 0
    heart_rate: int | None = None
    position: dict | None = None
    trip_id: str | None = None
    trip_started_at: int = 0
    followers: set = field(default_factory=set)
    past_followers: set = field(default_factory=set)


@dataclass
class Model:
    now: int
    members: dict = field(default_factory=dict)
    # These four are keyed by (requester, recipient), (blocker, blocked) or (owner, viewer).
    requests: set = field(default_factory=set)
    blocks: set = field(default_factory=set)
    policies: dict = field(default_factory=dict)
    chats: dict = field(default_factory=dict)

    def are_active(self, *member_ids):
        members = [self.members.get(member_id) for member_id in member_ids]
        return all(member and not member.is_suspended for member in members)

    def are_friends(self, owner, viewer):
        return (owner, viewer) in self.policies and self.are_active(owner, viewer)

    def is_paused(self, owner):
        return self.members[owner].resumed_at > self.now

    def has_plus(self, owner, viewer):
        return self.members[owner].has_plus or self.members[viewer].has_plus

    def get_shared_types(self, owner, viewer):
        if not self.are_friends(owner, viewer) or self.is_paused(owner):
            return set()
        periods = self.policies[owner, viewer].periods
        return {data_type for data_type, (_, end) in periods.items() if end > self.now}

    def can_see_sample(self, owner, viewer, data_type):
        window_ms = (90 if self.has_plus(owner, viewer) else 7) * DAY_MS
        is_in_window = self.members[owner].sampled_at >= self.now - window_ms
        return is_in_window and data_type in self.get_shared_types(owner, viewer)

    def get_location_precision(self, owner, viewer):
        """Return "precise", "approximate" or None for the latest point of `owner`."""
        member = self.members[owner]
        if viewer in member.followers and member.sampled_at >= member.trip_started_at:
            return "precise"
        if not self.can_see_sample(owner, viewer, "location"):
            return None
        policy = self.policies[owner, viewer]
        if member.sampled_at < max(policy.periods["location"][0], member.resumed_at):
            return None
        return "precise" if member.sampled_at >= policy.precise_since else "approximate"

    def can_be_notified(self, kind, actor, recipient):
        if kind == "tripReminder":
            return actor == recipient
        if kind == "friendRequest":
            return (actor, recipient) in self.requests and self.are_active(actor)
        if not self.are_friends(actor, recipient):
            return False
        member, shared = self.members[actor], self.get_shared_types(actor, recipient)
        has_plus = self.has_plus(actor, recipient)
        return {
            "friendAccepted": True,
            "message": True,
            "hrHigh": has_plus and "heartRate" in shared,
            "resumedSharing": has_plus and bool(shared - {"trips"}),
            "tripStarted": recipient in member.followers,
            "tripLate": has_plus and recipient in member.followers,
            "tripArrived": "trips" in shared and recipient in member.past_followers,
            "tripEnded": recipient in member.past_followers,
        }[kind]

    def send_request(self, requester, recipient):
        if (recipient, requester) in self.requests:
            self.start_friendship(requester, recipient)
        elif self.blocks.isdisjoint({(requester, recipient), (recipient, requester)}):
            self.requests.add((requester, recipient))

    def start_friendship(self, first, second):
        self.requests -= {(first, second), (second, first)}
        self.policies[first, second], self.policies[second, first] = Policy(), Policy()
        self.chats[first, second] = self.chats[second, first] = []

    def end_relation(self, first, second):
        for owner, viewer in ((first, second), (second, first)):
            self.requests.discard((owner, viewer))
            self.policies.pop((owner, viewer), None)
            self.remove_follower(owner, viewer)

    def turn_on(self, owner, viewer, data_type, ends_at):
        periods = self.policies[owner, viewer].periods
        start, end = periods.get(data_type, (0, 0))
        periods[data_type] = (start if end > self.now else self.now, ends_at or math.inf)

    def turn_off(self, owner, viewer, data_type):
        self.policies[owner, viewer].periods.pop(data_type, None)
        if data_type == "trips":
            self.remove_follower(owner, viewer)

    def remove_follower(self, owner, follower):
        self.members[owner].followers.discard(follower)
        self.members[owner].past_followers.discard(follower)

    def end_trip(self, owner):
        member = self.members[owner]
        member.past_followers |= member.followers
        member.followers = set()
