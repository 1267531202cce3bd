"""The route that load balancers and process supervisors poll."""

from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from twoyes.api.endpoints import endpoint
from twoyes.api.schemas import OutputSchema
from twoyes.extensions import db

blueprint = Blueprint("health", __name__)


class Health(OutputSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@endpoint({200: Health}, public=True)
def get_health() -> Health:
    """Check that the database answers."""
    db.session.execute(select(1))
    return Health(status="ok")
