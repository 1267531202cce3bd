"""An SMTP server on loopback that keeps messages in memory instead of delivering them."""

import email
import email.policy
import ssl
from datetime import UTC, datetime
from typing import Self
from uuid import UUID, uuid4

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import LOOPBACK_HOST
from dev.resources import find_free_port
from twoyes.api.schemas import OutputSchema


class CaughtMessage(OutputSchema):
    id: UUID
    to: str
    subject: str
    text: str
    received_at: datetime


class MailCatcher:
    """Listens while it is entered as a context manager. With `tls_context` it requires STARTTLS."""

    def __init__(self, port: int | None = None, tls_context: ssl.SSLContext | None = None) -> None:
        self.port = port or find_free_port()
        self._messages: list[CaughtMessage] = []
        self._controller = Controller(
            self,
            hostname=LOOPBACK_HOST,
            port=self.port,
            server_hostname="localhost",
            tls_context=tls_context,
            require_starttls=tls_context is not None,
        )

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self._controller.stop()

    def get_messages(self, to: str | None = None) -> list[CaughtMessage]:
        """Return the messages for the address `to`, or all of them, newest first."""
        return [message for message in reversed(self._messages) if to in (None, message.to)]

    def clear(self) -> None:
        self._messages.clear()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Store a message. aiosmtpd finds this hook by its name."""
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        self._messages.append(
            CaughtMessage(
                id=uuid4(),
                to=envelope.rcpt_tos[0],
                subject=str(message["Subject"]),
                text=message.get_content().replace("\r\n", "\n"),
                received_at=datetime.now(UTC),
            )
        )
        return "250 OK"
