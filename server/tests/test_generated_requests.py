"""Sends valid and invalid requests that Schemathesis generates from the OpenAPI document."""

from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from nearbeat.extensions import limiter
from tests.operation_support import OPENAPI_DOCUMENT, OPERATIONS

USER_ID_PARAMETERS = {"friend_id", "user_id"}


@pytest.fixture(scope="module")
def api_schema(app):
    api_schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    api_schema.app = app
    api_schema.config.generation.update(with_security_parameters=False)
    return api_schema


@pytest.mark.usefixtures("app_store_verifier")
@pytest.mark.parametrize("operation", OPERATIONS)
def test_generated_request_causes_no_server_error(api_schema, viewer, friend, operation):
    method, path = operation.split()
    definition = api_schema[f"/api{path}"][method]
    friend.share_with(viewer, heartRate=True, vitals=True, location=True, trips=True)
    headers = {"Authorization": f"Bearer {viewer.create_access_token()}"}

    @given(
        definition.as_strategy(GenerationMode.POSITIVE)
        | definition.as_strategy(GenerationMode.NEGATIVE)
    )
    @settings(max_examples=30, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def send_case(case):
        limiter.reset()
        # A random id would stop each request at its first lookup.
        for name in USER_ID_PARAMETERS.intersection(case.path_parameters):
            case.path_parameters[name] = str(friend.id)

        response = Context().run(case.call, headers=headers)

        assert response.status_code < 500

    send_case()
