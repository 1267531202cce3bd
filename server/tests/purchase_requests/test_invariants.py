"""Random sequences of actions, retries and elapsed time, checked against the invariants."""

from datetime import timedelta
from uuid import uuid4

from hypothesis import HealthCheck, settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.api_client import pluck
from tests.support.paired_couple import REQUIRED_FIELDS_BY_ACTION
from twoyes.purchase_requests.state_machine import RequestAction

ROLES = strategies.sampled_from(["requester", "responder"])
ANY_ACTION = strategies.sampled_from([action.value for action in RequestAction])
# Drawn as often as all actions together, so that most sequences stay open for several steps.
NON_CLOSING_ACTION = strategies.sampled_from(
    ["propose_compromise", "reject_compromise", "pause", "resume"]
)
UNVERSIONED_EVENT_TYPES = {"auto_approved", "commented", "reminded"}
SEEDED_SETTINGS = settings(
    derandomize=True,
    max_examples=25,
    stateful_step_count=25,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)


class RequestMachine(RuleBasedStateMachine):
    def __init__(self, couple, clock):
        super().__init__()
        self.couple = couple
        self.clock = clock
        self.current = self.previous = couple.create_request()
        self.applied_transitions = []

    def reload_request(self):
        self.previous, self.current = self.current, self.couple.requester.get_request(self.current)

    @rule(role=ROLES, action=NON_CLOSING_ACTION | ANY_ACTION)
    def send_transition(self, role, action):
        member = self.couple.get_member(role)
        is_available = action in member.get_request(self.current)["availableActions"]
        fields = {"event_id": uuid4(), **REQUIRED_FIELDS_BY_ACTION.get(action, {})}

        response = member.transition_request(self.current, action, **fields)

        assert (response.status_code == 200) == is_available
        if is_available:
            self.applied_transitions.append((member, self.current, action, fields))
        self.reload_request()

    @precondition(lambda self: self.applied_transitions)
    @rule(data=strategies.data())
    def retry_transition(self, data):
        transition = data.draw(strategies.sampled_from(self.applied_transitions))
        member, request, action, fields = transition

        response = member.transition_request(request, action, **fields)

        self.reload_request()
        assert (response.status_code, self.current) == (200, self.previous)

    @rule(role=ROLES)
    def send_comment(self, role):
        response = self.couple.get_member(role).add_comment(self.current)

        assert (response.status_code == 201) == self.current["canComment"]
        self.reload_request()

    @rule()
    def send_reminder(self):
        self.couple.requester.send_reminder(self.current)
        self.reload_request()

    @rule()
    def advance_clock(self):
        self.clock.shift(timedelta(minutes=40))
        self.reload_request()

    @invariant()
    def closed_request_never_reopens(self):
        if self.previous["closedAt"] is not None:
            assert self.current["status"] == self.previous["status"]
            assert self.current["closedAt"] == self.previous["closedAt"]

    @invariant()
    def each_version_has_one_event(self):
        event_types = pluck(self.current["events"], "type")
        versioned_types = [name for name in event_types if name not in UNVERSIONED_EVENT_TYPES]
        assert len(versioned_types) == self.current["version"]

    @invariant()
    def timeline_is_append_only(self):
        assert self.current["events"][: len(self.previous["events"])] == self.previous["events"]

    @invariant()
    def at_most_one_reminder_is_sent(self):
        assert pluck(self.current["events"], "type").count("reminded") <= 1


def test_invariants_hold_for_any_sequence(clock, couple):
    run_state_machine_as_test(lambda: RequestMachine(couple, clock), settings=SEEDED_SETTINGS)
