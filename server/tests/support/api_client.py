"""A signed-in user's view of the HTTP API. Keyword arguments become camelCase JSON fields."""

from pydantic.alias_generators import to_camel

CHUNKED_OPTIONS = {
    "headers": {"Transfer-Encoding": "chunked"},
    "environ_overrides": {"wsgi.input_terminated": True},
}


def to_json(fields):
    return {to_camel(name): value for name, value in fields.items()}


def get_error(response):
    """Return the status and the error code of a response."""
    return response.status_code, response.json.get("code")


def pluck(items, key):
    return [item[key] for item in items]


class ApiClient:
    def __init__(self, app, *, token, user_id, email):
        self.token = token
        self.id = user_id
        self.email = email
        self._client = app.test_client()
        self._client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def open(self, method, path, **options):
        """Send any request. `options` are those of Flask's test client."""
        return self._client.open(path, method=method, **options)

    def get(self, path, **query):
        return self.open("GET", path, query_string=to_json(query))

    def post(self, path, **fields):
        return self.open("POST", path, json=to_json(fields))

    def put(self, path, **fields):
        return self.open("PUT", path, json=to_json(fields))

    def patch(self, path, **fields):
        return self.open("PATCH", path, json=to_json(fields))

    def delete(self, path):
        return self.open("DELETE", path)

    def get_me(self):
        return self.get("/me").json

    def get_rules(self):
        return self.get("/rules").json

    def get_category(self, name):
        return next(item for item in self.get_rules()["categories"] if item["name"] == name)

    def get_request(self, request):
        return self.get(f"/requests/{request['id']}").json

    def get_rule_change(self, rule_change):
        return self.get(f"/rule-changes/{rule_change['id']}").json

    def list_requests(self, **query):
        return self.get("/requests", **query).json["items"]

    def list_notifications(self):
        return self.get("/notifications").json["items"]

    def create_couple(self, display_name="Alex", currency="USD"):
        return self.post("/couples", display_name=display_name, currency=currency)

    def join_couple(self, code, display_name="Sam"):
        return self.post("/couples/join", display_name=display_name, code=code)

    def leave_couple(self):
        return self.post("/couples/leave")

    def create_request(self, category="Home", **fields):
        category_id = fields.get("category_id") or self.get_category(category)["id"]
        defaults = {"title": "Armchair", "amount_minor": 20000, "category_id": category_id}
        return self.post("/requests", **defaults | fields)

    def transition_request(self, request, action, **fields):
        fields = {"version": request["version"], "action": action} | fields
        return self.post(f"/requests/{request['id']}/transition", **fields)

    def add_comment(self, request, note="Which colour?", **fields):
        return self.post(f"/requests/{request['id']}/comments", note=note, **fields)

    def send_reminder(self, request):
        return self.post(f"/requests/{request['id']}/reminder")

    def propose_rule_change(self, kind, **payload):
        return self.post("/rule-changes", kind=kind, payload=to_json(payload))

    def decide_rule_change(self, rule_change, decision):
        """Send `decision`, which is "confirm", "decline" or "withdraw"."""
        return self.post(f"/rule-changes/{rule_change['id']}/{decision}")
