import asyncio
from collections.abc import AsyncIterator
from itertools import count

import httpx
import pytest
import respx

from tests.support.database import create_temporary_database, execute_sql
from tests.support.database_proxy import DatabaseProxy
from tests.support.in_process import StartClient, get_error, send_prompt, wait_until

UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
async def proxy(database_url: str) -> AsyncIterator[DatabaseProxy]:
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def client(start_client: StartClient, proxy: DatabaseProxy) -> httpx.AsyncClient:
    """A client of a worker that has a pooled connection through `proxy`."""
    client = await start_client(database_url=proxy.url, client_provider_calls_per_minute=10_000)
    (await client.get("/health")).raise_for_status()
    return client


async def test_health_follows_database(client: httpx.AsyncClient, proxy: DatabaseProxy) -> None:
    proxy.stop()
    assert get_error(await client.get("/health")) == UNAVAILABLE

    await proxy.start()
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_fails_before_migration(start_client: StartClient) -> None:
    with create_temporary_database() as empty_database_url:
        client = await start_client(database_url=empty_database_url)

        assert get_error(await client.get("/health")) == UNAVAILABLE


async def test_unresponsive_database_fails_before_request_deadline(
    start_client: StartClient, proxy: DatabaseProxy
) -> None:
    client = await start_client(database_url=proxy.url, ai_timeout_seconds=9)
    (await client.get("/health")).raise_for_status()
    proxy.is_forwarding = False

    assert get_error(await send_prompt(client)) == UNAVAILABLE


async def test_terminated_connection_is_replaced(
    client: httpx.AsyncClient, database_url: str
) -> None:
    terminated = execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )

    assert (True,) in terminated
    assert (await client.get("/health")).status_code == 200


async def test_market_data_is_served_and_cached_without_database(
    client: httpx.AsyncClient, proxy: DatabaseProxy, upstream: respx.MockRouter
) -> None:
    proxy.stop()

    for path in ["/quote?symbol=SPY", "/history?symbol=SPY"] * 2:
        assert (await client.get(path)).json()["isStale"] is False
    assert upstream.calls.call_count == 2


async def test_model_is_not_called_without_budget_table(
    client: httpx.AsyncClient, proxy: DatabaseProxy, model_route: respx.Route
) -> None:
    proxy.stop()

    assert get_error(await send_prompt(client)) == UNAVAILABLE
    assert not model_route.called


async def test_restart_under_load_fails_no_quote_and_storage_resumes(
    client: httpx.AsyncClient, proxy: DatabaseProxy, database_url: str
) -> None:
    statuses: list[int] = []
    symbols = (f"A{index}" for index in count())
    is_loading = True

    async def request_cold_quotes() -> None:
        while is_loading:
            statuses.append((await client.get(f"/quote?symbol={next(symbols)}")).status_code)

    async def wait_for_more_responses() -> None:
        expected_count = len(statuses) + 20
        await wait_until(lambda: len(statuses) >= expected_count)

    async with asyncio.TaskGroup() as tasks:
        for _ in range(8):
            tasks.create_task(request_cold_quotes())
        await wait_for_more_responses()
        proxy.stop()
        await wait_for_more_responses()
        await proxy.start()
        await wait_for_more_responses()
        is_loading = False
    await client.get("/quote?symbol=SPY")

    assert set(statuses) == {200}
    assert execute_sql(database_url, "SELECT 1 FROM market_data_cache WHERE symbol = 'SPY'")
