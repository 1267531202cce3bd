import ssl

import pytest
import trustme

from dev.environment import LOOPBACK_HOST
from dev.mail_catcher import MailCatcher
from dev.resources import find_free_port
from tests.support.smtp_servers import run_hung_smtp_server, run_refusing_smtp_server
from twoyes.mail import MailDeliveryError, MailRejectedError, send_email


def send_greeting(app):
    with app.app_context():
        send_email(recipient="sam@example.com", subject="Zoë said yes", body="Très bien 🎁")


def create_tls_context(certificate_authority, hostname):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(hostname).configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(monkeypatch):
    certificate_authority = trustme.CA()
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield certificate_authority


def test_non_ascii_text_arrives_intact(app, mail_catcher):
    send_greeting(app)

    [message] = mail_catcher.get_messages(to="sam@example.com")
    assert (message.subject, message.text) == ("Zoë said yes", "Très bien 🎁\n")


def test_message_is_sent_over_tls_with_a_trusted_certificate(build_app, trusted_authority):
    with MailCatcher(tls_context=create_tls_context(trusted_authority, LOOPBACK_HOST)) as catcher:
        send_greeting(build_app(mail_port=catcher.port, mail_use_tls=True))

    assert len(catcher.get_messages()) == 1


def test_certificate_of_an_unknown_authority_is_refused(build_app):
    catcher = MailCatcher(tls_context=create_tls_context(trustme.CA(), LOOPBACK_HOST))

    with catcher, pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_greeting(build_app(mail_port=catcher.port, mail_use_tls=True))


def test_certificate_for_another_host_is_refused(build_app, trusted_authority):
    catcher = MailCatcher(tls_context=create_tls_context(trusted_authority, "other.example"))

    with catcher, pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_greeting(build_app(mail_port=catcher.port, mail_use_tls=True))


def test_server_without_starttls_is_refused(build_app):
    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        send_greeting(build_app(mail_use_tls=True))


def test_stopped_server_raises_a_delivery_error(build_app):
    with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
        send_greeting(build_app(mail_port=find_free_port()))


def test_hung_server_times_out(build_app, monkeypatch):
    monkeypatch.setattr("twoyes.mail.SMTP_TIMEOUT_SECONDS", 0.1)

    with run_hung_smtp_server() as port, pytest.raises(MailDeliveryError):
        send_greeting(build_app(mail_port=port))


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [("550 No such mailbox", MailRejectedError), ("451 Try again later", MailDeliveryError)],
)
def test_reply_code_decides_whether_a_refusal_is_permanent(build_app, reply, expected_type):
    with run_refusing_smtp_server(reply) as port, pytest.raises(MailDeliveryError) as raised:
        send_greeting(build_app(mail_port=port))

    assert raised.type is expected_type
