"""The application on the development database, for `flask --app dev.app db migrate`."""

import os

from flask import Flask

import twoyes.app
from dev.environment import LocalServices
from dev.resources import find_free_port
from dev.workspace import Workspace, open_persistent_workspace
from twoyes.config import Settings
from twoyes.notifications.push import SocketPushSender
from twoyes.photos.storage import create_file_storage


def create_workspace_app(workspace: Workspace, mail_port: int) -> Flask:
    """Export the workspace's variables, which child processes inherit, and create the app."""
    os.environ.update(workspace.build_environment(mail_port))
    settings = Settings()
    return twoyes.app.create_app(settings, SocketPushSender(), create_file_storage(settings))


def create_app() -> Flask:
    """The factory that the `flask` command looks for. No mail catcher runs beside it."""
    with open_persistent_workspace(LocalServices()) as workspace:
        return create_workspace_app(workspace, mail_port=find_free_port())
