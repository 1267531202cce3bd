"""Entry point of `celery -A twoyes.worker worker` and `celery -A twoyes.worker beat`."""

from celery import Celery, signals

from twoyes import wsgi

app: Celery = wsgi.app.extensions["celery"]
app.conf.imports = (
    "twoyes.auth.tasks",
    "twoyes.couples.tasks",
    "twoyes.notifications.tasks",
    "twoyes.photos.tasks",
    "twoyes.purchase_requests.tasks",
)


@signals.setup_logging.connect
def keep_logging_config(**_arguments: object) -> None:
    """Celery replaces the logging configuration unless this signal has a receiver."""
