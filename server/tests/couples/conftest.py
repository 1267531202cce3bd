import pytest


@pytest.fixture
def creator(sign_in):
    """A user whose couple is waiting for a partner."""
    creator = sign_in("jo@example.com")
    creator.create_couple("Jo")
    return creator


@pytest.fixture
def invite_code(creator):
    return creator.get_me()["couple"]["invite"]["code"]
