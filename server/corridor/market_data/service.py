"""Quotes and price histories."""

from bisect import bisect_left
from collections.abc import Sequence
from datetime import timedelta

from limits import RateLimitItemPerMinute

from corridor.clock import get_next_new_york_midnight, get_today
from corridor.database import Database
from corridor.errors import ApiError, ErrorCode
from corridor.market_data.cache import CachedValue, ReadThroughCache
from corridor.market_data.provider import LastPrice, MarketDataProvider
from corridor.market_data.repository import CacheRepository
from corridor.market_data.schemas import (
    MAX_HISTORY_DAYS,
    DailyClose,
    PriceHistory,
    Quote,
    QuoteList,
)
from corridor.rate_limit import ClientRateLimiter
from corridor.settings import Settings

MAX_QUOTES_IN_MEMORY = 10_000
MAX_HISTORIES_IN_MEMORY = 256


class MarketDataService:
    def __init__(
        self, settings: Settings, database: Database, provider: MarketDataProvider
    ) -> None:
        self._provider = provider
        quote_ttl = timedelta(seconds=settings.quote_ttl_seconds)
        max_row_count = settings.max_stored_symbols
        rate_limiter = ClientRateLimiter(
            RateLimitItemPerMinute(settings.client_provider_calls_per_minute)
        )
        self._last_prices = ReadThroughCache(
            repository=CacheRepository(database, "quote", LastPrice, max_row_count),
            fetch_values=provider.fetch_last_prices,
            get_expiry=lambda fetched_at: fetched_at + quote_ttl,
            rate_limiter=rate_limiter,
            max_memory_entries=MAX_QUOTES_IN_MEMORY,
        )
        self._histories = ReadThroughCache(
            repository=CacheRepository(database, "history", list[DailyClose], max_row_count),
            fetch_values=self._fetch_histories,
            get_expiry=get_next_new_york_midnight,
            rate_limiter=rate_limiter,
            max_memory_entries=MAX_HISTORIES_IN_MEMORY,
        )

    async def get_quote(self, symbol: str, client_address: str) -> Quote:
        return _build_quote(symbol, await self._last_prices.get_value(symbol, client_address))

    async def list_quotes(self, symbols: Sequence[str], client_address: str) -> QuoteList:
        """Omit symbols that failed. Raise the first failure only if there is no quote at all."""
        quotes: list[Quote] = []
        unknown_symbols: list[str] = []
        errors: list[ApiError] = []
        results = await self._last_prices.get_results(symbols, client_address)
        for symbol, result in results.items():
            if isinstance(result, CachedValue):
                quotes.append(_build_quote(symbol, result))
            elif result.code is ErrorCode.SYMBOL_NOT_FOUND:
                unknown_symbols.append(symbol)
            else:
                errors.append(result)
        if errors and not quotes:
            raise errors[0]
        return QuoteList(quotes=quotes, unknown_symbols=unknown_symbols)

    async def get_history(self, symbol: str, days: int, client_address: str) -> PriceHistory:
        history = await self._histories.get_value(symbol, client_address)
        start = get_today() - timedelta(days=days)
        start_index = bisect_left(history.value, start, key=lambda close: close.date)
        return PriceHistory(
            symbol=symbol,
            closes=history.value[start_index:],
            fetched_at=history.fetched_at,
            is_stale=history.is_stale,
        )

    async def _fetch_histories(self, symbols: Sequence[str]) -> dict[str, list[DailyClose] | None]:
        return {symbol: await self._fetch_history(symbol) for symbol in symbols}

    async def _fetch_history(self, symbol: str) -> list[DailyClose] | None:
        """Fetch the whole series, because a split rewrites every earlier close."""
        start = get_today() - timedelta(days=MAX_HISTORY_DAYS)
        closes = await self._provider.fetch_closes(symbol, start)
        if closes is None:
            return None
        today = get_today()
        close_by_date = {close.date: close for close in closes if close.date < today}
        return [close_by_date[date] for date in sorted(close_by_date)]


def _build_quote(symbol: str, cached: CachedValue[LastPrice]) -> Quote:
    last = cached.value
    change = last.price - last.previous_close
    return Quote(
        symbol=symbol,
        price=last.price,
        change=round(change, 4),
        change_pct=round(100 * change / last.previous_close, 2),
        prev_close=last.previous_close,
        fetched_at=cached.fetched_at,
        traded_at=last.traded_at,
        delay_minutes=last.delay_minutes,
        is_stale=cached.is_stale,
    )
