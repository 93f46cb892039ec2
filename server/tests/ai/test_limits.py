import asyncio
from collections import Counter
from datetime import timedelta

import pytest
import respx
from time_machine import Traveller

from tests.support.in_process import StartApp, StartClient, create_client, get_error, send_prompt
from tests.support.replies import THESIS


@pytest.mark.parametrize(
    ("setting", "expected_seconds"),
    [("client_ai_calls_per_minute", "60"), ("client_ai_calls_per_day", "86400")],
)
async def test_both_routes_count_against_client_limit(
    start_client: StartClient, model_route: respx.Route, setting: str, expected_seconds: str
) -> None:
    client = await start_client(**{setting: 1})
    await send_prompt(client)

    response = await client.post("/ai/advise", json=THESIS)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == expected_seconds
    assert model_route.call_count == 1


async def test_client_limit_resets(start_client: StartClient, clock: Traveller) -> None:
    client = await start_client(client_ai_calls_per_minute=1)
    await send_prompt(client)
    clock.shift(timedelta(seconds=60))

    assert (await send_prompt(client)).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("198.51.100.1", "198.51.100.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 200),
    ],
)
async def test_client_is_an_ipv4_address_or_ipv6_prefix(
    start_app: StartApp, first_address: str, second_address: str, expected_status: int
) -> None:
    app = await start_app(client_ai_calls_per_minute=1)
    await send_prompt(create_client(app, first_address))

    assert (await send_prompt(create_client(app, second_address))).status_code == expected_status


async def test_concurrent_workers_share_daily_budget(
    start_client: StartClient, model_route: respx.Route
) -> None:
    clients = [await start_client(ai_daily_budget=5) for _ in range(2)]

    responses = await asyncio.gather(*(send_prompt(client) for client in clients * 6))

    assert Counter(map(get_error, responses)) == {(200, None): 5, (503, "ai_budget_exhausted"): 7}
    assert model_route.call_count == 5


async def test_advice_counts_against_daily_budget(start_client: StartClient) -> None:
    client = await start_client(ai_daily_budget=1)
    await client.post("/ai/advise", json=THESIS)

    assert get_error(await send_prompt(client)) == (503, "ai_budget_exhausted")


@pytest.mark.parametrize(
    ("later_time", "expected_status"),
    [("2027-01-14T04:59:59Z", 503), ("2027-01-14T05:00:00Z", 200)],
)
async def test_daily_budget_resets_at_new_york_midnight(
    start_client: StartClient, clock: Traveller, later_time: str, expected_status: int
) -> None:
    client = await start_client(ai_daily_budget=1)
    await send_prompt(client)
    clock.move_to(later_time)

    assert (await send_prompt(client)).status_code == expected_status
