from flask import Blueprint

from twoyes.account import profile, schemas, service
from twoyes.api.endpoints import NO_CONTENT, NoContent, endpoint
from twoyes.auth.guard import get_current_user

blueprint = Blueprint("account", __name__)


@blueprint.get("/me")
@endpoint({200: schemas.Me})
def get_me() -> schemas.Me:
    """Get the user with the current and past couples."""
    return profile.get_profile(get_current_user())


@blueprint.patch("/me")
@endpoint({200: schemas.Me})
def update_me(json: schemas.UpdateMeBody) -> schemas.Me:
    """Change the display name or the notifications setting."""
    return profile.update_profile(get_current_user(), json)


@blueprint.delete("/me")
@endpoint({204: None})
def delete_account() -> NoContent:
    """Delete the account. Its couple is dissolved, and its requests are anonymized."""
    service.delete_account(get_current_user())
    return NO_CONTENT


@blueprint.post("/couples/leave")
@endpoint({204: None})
def leave_couple() -> NoContent:
    """Dissolve the user's couple, if there is one. Its History stays readable for both."""
    service.leave_couple(get_current_user())
    return NO_CONTENT
