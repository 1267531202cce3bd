"""The writes of one couple, and the rows that each acknowledged write must have stored."""

from collections import Counter
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from fault_injection.client import RetryingClient
from fault_injection.verification import RowKey
from twoyes.auth.sessions import create_token, start_session
from twoyes.couples.service import create_couple, join_couple, renew_invite
from twoyes.extensions import db
from twoyes.notifications.service import delete_couple_notifications

# The event type and the notification type that each write stores.
ROW_TYPES_BY_WRITE = {
    "create": ("created", "request_created"),
    "comment": ("commented", "request_commented"),
    "propose_compromise": ("compromise_proposed", "compromise_proposed"),
    "accept_compromise": ("compromise_accepted", "compromise_accepted"),
    "mark_bought": ("bought", "request_bought"),
}
WRITES_PER_REQUEST = len(ROW_TYPES_BY_WRITE)


@dataclass(frozen=True)
class Member:
    token: str
    partner_id: UUID


class CoupleWorkload:
    def __init__(self, client: RetryingClient) -> None:
        """Create a signed-in couple without notifications. Needs an application context."""
        requester = start_session(f"{uuid4()}@example.com")
        responder = start_session(f"{uuid4()}@example.com")
        couple = create_couple(requester.user, "Alex", "USD")
        join_couple(responder.user, "Sam", renew_invite(requester.user).code)
        delete_couple_notifications(couple.id)
        db.session.commit()
        self._category_id = couple.categories[0].id
        self._requester = Member(create_token(requester), partner_id=responder.user_id)
        self._responder = Member(create_token(responder), partner_id=requester.user_id)

        self.client = client
        self.expected_rows: Counter[RowKey] = Counter()
        self.acknowledged_count = 0
        # Creates and comments that returned 200 and not 201, because an earlier attempt committed.
        self.replayed_count = 0

    def send_requests(self, request_count: int) -> None:
        for _ in range(request_count):
            request_id = self._create_request()
            self._add_comment(request_id)
            self._send_action(self._responder, request_id, 1, "propose_compromise")
            self._send_action(self._requester, request_id, 2, "accept_compromise")
            self._send_action(self._requester, request_id, 3, "mark_bought")

    def _create_request(self) -> UUID:
        request_id = uuid4()
        body = {
            "id": str(request_id),
            "title": "Armchair",
            "amountMinor": 20000,
            "categoryId": str(self._category_id),
        }
        status = self._send_write(self._requester, request_id, "create", "/requests", body)
        self.expected_rows["request", request_id] += 1
        self.replayed_count += status == 200
        return request_id

    def _add_comment(self, request_id: UUID) -> None:
        body = {"eventId": str(uuid4()), "note": "Does it fit?"}
        path = f"/requests/{request_id}/comments"
        status = self._send_write(self._responder, request_id, "comment", path, body)
        self.replayed_count += status == 200

    def _send_action(self, member: Member, request_id: UUID, version: int, action: str) -> None:
        body = {"eventId": str(uuid4()), "version": version, "action": action, "note": "Used"}
        self._send_write(member, request_id, action, f"/requests/{request_id}/transition", body)

    def _send_write(
        self, member: Member, request_id: UUID, write_name: str, path: str, body: dict[str, Any]
    ) -> int:
        response = self.client.send_write(member.token, path, body)
        event_type, notification_type = ROW_TYPES_BY_WRITE[write_name]
        self.expected_rows["event", request_id, event_type] += 1
        self.expected_rows["notification", request_id, notification_type, member.partner_id] += 1
        self.acknowledged_count += 1
        return response.status_code
