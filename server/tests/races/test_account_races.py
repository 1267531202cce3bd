from tests.support.api_client import get_error, pluck
from tests.support.concurrency import run_race
from tests.support.database import find_nonempty_tables, find_tables_containing


def test_create_fails_while_the_partner_leaves(database, requester, responder):
    winner, loser = run_race(database, responder.leave_couple, requester.create_request)

    assert (winner.status_code, get_error(loser)) == (204, (409, "couple_not_active"))


def test_leaving_during_a_create_withdraws_the_new_request(database, requester, responder):
    response, _ = run_race(database, requester.create_request, responder.leave_couple)

    assert requester.get_request(response.json)["status"] == "withdrawn"


def test_both_partners_leaving_dissolve_the_couple_once(database, requester, responder):
    run_race(database, requester.leave_couple, responder.leave_couple)

    notifications = requester.list_notifications() + responder.list_notifications()
    assert pluck(notifications, "actorName") == ["Alex"]


def test_both_partners_deleting_their_accounts_delete_the_couples_data(
    database, requester, responder, pending_request
):
    run_race(database, lambda: requester.delete("/me"), lambda: responder.delete("/me"))

    assert find_nonempty_tables(database) == ["users"]


def test_account_that_is_being_deleted_cannot_create_a_couple(database, user):
    _, response = run_race(database, lambda: user.delete("/me"), user.create_couple)

    assert get_error(response) == (401, "unauthorized")


def test_deletion_during_a_write_erases_the_name_from_its_notification(database, requester):
    run_race(database, requester.create_request, lambda: requester.delete("/me"))

    assert find_tables_containing(database, "Alex") == []
