from uuid import UUID

from flask import Blueprint

from twoyes.api.endpoints import endpoint
from twoyes.auth.guard import get_current_user
from twoyes.rules import queries, schemas, service

blueprint = Blueprint("rules", __name__)


@blueprint.get("/rules")
@endpoint({200: schemas.Rules}, errors=[404, 409])
def get_rules(query: schemas.RulesQuery) -> schemas.Rules:
    """Get the couple's limit, categories, agreements and pending rule changes."""
    return queries.get_rules(get_current_user(), query.couple_id)


@blueprint.post("/rule-changes")
@endpoint({201: schemas.RuleChange}, errors=[404, 409])
def propose_rule_change(json: schemas.RuleChangeBody) -> tuple[schemas.RuleChange, int]:
    """Propose a rule change. It replaces a pending one of the same kind and target."""
    rule_change = service.propose_rule_change(get_current_user(), json.root)
    return schemas.RuleChange.model_validate(rule_change), 201


@blueprint.get("/rule-changes/<uuid:rule_change_id>")
@endpoint({200: schemas.RuleChange}, errors=[404])
def get_rule_change(rule_change_id: UUID) -> schemas.RuleChange:
    """Get a rule change of any status."""
    rule_change = queries.get_rule_change(get_current_user(), rule_change_id)
    return schemas.RuleChange.model_validate(rule_change)


@blueprint.post("/rule-changes/<uuid:rule_change_id>/confirm")
@endpoint({200: schemas.RuleChange}, errors=[403, 404, 409])
def confirm_rule_change(rule_change_id: UUID) -> schemas.RuleChange:
    """Confirm the partner's rule change, which applies it."""
    rule_change = service.confirm_rule_change(get_current_user(), rule_change_id)
    return schemas.RuleChange.model_validate(rule_change)


@blueprint.post("/rule-changes/<uuid:rule_change_id>/decline")
@endpoint({200: schemas.RuleChange}, errors=[403, 404, 409])
def decline_rule_change(rule_change_id: UUID) -> schemas.RuleChange:
    """Decline the partner's rule change."""
    rule_change = service.decline_rule_change(get_current_user(), rule_change_id)
    return schemas.RuleChange.model_validate(rule_change)


@blueprint.post("/rule-changes/<uuid:rule_change_id>/withdraw")
@endpoint({200: schemas.RuleChange}, errors=[403, 404, 409])
def withdraw_rule_change(rule_change_id: UUID) -> schemas.RuleChange:
    """Withdraw one's own rule change."""
    rule_change = service.withdraw_rule_change(get_current_user(), rule_change_id)
    return schemas.RuleChange.model_validate(rule_change)
