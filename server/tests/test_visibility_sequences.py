"""Runs random sequences of actions, comparing the server with the model after each one."""

from copy import deepcopy
from itertools import combinations, permutations

from hypothesis import HealthCheck, Phase, note, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from nearbeat.clock import DAY_MS, HOUR_MS, SECOND_MS
from tests import visibility_checks as checks
from tests.support import delete_all_rows
from tests.visibility_model import DATA_TYPES
from tests.visibility_simulation import Simulation

MEMBER_COUNT = 3


def list_weighted_actions(model):
    """Return (weight, method name, possible arguments) for each method of `Simulation`."""
    member_ids = [member_id for member_id in model.members if model.are_active(member_id)]
    members = [(member_id,) for member_id in member_ids]
    suspended = [(member_id,) for member_id in model.members if member_id not in member_ids]
    pairs = list(permutations(member_ids, 2))
    friends = [pair for pair in pairs if model.are_friends(*pair)]
    requests = [pair for pair in pairs if pair in model.requests]
    travellers = [owner for owner in member_ids if model.members[owner].followers]
    additions = [
        (
            *pair,
            [name for name in DATA_TYPES if name not in model.get_shared_types(*pair)],
            duration,
        )
        for pair in friends
        for duration in (None, HOUR_MS)
    ]
    allowed_followers = {
        owner: [viewer for viewer in member_ids if "trips" in model.get_shared_types(owner, viewer)]
        for owner in member_ids
        if owner not in travellers
    }
    trips = [
        (owner, followers)
        for owner, viewers in allowed_followers.items()
        for follower_count in (1, 2)
        for followers in combinations(viewers, follower_count)
    ]
    return [
        (12, "upload_sample", members),
        (6, "turn_on", additions),
        (2, "turn_on", [(*pair, DATA_TYPES, HOUR_MS) for pair in friends]),
        (6, "turn_off", [(*pair, name) for pair in friends for name in DATA_TYPES]),
        (5, "toggle_approximate", friends),
        (4, "advance_time_and_run_jobs", [(2 * HOUR_MS,), (2 * HOUR_MS,), (8 * DAY_MS,)]),
        (4, "start_trip", trips),
        (
            2,
            "finish_trip",
            [(owner, action) for owner in travellers for action in ("end", "arrive")],
        ),
        (1, "toggle_pause", members),
        (4, "toggle_pause", [(owner,) for owner in member_ids if model.is_paused(owner)]),
        (3, "toggle_plus", members),
        (3, "send_message", pairs),
        (6, "send_request", [pair for pair in pairs if pair not in friends]),
        (8, "accept_request", requests),
        (1, "remove_friend", friends),
        (1, "block_member", friends + requests),
        (5, "unblock_member", [pair for pair in pairs if pair in model.blocks]),
        (1, "suspend_member", members),
        (5, "unsuspend_member", suspended),
        (1, "replace_member", members),
    ]


class SharingMachine(RuleBasedStateMachine):
    """Has a single rule, since Hypothesis cannot weight rules.

    With equal weights, removals and deletions end most friendships before much is shared.
    """

    def __init__(self, clock):
        super().__init__()
        self.simulation = Simulation(clock)
        self.model = self.simulation.model

    @initialize(random=st.randoms(use_true_random=True))
    def create_circle(self, random):
        self.random = random
        for _ in range(MEMBER_COUNT):
            self.simulation.create_member()
        for pair in combinations(self.model.members, 2):
            self.simulation.send_request(*pair)
            self.simulation.accept_request(*pair)
        for pair in permutations(self.model.members, 2):
            self.simulation.turn_on(*pair, random.sample(DATA_TYPES, 3))
        for socket in self.simulation.sockets.values():
            socket.get_received()
        self.previous_model = deepcopy(self.model)

    @rule()
    def apply_action(self):
        actions = [action for action in list_weighted_actions(self.model) if action[2]]
        weights = [weight for weight, _, _ in actions]
        [(_, name, candidates)] = self.random.choices(actions, weights)
        arguments = self.random.choice(candidates)
        note(f"{name}{arguments}")

        self.previous_model = deepcopy(self.model)
        self.simulation.advance_time(SECOND_MS)
        getattr(self.simulation, name)(*arguments)

    def list_active_phones(self):
        return [
            phone for phone in self.simulation.phones.values() if self.model.are_active(phone.id)
        ]

    @invariant()
    def check_events(self):
        for viewer, socket in self.simulation.sockets.items():
            assert socket.is_connected() == self.model.are_active(viewer)
            for event in socket.get_received() if socket.is_connected() else []:
                [payload] = event["args"]
                checks.check_event(self.model, self.previous_model, viewer, event["name"], payload)

    @invariant()
    def check_responses(self):
        phones = self.list_active_phones()
        for phone in phones:
            checks.check_circle(self.model, phone)
        # Checking one phone per step in depth leaves time for more steps.
        if phones:
            phone = self.random.choice(phones)
            others = [other for other in self.simulation.phones.values() if other is not phone]
            checks.check_pending_notifications(self.model, phone)
            checks.check_friend_page(self.model, phone, self.random.choice(others))

    def teardown(self):
        delete_all_rows()


def test_no_sequence_of_actions_shows_more_than_the_model_allows(clock):
    run_state_machine_as_test(
        lambda: SharingMachine(clock),
        settings=settings(
            max_examples=6,
            stateful_step_count=70,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        ),
    )
