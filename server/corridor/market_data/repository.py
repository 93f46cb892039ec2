"""Reads and writes of one dataset in the cache table."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from corridor.database import Database
from corridor.market_data.models import CacheRow

logger = logging.getLogger(__name__)

T = TypeVar("T")


@dataclass(frozen=True, slots=True)
class CacheEntry(Generic[T]):
    """A provider's answer. `value` is None if the provider does not know the symbol."""

    value: T | None
    fetched_at: datetime


class CacheRepository(Generic[T]):
    def __init__(
        self, database: Database, dataset: str, value_type: type[T], max_row_count: int
    ) -> None:
        self._database = database
        self._dataset = dataset
        self._adapter = TypeAdapter(value_type)
        self._max_row_count = max_row_count

    async def read_entries(self, symbols: Sequence[str]) -> dict[str, CacheEntry[T]]:
        """Return the stored entries of `symbols`, skipping any whose payload is invalid."""
        statement = select(CacheRow).where(
            CacheRow.dataset == self._dataset, col(CacheRow.symbol).in_(symbols)
        )
        rows = await self._database.run_transaction(lambda session: session.exec(statement))
        entries: dict[str, CacheEntry[T]] = {}
        for row in rows:
            try:
                value = None if row.payload is None else self._adapter.validate_python(row.payload)
                entries[row.symbol] = CacheEntry(value, row.fetched_at)
            except ValidationError:
                logger.warning("Invalid stored %s for %s", self._dataset, row.symbol)
        return entries

    async def write_entries(self, entries: Mapping[str, CacheEntry[T]]) -> None:
        """Replace older rows with `entries`, then delete the oldest rows beyond the limit."""

        async def write_rows(session: AsyncSession) -> None:
            await self._upsert_rows(session, entries)
            for is_unknown in {entry.value is None for entry in entries.values()}:
                await self._delete_excess_rows(session, is_unknown)

        await self._database.run_transaction(write_rows)

    async def _upsert_rows(
        self, session: AsyncSession, entries: Mapping[str, CacheEntry[T]]
    ) -> None:
        # Every worker locks rows in the same order, which prevents deadlocks.
        rows = [self._build_row(symbol, entries[symbol]) for symbol in sorted(entries)]
        statement = insert(CacheRow).values(rows)
        await session.exec(
            statement.on_conflict_do_update(
                index_elements=["dataset", "symbol"],
                set_={name: statement.excluded[name] for name in ("payload", "fetched_at")},
                where=col(CacheRow.fetched_at) <= statement.excluded.fetched_at,
            )
        )

    async def _delete_excess_rows(self, session: AsyncSession, is_unknown: bool) -> None:
        """Limit unknown symbols separately, so that a flood of them evicts no real data."""
        is_in_dataset = col(CacheRow.dataset) == self._dataset
        excess_symbols = (
            select(CacheRow.symbol)
            .where(is_in_dataset, col(CacheRow.payload).is_(None) == is_unknown)
            .order_by(col(CacheRow.fetched_at).desc())
            .offset(self._max_row_count)
        )
        await session.exec(
            delete(CacheRow).where(is_in_dataset, col(CacheRow.symbol).in_(excess_symbols))
        )

    def _build_row(self, symbol: str, entry: CacheEntry[T]) -> dict[str, object]:
        value = entry.value
        return {
            "dataset": self._dataset,
            "symbol": symbol,
            "payload": None if value is None else self._adapter.dump_python(value, mode="json"),
            "fetched_at": entry.fetched_at,
        }
