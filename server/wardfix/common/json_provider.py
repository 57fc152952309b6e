from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


class OrjsonResponseProvider(DefaultJSONProvider):
    """Encodes responses with orjson, which also writes UUIDs and ISO 8601 dates natively."""

    sort_keys = False

    def response(self, *args: Any, **kwargs: Any) -> Response:
        body = self._prepare_response_obj(args, kwargs)
        return Response(orjson.dumps(body), mimetype=self.mimetype)
