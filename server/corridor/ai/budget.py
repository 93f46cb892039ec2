"""The daily limit on model calls."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from corridor.ai.models import AiUsage
from corridor.clock import get_current_time, get_new_york_date, get_next_new_york_midnight
from corridor.database import Database
from corridor.errors import ApiError, ErrorCode


async def reserve_model_call(database: Database, daily_budget: int) -> None:
    """Atomically count one call against today's budget, or raise `ai_budget_exhausted`."""
    now = get_current_time()
    call_count = col(AiUsage.call_count)
    statement = (
        insert(AiUsage)
        .values(day=get_new_york_date(now), call_count=1)
        .on_conflict_do_update(
            index_elements=["day"],
            set_={"call_count": call_count + 1},
            where=call_count < daily_budget,
        )
        .returning(call_count)
    )
    result = await database.run_transaction(lambda session: session.exec(statement))
    if result.first() is None:
        raise ApiError(
            ErrorCode.AI_BUDGET_EXHAUSTED,
            "The daily budget of model calls is exhausted",
            retry_at=get_next_new_york_midnight(now),
        )
