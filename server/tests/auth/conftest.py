import re

import pytest

EMAIL = "alex@example.com"


class SignInClient:
    """Calls the sign-in routes, and reads codes from the caught mail."""

    def __init__(self, app, mail_catcher):
        self._client = app.test_client()
        self._mail_catcher = mail_catcher

    def send_code(self, email=EMAIL, **options):
        return self._client.post("/auth/code", json={"email": email}, **options)

    def send_codes(self, count):
        for _ in range(count):
            assert self.send_code().status_code == 204

    def receive_code(self, email=EMAIL):
        self.send_code(email)
        return re.search(r"\b\d{6}\b", self._mail_catcher.get_messages()[0].text).group()

    def verify_code(self, code, email=EMAIL):
        return self._client.post("/auth/verify", json={"email": email, "code": code})

    def verify_wrong_codes(self, count):
        for _ in range(count):
            assert self.verify_code("wrong").status_code == 400


@pytest.fixture
def sign_in_client(app, mail_catcher):
    return SignInClient(app, mail_catcher)


@pytest.fixture
def build_sign_in_client(build_app, mail_catcher):
    return lambda **overrides: SignInClient(build_app(**overrides), mail_catcher)
