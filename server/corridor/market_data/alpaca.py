"""The adapter for Alpaca Market Data v2."""

import asyncio
import logging
import re
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import date, timedelta
from typing import Any

import httpx
from pydantic import TypeAdapter, ValidationError

from corridor.clock import get_current_time, get_new_york_date
from corridor.errors import ApiError, ErrorCode
from corridor.market_data.alpaca_schemas import BarsPage, Snapshot
from corridor.market_data.provider import LastPrice
from corridor.market_data.schemas import DailyClose
from corridor.settings import Settings

logger = logging.getLogger(__name__)

MAX_PAGE_SIZE = 10_000
MAX_PAGE_COUNT = 50
RATE_LIMIT_WINDOW_SECONDS = 60
DELAYED_FEED_MINUTES = 15

_SNAPSHOTS_ADAPTER = TypeAdapter(dict[str, dict[str, Any] | None])
_INVALID_SYMBOL_MESSAGE = re.compile(r"invalid symbol: ([A-Z0-9.]*[A-Z0-9])")
_LISTED_SYMBOL_FORMAT = re.compile(r"[A-Z]{1,5}(\.[A-Z])?")


class AlpacaProvider:
    """Implements `MarketDataProvider`."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._paused_until = get_current_time()
        self._http = httpx.AsyncClient(
            base_url=str(settings.alpaca_base_url),
            headers={
                "APCA-API-KEY-ID": settings.alpaca_api_key_id.get_secret_value(),
                "APCA-API-SECRET-KEY": settings.alpaca_api_secret_key.get_secret_value(),
            },
            timeout=None,  # _translate_errors sets one deadline for all requests of a call.
        )

    async def aclose(self) -> None:
        await self._http.aclose()

    async def fetch_last_prices(self, symbols: Sequence[str]) -> dict[str, LastPrice | None]:
        async with self._translate_errors():
            snapshots = await self._fetch_snapshots(symbols)
        delay_minutes = (
            DELAYED_FEED_MINUTES if self._settings.alpaca_quote_feed == "delayed_sip" else 0
        )
        last_prices: dict[str, LastPrice | None] = {}
        for symbol in symbols:
            try:
                snapshot = Snapshot.model_validate(snapshots.get(symbol) or {})
                last_prices[symbol] = _read_last_price(snapshot, delay_minutes)
            except ValueError as error:
                logger.warning("Unusable snapshot for %s: %s", symbol, error)
        return last_prices

    async def fetch_closes(self, symbol: str, start: date) -> list[DailyClose] | None:
        # Without `end`, the provider stops at the newest time that the subscription permits.
        parameters = {
            "symbols": symbol,
            "timeframe": "1Day",
            "start": start.isoformat(),
            "adjustment": "split",
            "feed": self._settings.alpaca_history_feed,
            "limit": str(MAX_PAGE_SIZE),
        }
        closes: list[DailyClose] = []
        async with self._translate_errors():
            for _ in range(MAX_PAGE_COUNT):
                response = await self._send_request("/v2/stocks/bars", parameters)
                if _find_rejected_symbol(response) == symbol:
                    return None
                page = BarsPage.model_validate_json(response.raise_for_status().content)
                bars = (page.bars or {}).get(symbol) or []
                closes += [
                    DailyClose(get_new_york_date(bar.time), bar.close) for bar in bars if bar.close
                ]
                if not page.next_page_token:
                    return closes or None
                parameters["page_token"] = page.next_page_token
        raise _build_provider_error(f"sent more than {MAX_PAGE_COUNT} pages")

    async def _fetch_snapshots(self, symbols: Sequence[str]) -> dict[str, dict[str, Any] | None]:
        response = await self._request_snapshots(symbols)
        rejected_symbol = _find_rejected_symbol(response)
        if rejected_symbol in symbols:
            # The provider fails the batch and names only the first symbol that it rejects.
            # Dropping every doubtful symbol at once limits the cost to one more request.
            remaining_symbols = [
                symbol
                for symbol in symbols
                if symbol != rejected_symbol and _LISTED_SYMBOL_FORMAT.fullmatch(symbol)
            ]
            if not remaining_symbols:
                return {}
            response = await self._request_snapshots(remaining_symbols)
        return _SNAPSHOTS_ADAPTER.validate_json(response.raise_for_status().content)

    async def _request_snapshots(self, symbols: Sequence[str]) -> httpx.Response:
        parameters = {"symbols": ",".join(symbols), "feed": self._settings.alpaca_quote_feed}
        return await self._send_request("/v2/stocks/snapshots", parameters)

    async def _send_request(self, path: str, parameters: dict[str, str]) -> httpx.Response:
        """GET `path`. After a 429, raise `rate_limited` without a request until the reset."""
        if get_current_time() >= self._paused_until:
            response = await self._http.get(path, params=parameters)
            if response.status_code != httpx.codes.TOO_MANY_REQUESTS:
                return response
            self._paused_until = get_current_time() + _read_reset_delay(response)
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            "The market data provider's rate limit is reached",
            retry_at=self._paused_until,
        )

    @asynccontextmanager
    async def _translate_errors(self) -> AsyncIterator[None]:
        """Apply the deadline, and replace exceptions whose text can quote a key or a reply."""
        timeout_seconds = self._settings.provider_timeout_seconds
        try:
            async with asyncio.timeout(timeout_seconds):
                yield
        except TimeoutError:
            message = f"The market data provider did not answer within {timeout_seconds:g} s"
            raise ApiError(ErrorCode.PROVIDER_TIMEOUT, message) from None
        except httpx.HTTPStatusError as error:
            raise _build_provider_error(f"returned HTTP {error.response.status_code}") from None
        except httpx.HTTPError as error:
            raise _build_provider_error(f"is unreachable ({type(error).__name__})") from None
        except ValidationError:
            raise _build_provider_error("sent a malformed reply") from None


def _build_provider_error(cause: str) -> ApiError:
    return ApiError(ErrorCode.PROVIDER_ERROR, f"The market data provider {cause}")


def _find_rejected_symbol(response: httpx.Response) -> str | None:
    if response.status_code != httpx.codes.BAD_REQUEST:
        return None
    match = _INVALID_SYMBOL_MESSAGE.search(response.text)
    return match[1] if match else None


def _read_reset_delay(response: httpx.Response) -> timedelta:
    """Return the time until X-RateLimit-Reset, clamped in case the two clocks differ."""
    try:
        seconds = int(response.headers["X-RateLimit-Reset"]) - get_current_time().timestamp()
    except (KeyError, ValueError):
        seconds = RATE_LIMIT_WINDOW_SECONDS
    return timedelta(seconds=min(max(seconds, 1), RATE_LIMIT_WINDOW_SECONDS))


def _read_last_price(snapshot: Snapshot, delay_minutes: int) -> LastPrice | None:
    """Return None if `snapshot` is empty. Raise ValueError if it is incomplete."""
    trade, daily_bar = snapshot.latest_trade, snapshot.daily_bar
    if trade is None and daily_bar is None:
        return None
    if trade is None or daily_bar is None:
        raise ValueError("latestTrade or dailyBar is missing")
    # Before the open, dailyBar is still the previous session.
    is_pre_market = get_new_york_date(trade.time) > get_new_york_date(daily_bar.time)
    previous_bar = daily_bar if is_pre_market else snapshot.prev_daily_bar
    if previous_bar is None or not previous_bar.close:
        raise ValueError("the previous session's close is missing")
    return LastPrice(trade.price, previous_bar.close, trade.time, delay_minutes)
