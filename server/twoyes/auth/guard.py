"""Authenticates every HTTP request, unless its route is declared public."""

from flask import current_app, g, request

from twoyes.api.endpoints import operations_by_view
from twoyes.auth.models import AuthSession
from twoyes.auth.sessions import authenticate_token
from twoyes.errors import UnauthorizedError
from twoyes.users.models import User


def authenticate_request() -> None:
    """Load the bearer token's session, or raise UnauthorizedError. Runs before each request."""
    if not _requires_session():
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    session = authenticate_token(authorization.token)
    if session is None:
        raise UnauthorizedError
    g.auth_session = session


def get_current_session() -> AuthSession:
    session: AuthSession = g.auth_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def _requires_session() -> bool:
    # No view runs for an unmatched route or for OPTIONS: Flask answers both itself.
    if request.endpoint is None or request.method == "OPTIONS":
        return False
    operation = operations_by_view.get(current_app.view_functions[request.endpoint])
    return operation is None or not operation.is_public
