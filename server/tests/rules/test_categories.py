import pytest
from sqlalchemy import insert, update

from tests.support.api_client import get_error, pluck
from twoyes.couples.models import Category


def insert_custom_categories(database, couple, count):
    """Insert categories that are named "custom 0", "custom 1" and so on."""
    rows = [
        {"name": f"custom {index}", "folded_name": f"custom {index}", "position": 10 + index}
        for index in range(count)
    ]
    database.execute(insert(Category).values(couple_id=couple.id), rows)


def archive_categories_except(database, *names):
    database.execute(update(Category).where(Category.name.not_in(names)).values(archived=True))


def propose_always_ask(user, category_name, always_ask=True):
    category_id = user.get_category(category_name)["id"]
    return user.propose_rule_change("always_ask", category_id=category_id, always_ask=always_ask)


def propose_archiving(user, category_name):
    category_id = user.get_category(category_name)["id"]
    return user.propose_rule_change("category_archive", category_id=category_id)


def get_values(rule_change):
    return rule_change["label"], rule_change["oldValue"], rule_change["newValue"]


def test_always_ask_proposal_describes_the_switch(requester):
    rule_change = propose_always_ask(requester, "Travel").json

    assert get_values(rule_change) == ("Travel", False, True)
    assert rule_change["targetId"] == requester.get_category("Travel")["id"]


def test_confirmed_always_ask_sets_the_switch(couple, requester):
    couple.set_always_ask("Travel")

    assert requester.get_category("Travel")["alwaysAsk"] is True


def test_current_always_ask_value_cannot_be_proposed(requester):
    response = propose_always_ask(requester, "Travel", always_ask=False)

    assert get_error(response) == (409, "unchanged_value")


@pytest.mark.parametrize(
    ("second_category", "expected_labels"), [("Travel", ["Travel"]), ("Gifts", ["Gifts", "Travel"])]
)
def test_one_always_ask_change_is_pending_per_category(requester, second_category, expected_labels):
    propose_always_ask(requester, "Travel")

    propose_always_ask(requester, second_category)

    assert pluck(requester.get_rules()["pendingChanges"], "label") == expected_labels


def test_custom_categories_follow_the_built_in_ones_in_order_of_creation(couple, requester):
    couple.change_rule("category_add", name="Pets")

    couple.change_rule("category_add", name=" Garden ")

    assert pluck(requester.get_rules()["categories"], "name")[-3:] == ["Other", "Pets", "Garden"]


def test_proposal_of_the_same_name_supersedes_the_older_one(requester):
    requester.propose_rule_change("category_add", name="pets")

    requester.propose_rule_change("category_add", name="Pets")

    assert pluck(requester.get_rules()["pendingChanges"], "newValue") == ["Pets"]


@pytest.mark.parametrize("name", ["groceries", "CAFÉ", "Cafe\N{COMBINING ACUTE ACCENT}"])
def test_duplicate_name_is_refused(couple, requester, name):
    couple.change_rule("category_add", name="Café")

    response = requester.propose_rule_change("category_add", name=name)

    assert get_error(response) == (409, "duplicate_category")


def test_duplicate_name_is_refused_at_confirmation(couple, requester, responder, database):
    rule_change = requester.propose_rule_change("category_add", name="Custom 0").json
    insert_custom_categories(database, couple, 1)

    response = responder.decide_rule_change(rule_change, "confirm")

    assert get_error(response) == (409, "duplicate_category")


@pytest.mark.parametrize(
    ("custom_count", "expected_result"), [(29, (201, None)), (30, (409, "category_limit_reached"))]
)
def test_couple_has_at_most_30_custom_categories(
    couple, requester, database, custom_count, expected_result
):
    insert_custom_categories(database, couple, custom_count)

    response = requester.propose_rule_change("category_add", name="Pets")

    assert get_error(response) == expected_result


def test_category_limit_is_checked_at_confirmation(couple, requester, responder, database):
    insert_custom_categories(database, couple, 29)
    rule_change = requester.propose_rule_change("category_add", name="Pets").json
    couple.change_rule("category_add", name="Garden")

    response = responder.decide_rule_change(rule_change, "confirm")

    assert get_error(response) == (409, "category_limit_reached")


def test_archived_category_does_not_count_toward_the_limit(couple, requester, database):
    insert_custom_categories(database, couple, 30)
    couple.archive_category("custom 0")

    response = requester.propose_rule_change("category_add", name="Pets")

    assert response.status_code == 201


def test_built_in_category_can_be_restored_at_the_limit(couple, requester, database):
    insert_custom_categories(database, couple, 30)
    couple.archive_category("Travel")

    response = requester.propose_rule_change("category_add", name="Travel")

    assert response.status_code == 201


def test_archiving_proposal_describes_the_category(requester):
    response = propose_archiving(requester, "Travel")

    assert get_values(response.json) == ("Travel", "Travel", None)


def test_confirmed_archiving_marks_the_category(couple, requester):
    couple.archive_category("Travel")

    assert requester.get_category("Travel")["archived"] is True


def test_archived_category_stays_in_history(couple, requester):
    couple.create_request("approved", category="Travel")

    couple.archive_category("Travel")

    assert pluck(requester.list_requests(state="closed"), "categoryName") == ["Travel"]


def test_adding_an_archived_name_restores_the_category(couple, requester):
    original_category = requester.get_category("Travel")
    couple.archive_category("Travel")

    couple.change_rule("category_add", name="travel")

    assert requester.get_category("Travel") == original_category


def test_archived_category_cannot_be_archived_again(couple, requester):
    couple.archive_category("Travel")

    response = propose_archiving(requester, "Travel")

    assert get_error(response) == (409, "unchanged_value")


def test_last_category_cannot_be_archived(requester, database):
    archive_categories_except(database, "Other")

    response = propose_archiving(requester, "Other")

    assert get_error(response) == (409, "last_category")


def test_last_category_is_checked_at_confirmation(couple, requester, responder, database):
    archive_categories_except(database, "Gifts", "Other")
    rule_change = propose_archiving(requester, "Other").json
    couple.archive_category("Gifts")

    response = responder.decide_rule_change(rule_change, "confirm")

    assert get_error(response) == (409, "last_category")
