"""Production entry point: the application with its real services, configured by the environment."""

from logging.config import dictConfig

from twoyes.app import create_app
from twoyes.config import Settings
from twoyes.log_format import LOGGING_CONFIG
from twoyes.notifications.push import SocketPushSender
from twoyes.photos.storage import create_file_storage

dictConfig(LOGGING_CONFIG)
settings = Settings()
app = create_app(settings, SocketPushSender(), create_file_storage(settings))
