"""The HTTP API that the browser preview and the end-to-end tests use beside the real one."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from flask import Flask, request
from flask.typing import ResponseReturnValue
from werkzeug.serving import make_server

from dev import backdating
from dev.demo_couple import EMAILS_BY_NAME, ensure_demo_couple
from dev.environment import LOOPBACK_HOST
from dev.mail_catcher import MailCatcher
from twoyes.api.endpoints import NO_CONTENT


def create_tools_app(api_app: Flask, mail_catcher: MailCatcher) -> Flask:
    tools_app = Flask(__name__)
    # Both phones of the preview can ask for the demo couple at the same time.
    demo_couple_lock = threading.Lock()

    @tools_app.get("/messages")
    def list_messages() -> ResponseReturnValue:
        messages = mail_catcher.get_messages(to=request.args.get("to"))
        return {"items": [message.model_dump(mode="json") for message in messages]}

    @tools_app.post("/demo-couple")
    def create_demo_couple() -> ResponseReturnValue:
        with demo_couple_lock, api_app.app_context():
            ensure_demo_couple(api_app, mail_catcher)
        return {"emails": list(EMAILS_BY_NAME.values())}

    @tools_app.post("/requests/<uuid:request_id>/backdate")
    def backdate_request(request_id: UUID) -> ResponseReturnValue:
        body = request.get_json()
        with api_app.app_context():
            backdating.backdate_request(request_id, timedelta(minutes=body["minutes"]))
        return NO_CONTENT

    @tools_app.post("/notifications/backdate")
    def backdate_notifications() -> ResponseReturnValue:
        body = request.get_json()
        with api_app.app_context():
            backdating.backdate_notifications(body["email"], timedelta(seconds=body["seconds"]))
        return NO_CONTENT

    return tools_app


@contextmanager
def serve_tools(api_app: Flask, mail_catcher: MailCatcher, port: int) -> Iterator[None]:
    # The preview polls for mail, so an access log would flood the terminal.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    tools_app = create_tools_app(api_app, mail_catcher)
    server = make_server(LOOPBACK_HOST, port, tools_app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield
    finally:
        server.shutdown()
