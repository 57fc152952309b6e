"""The operations of `openapi.json`."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
PATH_PARAMETER_PATTERN = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    query_schemas_by_name: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def path_parameter_name(self):
        match = PATH_PARAMETER_PATTERN.search(self.path)
        return match[1] if match else None

    def build_path(self, parameter_value):
        return PATH_PARAMETER_PATTERN.sub(str(parameter_value), self.path)


OPERATIONS = [
    Operation(
        method.upper(),
        path,
        {
            parameter["name"]: parameter["schema"]
            for parameter in definition.get("parameters", [])
            if parameter["in"] == "query"
        },
    )
    for path, path_item in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters"
]
