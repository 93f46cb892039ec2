"""A read-through cache of one dataset: process memory, then PostgreSQL, then the provider."""

import logging
from collections.abc import Awaitable, Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, TypeVar

from cachetools import LRUCache, TLRUCache

from corridor.clock import get_current_time
from corridor.errors import ApiError, ErrorCode
from corridor.market_data.repository import CacheEntry, CacheRepository
from corridor.market_data.single_flight import SingleFlight
from corridor.rate_limit import ClientRateLimiter

logger = logging.getLogger(__name__)

UNKNOWN_SYMBOL_TTL = timedelta(minutes=5)
FAILURE_TTL = timedelta(seconds=5)
MAX_FAILURE_COUNT = 10_000

T = TypeVar("T")


@dataclass(frozen=True, slots=True)
class CachedValue(Generic[T]):
    value: T
    fetched_at: datetime
    is_stale: bool


class ReadThroughCache(Generic[T]):
    """Serves fresh values, and expired ones if they cannot be refreshed.

    `fetch_values` maps a symbol to None if it is unknown, and omits it if its data is unusable.
    `get_expiry` maps the time of a fetch to the time at which its value expires.
    A database failure is a cache miss.
    """

    def __init__(
        self,
        *,
        repository: CacheRepository[T],
        fetch_values: Callable[[Sequence[str]], Awaitable[Mapping[str, T | None]]],
        get_expiry: Callable[[datetime], datetime],
        rate_limiter: ClientRateLimiter,
        max_memory_entries: int,
    ) -> None:
        self._repository = repository
        self._fetch_values = fetch_values
        self._get_expiry = get_expiry
        self._rate_limiter = rate_limiter
        self._entries: LRUCache[str, CacheEntry[T]] = LRUCache(max_memory_entries)
        self._failures: TLRUCache[str, ApiError, datetime] = TLRUCache(
            MAX_FAILURE_COUNT,
            ttu=lambda _symbol, error, now: error.retry_at or now + FAILURE_TTL,
            timer=get_current_time,
        )
        self._database_reads = SingleFlight(self._read_from_database)
        self._provider_calls = SingleFlight(self._fetch_from_provider)

    async def get_value(self, symbol: str, client_address: str) -> CachedValue[T]:
        result = (await self.get_results([symbol], client_address))[symbol]
        if isinstance(result, ApiError):
            raise result
        return result

    async def get_results(
        self, symbols: Sequence[str], client_address: str
    ) -> dict[str, CachedValue[T] | ApiError]:
        """Map each symbol to its value, or to the error that explains why it has none."""
        errors: dict[str, ApiError] = {}
        if expired_symbols := self._list_expired(symbols):
            errors = await self._refresh_entries(expired_symbols, client_address)
        return {symbol: self._build_result(symbol, errors.get(symbol)) for symbol in symbols}

    async def _refresh_entries(
        self, symbols: Sequence[str], client_address: str
    ) -> dict[str, ApiError]:
        """Refresh `symbols`, and return the error of each one that is still expired."""
        errors = self._get_failures(symbols)
        symbols = [symbol for symbol in symbols if symbol not in errors]
        await self._database_reads.run_once(symbols)

        # Another request's provider call can finish during the database read.
        errors |= self._get_failures(symbols)
        symbols = [symbol for symbol in self._list_expired(symbols) if symbol not in errors]
        new_symbols = [symbol for symbol in symbols if not self._provider_calls.is_running(symbol)]
        if new_symbols:
            try:
                self._rate_limiter.count_call(client_address)
            except ApiError as error:
                errors |= dict.fromkeys(new_symbols, error)
                symbols = [symbol for symbol in symbols if symbol not in errors]
        await self._provider_calls.run_once(symbols)
        return errors | self._get_failures(symbols)

    async def _read_from_database(self, symbols: Sequence[str]) -> None:
        with suppress(ApiError):
            for symbol, stored in (await self._repository.read_entries(symbols)).items():
                current = self._entries.get(symbol)
                if current is None or current.fetched_at < stored.fetched_at:
                    self._entries[symbol] = stored

    async def _fetch_from_provider(self, symbols: Sequence[str]) -> None:
        try:
            values = await self._fetch_values(symbols)
        except ApiError as error:
            logger.warning("Fetch of %s failed: %s", ",".join(symbols), error.message)
            self._failures.update(dict.fromkeys(symbols, error.copy()))
            return
        fetched_at = get_current_time()
        entries = {symbol: CacheEntry(value, fetched_at) for symbol, value in values.items()}
        self._entries.update(entries)
        for symbol in set(symbols) - entries.keys():
            self._failures[symbol] = _build_unusable_data_error(symbol)
        if entries:
            with suppress(ApiError):
                await self._repository.write_entries(entries)

    def _list_expired(self, symbols: Sequence[str]) -> list[str]:
        now = get_current_time()
        return [symbol for symbol in symbols if self._is_expired(self._entries.get(symbol), now)]

    def _is_expired(self, entry: CacheEntry[T] | None, now: datetime) -> bool:
        if entry is None:
            return True
        if entry.value is None:
            return now >= entry.fetched_at + UNKNOWN_SYMBOL_TTL
        return now >= self._get_expiry(entry.fetched_at)

    def _get_failures(self, symbols: Sequence[str]) -> dict[str, ApiError]:
        return {symbol: error for symbol in symbols if (error := self._failures.get(symbol))}

    def _build_result(self, symbol: str, error: ApiError | None) -> CachedValue[T] | ApiError:
        entry = self._entries.get(symbol)
        if entry is not None and entry.value is not None:
            is_stale = error is not None and self._is_expired(entry, get_current_time())
            return CachedValue(entry.value, entry.fetched_at, is_stale)
        if error is not None:
            return error.copy()
        if entry is None:
            return _build_unusable_data_error(symbol)
        return ApiError(ErrorCode.SYMBOL_NOT_FOUND, f"Symbol {symbol} was not found")


def _build_unusable_data_error(symbol: str) -> ApiError:
    message = f"The market data provider sent no usable data for {symbol}"
    return ApiError(ErrorCode.PROVIDER_ERROR, message)
