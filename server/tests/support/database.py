"""Direct reads of the database, for what the API does not show."""

from sqlalchemy import func, select

from twoyes.extensions import db


def count_rows(database, model):
    return database.scalar(select(func.count()).select_from(model))


def find_tables_containing(database, text):
    """Return the names of the tables in which any value contains `text`, ignoring case."""
    return [
        table.name
        for table in db.metadata.sorted_tables
        if text.lower() in str([tuple(row) for row in database.execute(select(table))]).lower()
    ]


def find_nonempty_tables(database):
    return [table.name for table in db.metadata.sorted_tables if count_rows(database, table)]
