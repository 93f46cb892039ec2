"""Privacy and proxy behavior, which depend on the real server process."""

from collections.abc import Iterator
from pathlib import Path

import httpx
import pytest

from tests.support.database import execute_sql
from tests.support.processes import (
    API_KEYS,
    FAILURE_TRIGGER,
    build_environment,
    run_upstream,
    run_uvicorn,
)
from tests.support.replies import THESIS

PROMPT_TEXT = "my confidential forecast"
CLIENT_ADDRESS = "203.0.113.77"
# The options of the production command in docs/deployment.md.
PRODUCTION_OPTIONS = ["--workers", "2", "--forwarded-allow-ips", "127.0.0.1", "--no-access-log"]


@pytest.fixture
def environment(database_url: str) -> Iterator[dict[str, str]]:
    with run_upstream() as upstream:
        yield build_environment(database_url, upstream)


def send_sensitive_requests(base_url: str) -> list[httpx.Response]:
    upgrade_headers = {"Connection": "Upgrade", "Upgrade": "websocket"}
    with httpx.Client(base_url=base_url, headers={"X-Forwarded-For": CLIENT_ADDRESS}) as client:
        return [
            client.post("/ai/parse", json={"text": PROMPT_TEXT}),
            client.post("/ai/parse", json={"text": f"{PROMPT_TEXT} {FAILURE_TRIGGER}"}),
            client.post("/ai/parse", json={"text": PROMPT_TEXT * 30}),
            client.get("/ai/parse", params={"text": PROMPT_TEXT}),
            client.post("/ai/advise", json=THESIS),
            client.get("/history?symbol=SPY"),
            client.get(f"/quote?symbol={FAILURE_TRIGGER}"),
            client.get("/health", headers=upgrade_headers),
        ]


def dump_tables(database_url: str) -> str:
    tables = execute_sql(database_url, "SELECT relname FROM pg_stat_user_tables")
    return str([execute_sql(database_url, f"TABLE {name}") for (name,) in tables])


@pytest.mark.parametrize(
    "options",
    [
        pytest.param([], id="default"),
        pytest.param(PRODUCTION_OPTIONS, id="production"),
        pytest.param(["--access-log", "--log-level", "debug"], id="verbose"),
    ],
)
def test_no_prompt_address_or_key_reaches_log_database_or_reply(
    environment: dict[str, str], database_url: str, tmp_path: Path, options: list[str]
) -> None:
    log_path = tmp_path / "server.log"
    with run_uvicorn(environment, log_path, options) as base_url:
        responses = send_sensitive_requests(base_url)

    log, tables = log_path.read_text(), dump_tables(database_url)
    replies = "".join(f"{response.headers}{response.text}" for response in responses)
    statuses = [response.status_code for response in responses]
    assert statuses == [200, 502, 422, 405, 200, 200, 502, 200]
    assert "returned HTTP 401" in log
    assert "SPY" in tables
    for secret in ("confidential", CLIENT_ADDRESS, *API_KEYS.values()):
        assert secret not in log + tables + replies


@pytest.mark.parametrize(
    ("trusted_proxy", "forwarded_for", "expected_status"),
    [
        pytest.param("127.0.0.1", "203.0.113.2", 200, id="another client behind the proxy"),
        pytest.param("127.0.0.1", "203.0.113.2, 203.0.113.1", 429, id="entry added by the client"),
        pytest.param("192.0.2.1", "203.0.113.2", 429, id="header from an untrusted peer"),
    ],
)
def test_rate_limit_uses_forwarded_address_of_trusted_proxy_only(
    environment: dict[str, str],
    tmp_path: Path,
    trusted_proxy: str,
    forwarded_for: str,
    expected_status: int,
) -> None:
    environment["CLIENT_AI_CALLS_PER_DAY"] = "1"
    options = ["--forwarded-allow-ips", trusted_proxy]
    with run_uvicorn(environment, tmp_path / "server.log", options) as base_url:
        statuses = [
            httpx.post(
                f"{base_url}/ai/parse", json={"text": "spy"}, headers={"X-Forwarded-For": header}
            ).status_code
            for header in ("203.0.113.1", forwarded_for)
        ]

    assert statuses == [200, expected_status]
