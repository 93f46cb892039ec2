import json

import httpx
import pytest
import respx

from tests.support.in_process import get_error
from tests.support.replies import ADVICE, THESIS, Json, build_advice, build_completion


async def test_model_receives_thesis_with_date_and_spot(
    client: httpx.AsyncClient, model_route: respx.Route
) -> None:
    await client.post("/ai/advise", json=THESIS | {"symbol": " spy"})

    body = json.loads(model_route.calls.last.request.content)
    assert body["response_format"]["json_schema"]["name"] == "advice"
    assert json.loads(body["messages"][-1]["content"]) == THESIS | {
        "today": "2027-01-13",
        "spot": 550.5,
    }


@pytest.mark.parametrize(
    "advice",
    [
        pytest.param(ADVICE, id="vertical spread"),
        pytest.param(build_advice(("buy", "put", 550)), id="long put"),
        pytest.param(
            build_advice(
                ("buy", "put", 530),
                ("sell", "put", 535),
                ("sell", "call", 565),
                ("buy", "call", 570),
            ),
            id="iron condor",
        ),
    ],
)
async def test_structure_with_capped_risk_is_returned(
    client: httpx.AsyncClient, model_route: respx.Route, advice: Json
) -> None:
    model_route.respond(json=build_completion(advice))

    assert (await client.post("/ai/advise", json=THESIS)).json() == advice


@pytest.mark.parametrize(
    "advice",
    [
        pytest.param(build_advice(("sell", "call", 560)), id="naked call"),
        pytest.param(build_advice(("sell", "put", 540), ("buy", "call", 560)), id="risk reversal"),
        pytest.param(
            build_advice(("buy", "call", 550), ("sell", "call", 560), ("sell", "call", 565)),
            id="ratio spread",
        ),
        pytest.param(build_advice(("buy", "call", 5500)), id="strike far above"),
        pytest.param(build_advice(("buy", "call", 55)), id="strike far below"),
        pytest.param(build_advice(("buy", "stock", 550)), id="not an option"),
        pytest.param(build_advice(), id="no legs"),
        pytest.param({"structures": []}, id="no structures"),
    ],
)
async def test_invalid_structure_is_rejected(
    client: httpx.AsyncClient, model_route: respx.Route, advice: Json
) -> None:
    model_route.respond(json=build_completion(advice))

    assert get_error(await client.post("/ai/advise", json=THESIS)) == (502, "ai_invalid_reply")


async def test_unknown_symbol_does_not_reach_model(
    client: httpx.AsyncClient, model_route: respx.Route
) -> None:
    response = await client.post("/ai/advise", json=THESIS | {"symbol": "ZZZZ"})

    assert get_error(response) == (404, "symbol_not_found")
    assert not model_route.called
