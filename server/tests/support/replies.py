"""Upstream replies, in the shapes of Alpaca's and the Chat Completions API references."""

import json
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

import httpx

Json = dict[str, Any]

PARSED_PROMPT: Json = {
    "symbol": "SPY",
    "target": None,
    "rangeLow": 540,
    "rangeHigh": 560,
    "days": 18,
    "movePct": None,
}
THESIS: Json = {
    "symbol": "SPY",
    "scenario": "aboveResistance",
    "levels": [560],
    "days": 30,
    "hv30": 0.2,
}


def build_bar(day: date, close: object) -> Json:
    midnight = datetime.combine(day, time.min, ZoneInfo("America/New_York")).astimezone(UTC)
    timestamp = midnight.strftime("%Y-%m-%dT%H:%M:%SZ")
    return {"t": timestamp, "o": 1, "h": 2, "l": 0.5, "c": close, "v": 41_000, "n": 380, "vw": 1.5}


def build_bars(closes: Sequence[float], last_day: date = date(2027, 1, 12)) -> list[Json]:
    """Return one bar per calendar day, oldest first, ending on `last_day`."""
    first_day = last_day - timedelta(days=len(closes) - 1)
    return [build_bar(first_day + timedelta(days=i), close) for i, close in enumerate(closes)]


def build_bars_page(bars: list[Json], token: str | None = None, symbol: str = "SPY") -> Json:
    return {"bars": {symbol: bars}, "next_page_token": token}


def build_snapshot(
    price: object = 550.5, traded_at: str = "2027-01-13T14:45:11.123456789Z"
) -> Json:
    """Return a snapshot whose sessions close at 549 on January 13 and 545 on January 12."""
    return {
        "latestTrade": {"t": traded_at, "p": price, "s": 160, "x": "Q", "i": 1011, "z": "C"},
        "dailyBar": build_bar(date(2027, 1, 13), 549),
        "prevDailyBar": build_bar(date(2027, 1, 12), 545),
    }


def answer_snapshots(request: httpx.Request) -> httpx.Response:
    """Answer for every requested symbol except those that start with "ZZ"."""
    symbols = request.url.params["symbols"].split(",")
    known_symbols = [symbol for symbol in symbols if not symbol.startswith("ZZ")]
    return httpx.Response(200, json=dict.fromkeys(known_symbols, build_snapshot()))


def build_completion(
    content: Json | str | None, finish_reason: str | None = "stop", refusal: str | None = None
) -> Json:
    text = json.dumps(content) if isinstance(content, dict) else content
    message = {"role": "assistant", "content": text, "refusal": refusal}
    return {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }


def build_advice(*legs: tuple[str, str, float]) -> Json:
    leg_objects = [dict(zip(("side", "optionType", "strike"), leg, strict=True)) for leg in legs]
    return {"structures": [{"name": "Spread", "legs": leg_objects, "rationale": "Capped risk."}]}


ADVICE = build_advice(("buy", "call", 550), ("sell", "call", 560))
