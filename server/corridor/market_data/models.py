"""The table that caches provider replies for all workers."""

from datetime import datetime
from typing import Any

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field, SQLModel


class CacheRow(SQLModel, table=True):
    """One dataset of one symbol. `payload` is NULL if the provider does not know the symbol."""

    __tablename__ = "market_data_cache"

    dataset: str = Field(primary_key=True)
    symbol: str = Field(primary_key=True)
    payload: Any = Field(sa_column=Column(JSONB(none_as_null=True)))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
