import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH, render_openapi
from tests.support.device import sign_in_device

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run python -m dev.export_openapi"


@pytest.fixture
def server(start_api_process, inbox):
    # Rate limits would stop generated addresses before they reach the mail code.
    api, client = start_api_process(
        codes_per_ip_per_hour=10_000,
        codes_per_email_per_hour=10_000,
        codes_per_email_per_day=10_000,
    )
    return api, sign_in_device(client, inbox, "ada@example.com")


@schema.parametrize()
@hypothesis_settings(
    max_examples=100, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_a_documented_response(case, server):
    api, device = server
    case.call_and_validate(base_url=api.url, headers=device.headers, checks=CHECKS)
