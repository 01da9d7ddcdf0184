from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Encodes responses with pydantic's encoder, which is several times faster than `json`."""

    def response(self, payload: Any) -> Response:
        return Response(to_json(payload), mimetype=self.mimetype)
