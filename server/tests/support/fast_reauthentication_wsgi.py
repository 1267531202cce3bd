"""The production application, with sockets that are reauthenticated ten times a second."""

from twoyes import wsgi
from twoyes.live_updates import guard

guard.REAUTHENTICATION_INTERVAL_SECONDS = 0.1
app = wsgi.app
