"""The interface that a market data vendor's adapter implements."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Protocol

from corridor.market_data.schemas import DailyClose


@dataclass(frozen=True, slots=True)
class LastPrice:
    price: float
    previous_close: float
    traded_at: datetime
    delay_minutes: int


class MarketDataProvider(Protocol):
    """Both methods raise `rate_limited`, `provider_error` or `provider_timeout`."""

    async def fetch_last_prices(self, symbols: Sequence[str]) -> dict[str, LastPrice | None]:
        """Map each symbol to its price, or to None if unknown. Omit those with unusable data."""

    async def fetch_closes(self, symbol: str, start: date) -> list[DailyClose] | None:
        """Return split-adjusted closes from `start` in any order, or None if `symbol` is unknown.

        The list can hold duplicate dates and today's unfinished session.
        """
