from flask import Blueprint, request

from twoyes.api.endpoints import NO_CONTENT, NoContent, endpoint
from twoyes.auth import schemas, sessions, sign_in
from twoyes.auth.guard import get_current_session
from twoyes.users.schemas import User

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@endpoint({204: None}, errors=[429], public=True)
def send_sign_in_code(json: schemas.SendCodeBody) -> NoContent:
    """Email a sign-in code. The response is the same for a known and an unknown address."""
    sign_in.send_sign_in_code(json.email, request.remote_addr)
    return NO_CONTENT


@blueprint.post("/auth/verify")
@endpoint({200: schemas.SignInResult}, errors=[400], public=True)
def verify_sign_in_code(json: schemas.VerifyCodeBody) -> schemas.SignInResult:
    """Exchange a sign-in code for a session token."""
    session = sign_in.verify_sign_in_code(json.email, json.code)
    return schemas.SignInResult(
        token=sessions.create_token(session), user=User.model_validate(session.user)
    )


@blueprint.delete("/auth/session")
@endpoint({204: None})
def revoke_session() -> NoContent:
    """Sign this device out."""
    sessions.revoke_session(get_current_session())
    return NO_CONTENT


@blueprint.put("/me/push-token")
@endpoint({204: None})
def set_push_token(json: schemas.PushTokenBody) -> NoContent:
    """Set the push token of this device's session."""
    sessions.set_push_token(get_current_session(), json.token)
    return NO_CONTENT
