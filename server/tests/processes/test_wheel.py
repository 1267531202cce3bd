"""The wheel, installed in its own virtual environment outside the checkout."""

import os
import subprocess
import sys
import sysconfig
import venv
from pathlib import Path

import pytest
import requests

from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY
from dev.polling import wait_for_api
from dev.processes import run_process
from dev.resources import create_temporary_database, find_free_port
from tests.support.server_processes import build_environment


@pytest.fixture(scope="module")
def python_path(tmp_path_factory):
    """The interpreter of an environment with the wheel, which shares this one's dependencies."""
    directory = tmp_path_factory.mktemp("release")
    venv.create(directory, symlinks=True)
    site_packages = Path(sysconfig.get_path("purelib", "venv", {"base": directory}))
    # Python ignores the added directory's own .pth files, one of which points to the checkout.
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))

    # pip builds the wheel, and installs from it.
    pip_options = ["--quiet", "--no-deps", "--no-index", "--no-build-isolation"]
    subprocess.run(
        [sys.executable, "-m", "pip", "install", *pip_options, "--target", site_packages, "."],
        cwd=SERVER_DIRECTORY,
        check=True,
    )
    return directory / "bin" / "python"


@pytest.fixture(scope="module")
def api_url(python_path, settings):
    """The installed release, serving a database that it has migrated from empty."""
    directory, port = python_path.parent, find_free_port()
    migrate_command = [python_path, "-m", "flask", "--app=twoyes.wsgi", "db", "upgrade"]
    options = ["--config=python:twoyes.gunicorn_config", f"--bind={LOOPBACK_HOST}:{port}"]
    serve_command = [python_path, "-m", "gunicorn", *options, "--workers=1", "twoyes.wsgi:app"]

    with create_temporary_database(settings.database_url) as database_url:
        environment = os.environ | build_environment(settings) | {"DATABASE_URL": database_url}
        subprocess.run(migrate_command, cwd=directory, env=environment, check=True)
        with run_process(serve_command, environment, working_directory=directory):
            yield wait_for_api(port)


def test_environment_cannot_import_from_the_checkout(python_path):
    result = subprocess.run(
        [python_path, "-c", "import dev"], cwd=python_path.parent, capture_output=True, text=True
    )

    assert "No module named 'dev'" in result.stderr


def test_release_serves_health(api_url):
    assert requests.get(f"{api_url}/health").json() == {"status": "ok"}


def test_release_writes_to_the_migrated_tables(api_url):
    response = requests.post(f"{api_url}/auth/code", json={"email": "alex@example.com"})

    assert response.status_code == 204


def test_release_serves_sockets(api_url, connect_socket):
    socket = connect_socket(api_url, "malformed")

    assert socket.connection_event == ("connect_error", {"message": "unauthorized"})
