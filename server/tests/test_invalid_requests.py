from collections.abc import AsyncIterator

import httpx
import pytest
import respx

from tests.support.in_process import get_error
from tests.support.replies import THESIS, Json

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("path", "parameter_name"),
    [
        ("/quote", "symbol"),
        ("/quote?symbol=", "symbol"),
        ("/quote?symbol=ABCDEFGHIJK", "symbol"),
        ("/quote?symbol=SPY,QQQ", "symbol"),
        ("/quote?symbol=S%20P", "symbol"),
        ("/quote?symbol=SPY%00", "symbol"),
        ("/quote?symbol=stra%C3%9Fe", "symbol"),
        ("/quotes?symbols=SPY,,QQQ", "symbols"),
        ("/quotes?symbols=" + ",".join(["SPY"] * 21), "symbols"),
        ("/history?symbol=..&days=120", "symbol"),
        ("/history?symbol=SPY&days=0", "days"),
        ("/history?symbol=SPY&days=3661", "days"),
        ("/history?symbol=SPY&days=ten", "days"),
    ],
)
async def test_invalid_query_names_parameter_and_does_not_reach_provider(
    client: httpx.AsyncClient, upstream: respx.MockRouter, path: str, parameter_name: str
) -> None:
    response = await client.get(path)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{parameter_name}: ")
    assert not upstream.calls


@pytest.mark.parametrize(
    ("path", "body", "field_name"),
    [
        ("/ai/parse", {}, "text"),
        ("/ai/parse", {"text": "  "}, "text"),
        ("/ai/parse", {"text": "x" * 501}, "text"),
        ("/ai/advise", THESIS | {"scenario": "sideways"}, "scenario"),
        ("/ai/advise", THESIS | {"levels": [0]}, "levels"),
        ("/ai/advise", THESIS | {"levels": [540, 560]}, "levels"),
        ("/ai/advise", THESIS | {"scenario": "inRange"}, "levels"),
        ("/ai/advise", THESIS | {"scenario": "inRange", "levels": [560, 540]}, "levels"),
        ("/ai/advise", THESIS | {"days": 61}, "days"),
        ("/ai/advise", THESIS | {"hv30": 0}, "hv30"),
    ],
)
async def test_invalid_body_names_field_and_does_not_reach_model(
    client: httpx.AsyncClient, upstream: respx.MockRouter, path: str, body: Json, field_name: str
) -> None:
    response = await client.post(path, json=body)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{field_name}: ")
    assert not upstream.calls


@pytest.mark.parametrize(
    "content", [b"", b'{"text": ', b"\xff\xfe\xfd", b'{"text": "\\ud800"}', b"[" * 4000]
)
async def test_undecodable_body_is_invalid(client: httpx.AsyncClient, content: bytes) -> None:
    response = await client.post("/ai/parse", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_oversized_body_is_rejected_before_its_end(client: httpx.AsyncClient) -> None:
    chunks = iter([b" " * 1024] * 1000)

    async def stream_body() -> AsyncIterator[bytes]:
        for chunk in chunks:
            yield chunk

    response = await client.post("/ai/parse", content=stream_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert len(list(chunks)) > 900


async def test_unknown_route_is_not_an_unknown_symbol(client: httpx.AsyncClient) -> None:
    assert get_error(await client.get("/prices")) == (404, "route_not_found")


async def test_wrong_method_is_reported(client: httpx.AsyncClient) -> None:
    assert get_error(await client.post("/quote")) == (405, "method_not_allowed")
