"""The readiness route."""

from typing import Literal

from fastapi import APIRouter, Request
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from corridor.ai.models import AiUsage
from corridor.errors import ErrorCode, describe_errors
from corridor.market_data.models import CacheRow
from corridor.schemas import CamelCaseModel
from corridor.services import get_services

router = APIRouter()


class Health(CamelCaseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(ErrorCode.DATABASE_UNAVAILABLE))
async def get_health(request: Request) -> Health:
    """Succeeds if the database answers and its tables exist."""
    await get_services(request).database.run_transaction(_query_tables)
    return Health(status="ok")


async def _query_tables(session: AsyncSession) -> None:
    for table in (CacheRow, AiUsage):
        await session.exec(select(table).limit(0))
