"""Two paired users, with shortcuts that arrange their rules and requests through the API."""

REQUIRED_FIELDS_BY_ACTION = {
    "approve_with_conditions": {"note": "After payday"},
    "propose_compromise": {"note": "The smaller one"},
    "pause": {"duration_hours": 1},
}

STEPS_BY_STATUS = {
    "pending": [],
    "approved": [("responder", "approve")],
    "approved_with_conditions": [("responder", "approve_with_conditions")],
    "declined": [("responder", "decline")],
    "compromise_proposed": [("responder", "propose_compromise")],
    "compromise_accepted": [
        ("responder", "propose_compromise"),
        ("requester", "accept_compromise"),
    ],
    "paused": [("requester", "pause")],
    "withdrawn": [("requester", "withdraw")],
}


class PairedCouple:
    def __init__(self, requester, responder, names=("Alex", "Sam"), currency="USD"):
        self.requester = requester
        self.responder = responder
        self.invite_code = requester.create_couple(names[0], currency).json["invite"]["code"]
        self.id = responder.join_couple(self.invite_code, names[1]).json["id"]

    def get_member(self, role):
        return {"requester": self.requester, "responder": self.responder}[role]

    def change_rule(self, kind, **payload):
        """Propose and confirm a rule change, and return it."""
        rule_change = self.requester.propose_rule_change(kind, **payload).json
        response = self.responder.decide_rule_change(rule_change, "confirm")
        assert response.status_code == 200, response.json
        return response.json

    def set_approval_limit(self, amount_minor):
        self.change_rule("limit", approval_limit_minor=amount_minor)

    def set_always_ask(self, category_name):
        category = self.requester.get_category(category_name)
        self.change_rule("always_ask", category_id=category["id"], always_ask=True)

    def archive_category(self, category_name):
        category = self.requester.get_category(category_name)
        self.change_rule("category_archive", category_id=category["id"])

    def apply_action(self, request, role, action):
        """Send `action` with the fields that it requires, and return the response."""
        fields = REQUIRED_FIELDS_BY_ACTION.get(action, {})
        return self.get_member(role).transition_request(request, action, **fields)

    def create_request(self, status="pending", **fields):
        """Create a request of the requester, move it to `status`, and return it."""
        if status == "auto_approved":
            self.set_approval_limit(100)
            fields["amount_minor"] = 100
        request = self.requester.create_request(**fields).json
        for role, action in STEPS_BY_STATUS.get(status, []):
            request = self.apply_action(request, role, action).json
        assert request.get("status") == status, request
        return request
