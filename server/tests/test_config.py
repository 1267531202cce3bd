import pytest
from pydantic import ValidationError

from twoyes.config import Settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "k" * 32,
    "DATABASE_URL": "postgresql://twoyes:database-password@localhost/twoyes",
    "REDIS_URL": "redis://localhost",
    "MAIL_SERVER": "localhost",
    "MAIL_DEFAULT_SENDER": "hello@example.com",
    "FILE_STORAGE_URL": "s3://photos",
}


@pytest.fixture(autouse=True)
def minimal_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_defaults_require_tls_and_trust_no_proxy():
    settings = Settings()

    assert (settings.mail_use_tls, settings.trusted_proxy_count) == (True, 0)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "k" * 31),
        ("DATABASE_URL", "sqlite:///twoyes.db"),
        ("REDIS_URL", "localhost:6379"),
        ("FILE_STORAGE_URL", "/var/photos"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_refused_by_its_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_startup_error_does_not_print_the_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short-secret")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "too-short-secret" not in str(error.value)


def test_representation_omits_credentials():
    assert "database-password" not in repr(Settings())
