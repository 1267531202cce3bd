from flask import Blueprint

from twoyes.api.endpoints import endpoint
from twoyes.auth.guard import get_current_user
from twoyes.couples import schemas, service
from twoyes.couples.currencies import get_currency_name, list_currency_codes

blueprint = Blueprint("couples", __name__)


@blueprint.post("/couples")
@endpoint({201: schemas.Couple}, errors=[409])
def create_couple(json: schemas.CreateCoupleBody) -> tuple[schemas.Couple, int]:
    """Create a couple and its invite."""
    couple = service.create_couple(get_current_user(), json.display_name, json.currency)
    return schemas.Couple.model_validate(couple), 201


@blueprint.post("/couples/join")
@endpoint({200: schemas.Couple}, errors=[400, 409, 429])
def join_couple(json: schemas.JoinCoupleBody) -> schemas.Couple:
    """Join a couple with its invite code. Repeating a successful join returns the couple."""
    couple = service.join_couple(get_current_user(), json.display_name, json.code)
    return schemas.Couple.model_validate(couple)


@blueprint.post("/couples/invite")
@endpoint({201: schemas.Invite}, errors=[409])
def renew_invite() -> tuple[schemas.Invite, int]:
    """Replace the couple's invite with a new one."""
    invite = service.renew_invite(get_current_user())
    return schemas.Invite.model_validate(invite), 201


@blueprint.get("/currencies")
@endpoint({200: schemas.CurrencyList})
def list_currencies() -> schemas.CurrencyList:
    """List the currencies that a new couple can choose, sorted by name."""
    items = [
        schemas.Currency(code=code, name=get_currency_name(code)) for code in list_currency_codes()
    ]
    return schemas.CurrencyList(items=items)
