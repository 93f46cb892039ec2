from datetime import timedelta

import httpx
import pytest
import respx
from time_machine import Traveller

from tests.support.in_process import NOW, BlockedUpstream, StartClient, get_error
from tests.support.replies import answer_snapshots

Fault = httpx.Response | Exception

FAULTS = {
    "down": httpx.ConnectError("Connection refused"),
    "connection dropped": httpx.RemoteProtocolError("Incomplete body"),
    "401": httpx.Response(401, html="<h1>401 Authorization Required</h1>"),
    "403": httpx.Response(403, json={"message": "subscription does not permit"}),
    "400": httpx.Response(400, json={"message": "invalid feed"}),
    "404": httpx.Response(404, json={"message": "Not Found"}),
    "500": httpx.Response(500),
    "HTML body": httpx.Response(200, html="<h1>Maintenance</h1>"),
    "truncated JSON": httpx.Response(200, content=b'{"bars":{"SPY":[{"c":54'),
    "unexpected JSON": httpx.Response(200, json={"message": "Try again"}),
}

for_each_path = pytest.mark.parametrize("path", ["/quote?symbol=SPY", "/history?symbol=SPY"])
for_each_fault = pytest.mark.parametrize("fault", FAULTS.values(), ids=FAULTS)


def inject_fault(upstream: respx.MockRouter, fault: Fault) -> None:
    for route in upstream.routes:
        if isinstance(fault, Exception):
            route.mock(side_effect=fault)
        else:
            route.mock(return_value=fault)


def build_rate_limit_reply(reset_seconds: int) -> httpx.Response:
    reset_time = int(NOW.timestamp()) + reset_seconds
    return httpx.Response(429, headers={"X-RateLimit-Reset": str(reset_time)})


@for_each_path
@for_each_fault
async def test_fault_without_stored_copy_is_provider_error(
    client: httpx.AsyncClient, upstream: respx.MockRouter, path: str, fault: Fault
) -> None:
    inject_fault(upstream, fault)

    assert get_error(await client.get(path)) == (502, "provider_error")


@for_each_path
@pytest.mark.parametrize("fault", [*FAULTS.values(), httpx.Response(429)], ids=[*FAULTS, "429"])
async def test_fault_serves_stored_copy_and_leaves_it_intact(
    start_client: StartClient, upstream: respx.MockRouter, clock: Traveller, path: str, fault: Fault
) -> None:
    client = await start_client()
    expected = (await client.get(path)).json() | {"isStale": True}
    clock.shift(timedelta(days=1))
    inject_fault(upstream, fault)

    assert (await client.get(path)).json() == expected
    assert (await (await start_client()).get(path)).json() == expected


@for_each_path
async def test_slow_provider_times_out(
    start_client: StartClient, upstream: respx.MockRouter, path: str
) -> None:
    client = await start_client(provider_timeout_seconds=0.05)
    for route in upstream.routes:
        route.mock(side_effect=BlockedUpstream().hold_request)

    assert get_error(await client.get(path)) == (504, "provider_timeout")


async def test_slow_provider_serves_stored_copy(
    start_client: StartClient, snapshots_route: respx.Route, clock: Traveller
) -> None:
    await (await start_client()).get("/quote?symbol=SPY")
    clock.shift(timedelta(minutes=1))
    snapshots_route.mock(side_effect=BlockedUpstream().hold_request)
    client = await start_client(provider_timeout_seconds=0.05)

    assert (await client.get("/quote?symbol=SPY")).json()["isStale"] is True


async def test_failed_call_is_not_repeated_for_each_request(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    snapshots_route.respond(500)

    for _ in range(10):
        await client.get("/quote?symbol=SPY")

    assert snapshots_route.call_count == 1


async def test_quote_recovers_after_failure(
    client: httpx.AsyncClient, snapshots_route: respx.Route, clock: Traveller
) -> None:
    snapshots_route.respond(500)
    await client.get("/quote?symbol=SPY")
    snapshots_route.mock(side_effect=answer_snapshots)
    clock.shift(timedelta(seconds=5))

    assert (await client.get("/quote?symbol=SPY")).json()["isStale"] is False


@for_each_path
@pytest.mark.parametrize(
    ("reply", "expected_seconds"),
    [
        pytest.param(build_rate_limit_reply(25), "25", id="reset time"),
        pytest.param(build_rate_limit_reply(-25), "1", id="reset time in the past"),
        pytest.param(build_rate_limit_reply(9000), "60", id="reset time beyond the window"),
        pytest.param(httpx.Response(429), "60", id="no reset time"),
    ],
)
async def test_rate_limit_without_stored_copy_gives_retry_time(
    client: httpx.AsyncClient,
    upstream: respx.MockRouter,
    path: str,
    reply: httpx.Response,
    expected_seconds: str,
) -> None:
    inject_fault(upstream, reply)

    response = await client.get(path)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == expected_seconds


async def test_rate_limit_stops_all_provider_calls(
    client: httpx.AsyncClient, upstream: respx.MockRouter, clock: Traveller
) -> None:
    inject_fault(upstream, build_rate_limit_reply(25))
    await client.get("/quote?symbol=SPY")
    clock.shift(timedelta(seconds=24))

    for path in ("/quote?symbol=SPY", "/quotes?symbols=CORN,WEAT", "/history?symbol=QQQ"):
        assert get_error(await client.get(path)) == (429, "rate_limited")
    assert upstream.calls.call_count == 1


async def test_provider_calls_resume_at_reset_time(
    client: httpx.AsyncClient, snapshots_route: respx.Route, clock: Traveller
) -> None:
    snapshots_route.mock(return_value=build_rate_limit_reply(25))
    await client.get("/quote?symbol=SPY")
    snapshots_route.mock(side_effect=answer_snapshots)
    clock.shift(timedelta(seconds=25))

    assert (await client.get("/quote?symbol=SPY")).status_code == 200
