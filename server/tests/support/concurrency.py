"""Makes database transactions overlap in a known order."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import Engine, event, text

from dev.polling import wait_until

COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")
HAS_WRITTEN_OR_LOCKED_ROWS = text("SELECT pg_current_xact_id_if_assigned() IS NOT NULL")


def run_race(database, first_call, *later_calls):
    """Run each call on its own thread, and return the results in the order of the calls.

    `first_call` is suspended just before it first commits a write, until each later call has
    either finished or blocked on a database lock. So `first_call` always wins, and a later call
    that omits a lock always acts on stale rows.
    """
    commit_reached, commit_allowed = Event(), Event()

    def suspend_first_commit(connection):
        if not commit_reached.is_set() and connection.scalar(HAS_WRITTEN_OR_LOCKED_ROWS):
            commit_reached.set()
            commit_allowed.wait()

    event.listen(Engine, "commit", suspend_first_commit)
    with ThreadPoolExecutor(1 + len(later_calls)) as executor:
        try:
            first_future = executor.submit(first_call)
            wait_until(commit_reached.is_set)
            later_futures = [executor.submit(call) for call in later_calls]
            wait_until(lambda: _are_finished_or_blocked(database, later_futures))
        finally:
            commit_allowed.set()
    event.remove(Engine, "commit", suspend_first_commit)
    return [future.result() for future in [first_future, *later_futures]]


def _are_finished_or_blocked(database, futures):
    unfinished_count = sum(not future.done() for future in futures)
    return database.scalar(COUNT_BLOCKED_CONNECTIONS) == unfinished_count
