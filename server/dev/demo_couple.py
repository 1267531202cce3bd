"""Creates the demo couple through the real API, so that its data obeys every product rule."""

import re
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from flask import Flask
from sqlalchemy import delete, select

from dev.backdating import backdate_request, backdate_rows
from dev.mail_catcher import MailCatcher
from twoyes.extensions import db
from twoyes.rate_limits.models import Attempt
from twoyes.rules.models import Agreement
from twoyes.users.models import User

EMAILS_BY_NAME = {"Alex": "alex@example.com", "Sam": "sam@example.com"}
DEMO_REQUESTS_PATH = Path(__file__).with_name("demo_requests.toml")

JsonObject = dict[str, Any]


class DemoUser:
    """An API client that signs in with the code from the caught email."""

    def __init__(self, app: Flask, mail_catcher: MailCatcher, email: str) -> None:
        self._client = app.test_client()
        self.call_api("POST", "/auth/code", {"email": email})
        code = re.findall(r"\d{6}", mail_catcher.get_messages(to=email)[0].text)[0]
        token = self.call_api("POST", "/auth/verify", {"email": email, "code": code})["token"]
        self._client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def call_api(self, method: str, path: str, body: JsonObject | None = None) -> Any:
        # A new application context gives the call its own database session, as in production.
        with self._client.application.app_context():
            response = self._client.open(path, method=method, json=body)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status}: {response.text}")
        return response.json


def ensure_demo_couple(app: Flask, mail_catcher: MailCatcher) -> None:
    """Create the couple, unless a demo user has one. Needs an application context of `app`."""
    # Demo logins would otherwise reach the limit of five sign-in codes an hour.
    db.session.execute(delete(Attempt))
    db.session.commit()
    couple_ids = select(User.couple_id).where(User.email.in_(EMAILS_BY_NAME.values()))
    if any(db.session.scalars(couple_ids)):
        return

    users = {name: DemoUser(app, mail_catcher, email) for name, email in EMAILS_BY_NAME.items()}
    alex, sam = users["Alex"], users["Sam"]
    category_ids = _pair_users(alex, sam)

    _agree_on_rule(users, "limit", {"approvalLimitMinor": 5000})
    for key in ("electronics", "travel"):
        _agree_on_rule(users, "always_ask", {"categoryId": category_ids[key], "alwaysAsk": True})
    for demo_request in tomllib.loads(DEMO_REQUESTS_PATH.read_text("utf-8"))["requests"]:
        _replay_request(users, demo_request, category_ids[demo_request["category"]])
    _propose_rule(sam, "limit", {"approvalLimitMinor": 8000})
    _propose_rule(alex, "always_ask", {"categoryId": category_ids["clothing"], "alwaysAsk": True})

    for user in users.values():
        unread_ids = [item["id"] for item in user.call_api("GET", "/notifications")["items"]]
        user.call_api("POST", "/notifications/read", {"ids": unread_ids})
        user.call_api("DELETE", "/auth/session")


def _pair_users(alex: DemoUser, sam: DemoUser) -> dict[str, str]:
    """Pair both users, and return the ids of their categories by built-in key."""
    couple = alex.call_api("POST", "/couples", {"displayName": "Alex", "currency": "USD"})
    sam.call_api("POST", "/couples/join", {"displayName": "Sam", "code": couple["invite"]["code"]})
    categories = alex.call_api("GET", "/rules")["categories"]
    return {category["builtinKey"]: category["id"] for category in categories}


def _propose_rule(proposer: DemoUser, kind: str, payload: JsonObject) -> Any:
    return proposer.call_api("POST", "/rule-changes", {"kind": kind, "payload": payload})


def _agree_on_rule(users: dict[str, DemoUser], kind: str, payload: JsonObject) -> None:
    rule_change = _propose_rule(users["Alex"], kind, payload)
    users["Sam"].call_api("POST", f"/rule-changes/{rule_change['id']}/confirm")


def _replay_request(users: dict[str, DemoUser], demo_request: JsonObject, category_id: str) -> None:
    """Send each step now, after moving the earlier ones back by the time between them."""
    body = {**demo_request["body"], "categoryId": category_id}
    request = users[demo_request["requester"]].call_api("POST", "/requests", body)
    request_id = UUID(request["id"])
    age = timedelta(hours=demo_request["hours_ago"])

    for step in demo_request.get("steps", []):
        step_age = timedelta(hours=step["hours_ago"])
        backdate_request(request_id, age - step_age)
        route = "transition" if "action" in step["body"] else "comments"
        body = {**step["body"], "version": request["version"]}
        request = users[step["actor"]].call_api("POST", f"/requests/{request_id}/{route}", body)
        age = step_age
    backdate_request(request_id, age)

    if text := demo_request.get("agreement"):
        _agree_on_rule(users, "agreement_add", {"text": text, "sourceRequestId": request["id"]})
        backdate_rows(Agreement, Agreement.source_request_id == request_id, age)
