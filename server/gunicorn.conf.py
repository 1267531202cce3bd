"""gunicorn reads this file by default. The settings are in the package, so the wheel has them."""

from twoyes.gunicorn_config import *  # noqa: F403
