"""Response bodies of the market data routes."""

import datetime
from dataclasses import dataclass
from typing import Annotated

from pydantic import Field

from corridor.schemas import CamelCaseModel, Price, UtcTimestamp

MAX_HISTORY_DAYS = 3660


class Quote(CamelCaseModel):
    symbol: str
    price: Price
    change: float
    change_pct: Annotated[float, Field(description="0.57 means 0.57%")]
    prev_close: Price
    fetched_at: Annotated[UtcTimestamp, Field(description="When the provider answered")]
    traded_at: Annotated[UtcTimestamp, Field(description="When the trade at `price` took place")]
    delay_minutes: Annotated[int, Field(description="How far the feed lags the market")]
    is_stale: Annotated[bool, Field(description="Whether this is an expired stored copy")]


class QuoteList(CamelCaseModel):
    quotes: list[Quote]
    unknown_symbols: list[str]


# A worker caches thousands of these per symbol; a model instance is several times larger.
@dataclass(frozen=True, slots=True)
class DailyClose:
    date: datetime.date
    close: Price


class PriceHistory(CamelCaseModel):
    symbol: str
    closes: Annotated[
        list[DailyClose],
        Field(description="Split-adjusted, ascending, one per session before today in New York"),
    ]
    fetched_at: Annotated[UtcTimestamp, Field(description="When the provider answered")]
    is_stale: Annotated[bool, Field(description="Whether this is an expired stored copy")]
