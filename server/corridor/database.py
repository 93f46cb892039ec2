"""The connection pool, and transactions with a deadline."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy import URL, make_url
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from corridor.errors import ApiError, ErrorCode
from corridor.settings import DatabaseSettings

logger = logging.getLogger(__name__)

POOL_SIZE = 5
TRANSACTION_TIMEOUT_SECONDS = 1.5

T = TypeVar("T")


def get_driver_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, url: URL) -> None:
        self._engine = create_async_engine(
            url, pool_size=POOL_SIZE, max_overflow=0, pool_pre_ping=True, hide_parameters=True
        )

    async def run_transaction(self, operation: Callable[[AsyncSession], Awaitable[T]]) -> T:
        """Run `operation` in one transaction, and commit.

        Raises `database_unavailable` on any failure or after `TRANSACTION_TIMEOUT_SECONDS`.
        """
        task = asyncio.create_task(self._run_in_session(operation))
        try:
            # Cancelling a query on an unresponsive server takes psycopg up to 10 s. The shield
            # lets the caller continue at the deadline while the task cleans up.
            return await asyncio.wait_for(asyncio.shield(task), TRANSACTION_TIMEOUT_SECONDS)
        except (SQLAlchemyError, TimeoutError) as error:
            logger.warning("Database transaction failed: %r", error)
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable") from None
        finally:
            task.cancel()

    async def aclose(self) -> None:
        await self._engine.dispose()

    async def _run_in_session(self, operation: Callable[[AsyncSession], Awaitable[T]]) -> T:
        async with AsyncSession(self._engine, expire_on_commit=False) as session, session.begin():
            return await operation(session)
