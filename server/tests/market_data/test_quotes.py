from datetime import date

import httpx
import pytest
import respx

from tests.support.in_process import StartClient, get_error
from tests.support.replies import Json, answer_snapshots, build_bar, build_snapshot


async def test_quote_reports_change_from_previous_close(client: httpx.AsyncClient) -> None:
    response = await client.get("/quote?symbol=SPY")

    assert response.json() == {
        "symbol": "SPY",
        "price": 550.5,
        "change": 5.5,
        "changePct": 1.01,
        "prevClose": 545,
        "fetchedAt": "2027-01-13T15:00:00Z",
        "tradedAt": "2027-01-13T14:45:11Z",
        "delayMinutes": 15,
        "isStale": False,
    }


async def test_provider_request_has_keys_and_feed(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    await client.get("/quote?symbol=SPY")

    request = snapshots_route.calls.last.request
    assert dict(request.url.params) == {"symbols": "SPY", "feed": "delayed_sip"}
    assert request.headers["APCA-API-KEY-ID"] == "key-id"
    assert request.headers["APCA-API-SECRET-KEY"] == "secret-key"


async def test_real_time_feed_has_no_delay(start_client: StartClient) -> None:
    client = await start_client(alpaca_quote_feed="sip")

    assert (await client.get("/quote?symbol=SPY")).json()["delayMinutes"] == 0


@pytest.mark.parametrize(
    ("traded_at", "expected_close"),
    [
        pytest.param("2027-01-14T00:30:00Z", 545, id="after hours, next date in UTC"),
        pytest.param("2027-01-14T13:02:00Z", 549, id="pre-market"),
    ],
)
async def test_previous_close_follows_new_york_date_of_trade(
    client: httpx.AsyncClient, snapshots_route: respx.Route, traded_at: str, expected_close: float
) -> None:
    snapshots_route.respond(json={"SPY": build_snapshot(traded_at=traded_at)})

    assert (await client.get("/quote?symbol=SPY")).json()["prevClose"] == expected_close


@pytest.mark.parametrize("typed_symbol", ["brk.b", "BRK-B", "BRK/B", " $brk-b "])
async def test_typed_class_share_gives_same_quote(
    client: httpx.AsyncClient, snapshots_route: respx.Route, typed_symbol: str
) -> None:
    response = await client.get("/quote", params={"symbol": typed_symbol})

    assert snapshots_route.calls.last.request.url.params["symbols"] == "BRK.B"
    assert response.json() == (await client.get("/quote?symbol=BRK.B")).json()


@pytest.mark.parametrize("body", [{}, {"SPY": None}, {"SPY": {"latestTrade": None}}])
async def test_unknown_symbol_is_not_found(
    client: httpx.AsyncClient, snapshots_route: respx.Route, body: Json
) -> None:
    snapshots_route.respond(json=body)

    assert get_error(await client.get("/quote?symbol=SPY")) == (404, "symbol_not_found")


@pytest.mark.parametrize(
    "snapshot",
    [
        pytest.param(build_snapshot(price=0), id="zero price"),
        pytest.param(build_snapshot(price=-1), id="negative price"),
        pytest.param(build_snapshot(price="NaN"), id="text price"),
        pytest.param(build_snapshot(price=True), id="boolean price"),
        pytest.param(build_snapshot(traded_at="yesterday"), id="malformed time"),
        pytest.param(build_snapshot(traded_at="0001-01-01T00:00:00Z"), id="zero time"),
        pytest.param(build_snapshot() | {"latestTrade": None}, id="no trade"),
        pytest.param(build_snapshot() | {"prevDailyBar": None}, id="no previous bar"),
        pytest.param(
            build_snapshot() | {"prevDailyBar": build_bar(date(2027, 1, 12), 0)},
            id="zero previous close",
        ),
    ],
)
async def test_unusable_snapshot_is_provider_error(
    client: httpx.AsyncClient, snapshots_route: respx.Route, snapshot: Json
) -> None:
    snapshots_route.respond(json={"SPY": snapshot})

    assert get_error(await client.get("/quote?symbol=SPY")) == (502, "provider_error")


async def test_list_makes_one_provider_call(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    body = (await client.get("/quotes?symbols=spy, ZZZZ,CORN,SPY")).json()

    assert [quote["symbol"] for quote in body["quotes"]] == ["SPY", "CORN"]
    assert body["unknownSymbols"] == ["ZZZZ"]
    assert snapshots_route.call_count == 1


async def test_list_fetches_only_uncached_symbols(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    await client.get("/quote?symbol=SPY")
    await client.get("/quotes?symbols=SPY,CORN")

    assert snapshots_route.calls.last.request.url.params["symbols"] == "CORN"


async def test_list_omits_symbol_with_unusable_snapshot(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    snapshots_route.respond(json={"SPY": build_snapshot(), "CORN": build_snapshot(price=0)})

    body = (await client.get("/quotes?symbols=SPY,CORN")).json()

    assert [quote["symbol"] for quote in body["quotes"]] == ["SPY"]
    assert body["unknownSymbols"] == []


async def test_list_without_any_quote_reports_provider_failure(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    snapshots_route.respond(500)

    assert get_error(await client.get("/quotes?symbols=SPY,CORN")) == (502, "provider_error")


async def test_symbols_that_provider_rejects_do_not_fail_list(
    client: httpx.AsyncClient, snapshots_route: respx.Route
) -> None:
    def reject_digits(request: httpx.Request) -> httpx.Response:
        for symbol in request.url.params["symbols"].split(","):
            if not symbol.isalpha():
                return httpx.Response(400, json={"message": f"invalid symbol: {symbol}"})
        return answer_snapshots(request)

    snapshots_route.mock(side_effect=reject_digits)

    body = (await client.get("/quotes?symbols=A1,SPY,A2,A3")).json()

    assert [quote["symbol"] for quote in body["quotes"]] == ["SPY"]
    assert body["unknownSymbols"] == ["A1", "A2", "A3"]
    assert snapshots_route.call_count == 2
