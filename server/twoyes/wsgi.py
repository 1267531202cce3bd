"""Production entry point: the application with its real services, configured by the environment."""

import logging.config

from pydantic import ValidationError

from twoyes.app import create_app
from twoyes.config import Settings
from twoyes.log_format import LOGGING_CONFIG
from twoyes.notifications.push import SocketPushSender
from twoyes.photos.storage import create_file_storage

logging.config.dictConfig(LOGGING_CONFIG)
logging.captureWarnings(True)

try:
    settings = Settings()
except ValidationError as error:
    # Logs omit exception messages, but this one names the variables and hides their values.
    logging.getLogger(__name__).critical("invalid environment variables: %s", error)
    raise

app = create_app(settings, SocketPushSender(), create_file_storage(settings))
