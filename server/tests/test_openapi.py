import json
from collections.abc import Iterator
from typing import Any

import hypothesis
import pytest
import schemathesis
from schemathesis.specs.openapi.checks import positive_data_acceptance

from corridor.app import create_api
from tests.support.database import SERVER_DIRECTORY
from tests.support.processes import build_environment, run_upstream, run_uvicorn

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def base_url(migrated_database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    limits = {
        "CLIENT_PROVIDER_CALLS_PER_MINUTE": "100000",
        "CLIENT_AI_CALLS_PER_MINUTE": "100000",
        "CLIENT_AI_CALLS_PER_DAY": "100000",
    }
    with run_upstream() as upstream:
        environment = build_environment(migrated_database_url, upstream) | limits
        with run_uvicorn(environment, tmp_path_factory.mktemp("openapi") / "server.log") as url:
            yield url


def test_committed_document_is_current() -> None:
    assert json.loads(OPENAPI_PATH.read_text()) == create_api().openapi()


@schema.parametrize()
@hypothesis.settings(
    max_examples=50,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_declared_response(
    case: schemathesis.Case[Any], base_url: str
) -> None:
    response = case.call(base_url=base_url)

    assert response.status_code != 500
    # Declared 502s are valid replies. The document cannot express every input rule, such as
    # ascending levels, so a request that matches it can still get a 422.
    case.validate_response(
        response, excluded_checks=[schemathesis.checks.not_a_server_error, positive_data_acceptance]
    )
