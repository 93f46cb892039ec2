"""The connection pool, and sessions with a deadline."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from corridor.errors import ApiError, ErrorCode
from corridor.settings import DatabaseSettings

logger = logging.getLogger(__name__)

POOL_SIZE = 5
SESSION_TIMEOUT_SECONDS = 1.5


def get_driver_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, url: URL) -> None:
        self._engine = create_async_engine(
            url, pool_size=POOL_SIZE, max_overflow=0, pool_pre_ping=True, hide_parameters=True
        )

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit. Never await an upstream call inside it.

        Raises `database_unavailable` on any database failure or after `SESSION_TIMEOUT_SECONDS`.
        """
        try:
            async with (
                asyncio.timeout(SESSION_TIMEOUT_SECONDS),
                AsyncSession(self._engine, expire_on_commit=False) as session,
                session.begin(),
            ):
                yield session
        except (SQLAlchemyError, TimeoutError) as error:
            logger.warning("Database transaction failed: %r", error)
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable") from None

    async def aclose(self) -> None:
        await self._engine.dispose()
