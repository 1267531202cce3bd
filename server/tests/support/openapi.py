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

    @property
    def json_schema(self):
        """The schema of the JSON body, which is empty if the operation takes none."""
        content = self.description.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema", {})

    def list_parameters(self, location, matches_schema=bool):
        """Return the names of the matching parameters in `location`, which is "path" or "query"."""
        return [
            parameter["name"]
            for parameter in self.description["parameters"]
            if parameter["in"] == location
            and any(_find_fields(parameter["schema"], parameter["name"], matches_schema))
        ]

    def list_body_fields(self, matches_schema):
        """Return the matching fields of the JSON body at any depth, each as "Schema.field"."""
        return list(_find_fields(self.json_schema, "body", matches_schema))


OPERATIONS = [
    Operation(method.upper(), path, description)
    for path, path_item in DOCUMENT["paths"].items()
    for method, description in path_item.items()
]


def is_uuid(schema):
    return schema.get("format") == "uuid"


def is_string(schema):
    return schema.get("type") == "string"


def _find_fields(schema, name, matches_schema):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if matches_schema(schema):
        yield name
    if "items" in schema:
        yield from _find_fields(schema["items"], name, matches_schema)
    for variant in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from _find_fields(variant, name, matches_schema)
    for field_name, field_schema in schema.get("properties", {}).items():
        yield from _find_fields(field_schema, f"{schema['title']}.{field_name}", matches_schema)
