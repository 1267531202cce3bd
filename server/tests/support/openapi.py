"""The operations of the committed OpenAPI file, for tests that must cover every route."""

import json
from dataclasses import dataclass

from dev.environment import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    description: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def requires_token(self):
        return "security" in self.description

    def list_id_parameters(self, location):
        """Return the names of the UUID parameters in `location`, which is "path" or "query"."""
        return [
            name
            for parameter in self.description["parameters"]
            if parameter["in"] == location
            for name in _find_id_fields(parameter["schema"], parameter["name"])
        ]

    def list_body_id_fields(self):
        """Return the UUID fields of the JSON body at any depth, each as "Schema.field"."""
        content = self.description.get("requestBody", {}).get("content", {})
        return list(_find_id_fields(content.get("application/json", {}).get("schema", {}), "body"))


OPERATIONS = [
    Operation(method.upper(), path, description)
    for path, path_item in DOCUMENT["paths"].items()
    for method, description in path_item.items()
]


def _find_id_fields(schema, name):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if schema.get("format") == "uuid":
        yield name
    if "items" in schema:
        yield from _find_id_fields(schema["items"], name)
    for variant in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from _find_id_fields(variant, name)
    for field_name, field_schema in schema.get("properties", {}).items():
        yield from _find_id_fields(field_schema, f"{schema['title']}.{field_name}")
