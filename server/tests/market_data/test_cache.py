import asyncio
from datetime import timedelta

import httpx
import pytest
import respx
from time_machine import Traveller

from corridor.database import POOL_SIZE
from tests.support.database import execute_sql
from tests.support.in_process import (
    BlockedUpstream,
    StartApp,
    StartClient,
    create_client,
    get_error,
    send_prompt,
    wait_until,
)
from tests.support.replies import build_snapshot


@pytest.mark.parametrize(
    ("symbol", "age_seconds", "expected_call_count"),
    [("SPY", 14, 1), ("SPY", 15, 2), ("ZZZZ", 299, 1), ("ZZZZ", 300, 2)],
)
async def test_answer_is_cached_until_it_expires(
    client: httpx.AsyncClient,
    snapshots_route: respx.Route,
    clock: Traveller,
    symbol: str,
    age_seconds: int,
    expected_call_count: int,
) -> None:
    await client.get(f"/quote?symbol={symbol}")
    clock.shift(timedelta(seconds=age_seconds))
    await client.get(f"/quote?symbol={symbol}")

    assert snapshots_route.call_count == expected_call_count


@pytest.mark.parametrize("path", ["/quote?symbol=SPY", "/quote?symbol=ZZZZ", "/history?symbol=SPY"])
async def test_workers_share_answers(
    start_client: StartClient, upstream: respx.MockRouter, path: str
) -> None:
    first_response = await (await start_client()).get(path)
    second_response = await (await start_client()).get(path)

    assert second_response.json() == first_response.json()
    assert upstream.calls.call_count == 1


async def test_symbol_without_quote_keeps_its_history(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    snapshots_route.respond(json={})
    await client.get("/quote?symbol=SPY")

    assert (await client.get("/history?symbol=SPY")).status_code == 200


async def test_invalid_stored_row_is_fetched_again(
    start_client: StartClient, database_url: str
) -> None:
    await (await start_client()).get("/quote?symbol=SPY")
    execute_sql(database_url, """UPDATE market_data_cache SET payload = '{"price": "?"}'""")

    assert (await (await start_client()).get("/quote?symbol=SPY")).json()["price"] == 550.5


@pytest.mark.parametrize("path", ["/quote?symbol=SPY", "/history?symbol=SPY"])
async def test_concurrent_cold_requests_make_one_provider_call(
    client: httpx.AsyncClient, upstream: respx.MockRouter, path: str
) -> None:
    responses = await asyncio.gather(*(client.get(path) for _ in range(500)))

    assert {response.status_code for response in responses} == {200}
    assert upstream.calls.call_count == 1


@pytest.mark.parametrize("client_count", [5, 50])
async def test_provider_calls_do_not_depend_on_client_count(
    start_app: StartApp, snapshots_route: respx.Route, clock: Traveller, client_count: int
) -> None:
    app = await start_app()
    clients = [create_client(app, f"198.51.100.{index}") for index in range(client_count)]

    for _ in range(4):
        await asyncio.gather(*(client.get("/quotes?symbols=SPY,CORN") for client in clients))
        clock.shift(timedelta(seconds=15))

    assert snapshots_route.call_count == 4


async def test_cancelled_request_does_not_cancel_shared_provider_call(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    provider = BlockedUpstream()
    snapshots_route.mock(side_effect=provider.hold_request)
    first_request = asyncio.create_task(client.get("/quote?symbol=SPY"))
    await wait_until(lambda: provider.request_count == 1)

    first_request.cancel()
    provider.release(httpx.Response(200, json={"SPY": build_snapshot()}))

    assert (await client.get("/quote?symbol=SPY")).status_code == 200
    assert provider.request_count == 1


@pytest.mark.parametrize("slow_upstream", ["provider", "model"])
async def test_slow_upstream_blocks_neither_cached_requests_nor_database(
    start_client: StartClient, upstream: respx.MockRouter, slow_upstream: str
) -> None:
    client = await start_client(client_ai_calls_per_minute=100)
    await client.get("/quote?symbol=SPY")
    blocked = BlockedUpstream()
    for route in upstream.routes:
        route.mock(side_effect=blocked.hold_request)
    slow_requests = [
        asyncio.create_task(
            client.get(f"/quote?symbol=A{index}")
            if slow_upstream == "provider"
            else send_prompt(client)
        )
        for index in range(3 * POOL_SIZE)
    ]
    await wait_until(lambda: blocked.request_count == len(slow_requests))

    assert (await client.get("/quote?symbol=SPY")).status_code == 200
    assert (await client.get("/health")).status_code == 200
    assert not any(request.done() for request in slow_requests)

    blocked.release(httpx.Response(500))
    assert {response.status_code for response in await asyncio.gather(*slow_requests)} == {502}


async def test_symbol_flood_spends_only_that_clients_allowance(
    start_app: StartApp, snapshots_route: respx.Route
) -> None:
    app = await start_app(client_provider_calls_per_minute=5)
    flooding_client = create_client(app, "198.51.100.66")

    for batch_index in range(100):
        symbols = ",".join(f"ZZ{batch_index}X{index}" for index in range(20))
        response = await flooding_client.get("/quotes", params={"symbols": symbols})

    assert get_error(response) == (429, "rate_limited")
    assert snapshots_route.call_count == 5
    assert (await create_client(app).get("/quote?symbol=SPY")).status_code == 200


async def test_limited_client_does_not_block_same_symbol_for_others(start_app: StartApp) -> None:
    app = await start_app(client_provider_calls_per_minute=1)
    limited_client = create_client(app, "198.51.100.66")
    await limited_client.get("/quote?symbol=CORN")

    assert get_error(await limited_client.get("/quote?symbol=SPY")) == (429, "rate_limited")
    assert (await create_client(app).get("/quote?symbol=SPY")).status_code == 200


async def test_limited_client_still_gets_stored_quotes(
    start_client: StartClient, clock: Traveller
) -> None:
    client = await start_client(client_provider_calls_per_minute=1)
    await client.get("/quote?symbol=SPY")

    assert (await client.get("/quote?symbol=SPY")).json()["isStale"] is False
    clock.shift(timedelta(seconds=15))
    assert (await client.get("/quote?symbol=SPY")).json()["isStale"] is True


async def test_table_keeps_newest_rows_of_known_and_unknown_symbols(
    start_client: StartClient, database_url: str, clock: Traveller
) -> None:
    client = await start_client(max_stored_symbols=2)

    for symbol in ("A", "B", "C", "ZZA", "ZZB", "ZZC", "ZZD"):
        await client.get(f"/quote?symbol={symbol}")
        clock.shift(timedelta(seconds=1))

    rows = execute_sql(database_url, "SELECT symbol FROM market_data_cache ORDER BY symbol")
    assert rows == [("B",), ("C",), ("ZZC",), ("ZZD",)]


async def test_memory_evicts_least_recently_used_quote(
    start_client: StartClient,
    snapshots_route: respx.Route,
    database_url: str,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr("corridor.market_data.service.MAX_QUOTES_IN_MEMORY", 2)
    client = await start_client()
    for symbol in ("A", "B", "C"):
        await client.get(f"/quote?symbol={symbol}")
    execute_sql(database_url, "DELETE FROM market_data_cache")

    await client.get("/quotes?symbols=C,A")

    assert snapshots_route.calls.last.request.url.params["symbols"] == "A"
