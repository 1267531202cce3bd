from unittest.mock import Mock

import pytest
from redis import RedisError

from twoyes.extensions import db
from twoyes.transactions import publish_after_commit


@pytest.fixture(autouse=True)
def transaction(app):
    with app.app_context():
        db.session.connection()
        yield


@pytest.fixture
def publish():
    publish = Mock()
    publish_after_commit(publish)
    return publish


def test_commit_publishes(publish):
    db.session.commit()

    assert publish.call_count == 1


def test_next_commit_does_not_publish_again(publish):
    db.session.commit()

    db.session.commit()

    assert publish.call_count == 1


def test_rollback_discards_the_publication(publish):
    db.session.rollback()

    db.session.commit()

    assert publish.call_count == 0


def test_savepoint_commit_does_not_publish(publish):
    db.session.begin_nested().commit()

    db.session.rollback()

    assert publish.call_count == 0


def test_failure_skips_the_remaining_publications():
    publish_second = Mock()
    publish_after_commit(Mock(side_effect=RedisError))
    publish_after_commit(publish_second)

    db.session.commit()

    assert publish_second.call_count == 0


def test_publication_holds_no_database_connection():
    connection_counts = []
    publish_after_commit(lambda: connection_counts.append(db.engine.pool.checkedout()))

    db.session.commit()

    assert connection_counts == [0]
