"""Plain-text email over SMTP."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from twoyes.config import Settings

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class MailDeliveryError(Exception):
    """The SMTP server did not accept a message."""


class MailRejectedError(MailDeliveryError):
    """The SMTP server refused this recipient or message permanently, so a retry cannot help."""


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, both of which Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        try:
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)


def send_email(*, recipient: str, subject: str, body: str) -> None:
    """Send one message, or raise MailDeliveryError. Blocks until the SMTP server has replied."""
    message = Message(
        subject=subject,
        recipients=[recipient],
        body=body,
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        error_class = MailRejectedError if _is_permanent_rejection(error) else MailDeliveryError
        raise error_class(f"SMTP delivery failed with {type(error).__name__}") from error


def _is_permanent_rejection(error: OSError) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= FIRST_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= FIRST_PERMANENT_REPLY_CODE
    return False
