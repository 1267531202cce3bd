"""Writes the OpenAPI file from the routes: `python -m twoyes.openapi_export openapi.json`."""

import argparse
import json
from copy import deepcopy
from pathlib import Path
from typing import Any

from flask import Flask
from pydantic.json_schema import models_json_schema

from twoyes.api.endpoints import SECURITY_SCHEME_NAME, operations_by_view, spectree
from twoyes.app import register_blueprints
from twoyes.live_updates.schemas import ResourceChange
from twoyes.notifications.schemas import PushMessage

# No route returns these, but the app's types for socket events are generated from them.
SOCKET_PAYLOADS = (ResourceChange, PushMessage)
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


def build_openapi_document() -> dict[str, Any]:
    app = Flask("twoyes", static_folder=None)
    register_blueprints(app)
    with app.app_context():
        document: dict[str, Any] = deepcopy(spectree.spec)

    document["components"]["securitySchemes"] = {
        SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    }
    _add_socket_payloads(document)
    _add_binary_bodies(document)
    return document


def _add_socket_payloads(document: dict[str, Any]) -> None:
    _, definitions = models_json_schema(
        [(payload, "serialization") for payload in SOCKET_PAYLOADS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = document["components"]["schemas"] | definitions["$defs"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))


def _add_binary_bodies(document: dict[str, Any]) -> None:
    descriptions_by_id = {
        description["operationId"]: description
        for path_item in document["paths"].values()
        for description in path_item.values()
    }
    for operation in operations_by_view.values():
        description = descriptions_by_id[operation.id]
        if media_type := operation.request_media_type:
            description["requestBody"] = {"content": {media_type: BINARY_CONTENT}, "required": True}
        if media_type := operation.response_media_type:
            description["responses"]["200"]["content"] = {media_type: BINARY_CONTENT}


def main() -> None:
    parser = argparse.ArgumentParser(description="Write the OpenAPI file of the Twoyes API.")
    parser.add_argument("output_path", type=Path)
    output_path: Path = parser.parse_args().output_path
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    main()
