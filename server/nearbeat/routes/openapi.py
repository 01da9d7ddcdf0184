"""Adds the authentication and error conventions to the generated OpenAPI document."""

from typing import Any

from apiflask import APIFlask

from nearbeat.routes.authentication import is_public
from nearbeat.schemas.base import ErrorResponse

ERROR_RESPONSE = {
    "description": "An error, identified by `code`",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
        AUTO_TAGS=False,
        AUTO_OPERATION_ID=True,
        SECURITY_SCHEMES={"accessToken": {"type": "http", "scheme": "bearer"}},
    )

    @app.spec_processor
    def add_conventions(spec: Any) -> Any:
        spec["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
        public_ids = {
            endpoint.replace(".", "_")
            for endpoint, view in app.view_functions.items()
            if is_public(view)
        }
        for path_item in spec["paths"].values():
            for method, operation in path_item.items():
                operation["operationId"] = operation["operationId"].removeprefix(f"{method}_")
                operation["responses"]["default"] = ERROR_RESPONSE
                if operation["operationId"] not in public_ids:
                    operation["security"] = [{"accessToken": []}]
        return spec
