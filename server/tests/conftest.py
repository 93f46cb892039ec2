from collections.abc import AsyncIterator, Iterator
from contextlib import AsyncExitStack
from pathlib import Path
from typing import Any

import httpx
import pytest
import respx
import time_machine
from fastapi import FastAPI

from corridor.app import create_app
from corridor.settings import Settings
from tests.support import replies
from tests.support.database import create_temporary_database, execute_sql, run_alembic
from tests.support.in_process import (
    MODEL_URL,
    NOW,
    PROVIDER_URL,
    StartApp,
    StartClient,
    create_client,
)


@pytest.fixture(scope="session")
def migrated_database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        run_alembic(url, "upgrade", "head")
        yield url


@pytest.fixture
def database_url(migrated_database_url: str) -> str:
    execute_sql(migrated_database_url, "DELETE FROM market_data_cache; DELETE FROM ai_usage")
    return migrated_database_url


@pytest.fixture
def empty_environment(monkeypatch: pytest.MonkeyPatch, tmp_path: Path) -> None:
    """Hide the developer's own settings and .env file."""
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    # No test opens a TLS connection, and each HTTP client would load the whole CA bundle.
    monkeypatch.delenv("SSL_CERT_FILE", raising=False)
    monkeypatch.setenv("SSL_CERT_DIR", str(tmp_path))


@pytest.fixture
def clock() -> Iterator[time_machine.Traveller]:
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def upstream() -> Iterator[respx.MockRouter]:
    with respx.mock(assert_all_called=False) as router:
        yield router


@pytest.fixture
def snapshots_route(upstream: respx.MockRouter) -> respx.Route:
    route = upstream.get(f"{PROVIDER_URL}/v2/stocks/snapshots")
    return route.mock(side_effect=replies.answer_snapshots)


@pytest.fixture
def bars_route(upstream: respx.MockRouter) -> respx.Route:
    page = replies.build_bars_page(replies.build_bars([543, 544, 545]))
    return upstream.get(f"{PROVIDER_URL}/v2/stocks/bars").respond(json=page)


@pytest.fixture
def model_route(upstream: respx.MockRouter) -> respx.Route:
    completion = replies.build_completion(replies.PARSED_PROMPT)
    return upstream.post(f"{MODEL_URL}/chat/completions").respond(json=completion)


@pytest.fixture
async def start_app(request: pytest.FixtureRequest, database_url: str) -> AsyncIterator[StartApp]:
    """Start a worker on the test database, with mocked upstreams and a frozen clock."""
    for name in ("empty_environment", "clock", "snapshots_route", "bars_route", "model_route"):
        request.getfixturevalue(name)
    defaults = {
        "database_url": database_url,
        "alpaca_api_key_id": "key-id",
        "alpaca_api_secret_key": "secret-key",
        "alpaca_base_url": PROVIDER_URL,
        "ai_base_url": MODEL_URL,
        "ai_model": "test-model",
        "ai_api_key": "model-key",
    }
    async with AsyncExitStack() as stack:

        async def start(**overrides: Any) -> FastAPI:
            app = create_app(Settings(**(defaults | overrides)))
            await stack.enter_async_context(app.router.lifespan_context(app))
            return app

        yield start


@pytest.fixture
def start_client(start_app: StartApp) -> StartClient:
    """Start a worker with the given settings, and return a client of it."""

    async def start(**overrides: Any) -> httpx.AsyncClient:
        return create_client(await start_app(**overrides))

    return start


@pytest.fixture
async def client(start_client: StartClient) -> httpx.AsyncClient:
    return await start_client()


@pytest.fixture
def anyio_backend() -> str:
    return "asyncio"
