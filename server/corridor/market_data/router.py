"""The market data routes."""

from typing import Annotated

from fastapi import APIRouter, Query, Request

from corridor.errors import ErrorCode, describe_errors
from corridor.market_data.schemas import MAX_HISTORY_DAYS, PriceHistory, Quote, QuoteList
from corridor.rate_limit import get_client_address
from corridor.services import get_services
from corridor.symbols import MAX_SYMBOL_COUNT, Symbol, SymbolList

router = APIRouter()

_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.RATE_LIMITED,
    ErrorCode.PROVIDER_ERROR,
    ErrorCode.PROVIDER_TIMEOUT,
)


@router.get("/quote", responses=describe_errors(*_ERROR_CODES, ErrorCode.SYMBOL_NOT_FOUND))
async def get_quote(request: Request, symbol: Symbol) -> Quote:
    """The last price of one symbol."""
    return await get_services(request).market_data.get_quote(symbol, get_client_address(request))


@router.get("/quotes", responses=describe_errors(*_ERROR_CODES))
async def list_quotes(
    request: Request,
    symbols: Annotated[SymbolList, Query(description=f"Up to {MAX_SYMBOL_COUNT}, comma-separated")],
) -> QuoteList:
    """The last prices of several symbols. One that failed upstream is in neither list."""
    market_data = get_services(request).market_data
    return await market_data.list_quotes(symbols.split(","), get_client_address(request))


@router.get("/history", responses=describe_errors(*_ERROR_CODES, ErrorCode.SYMBOL_NOT_FOUND))
async def get_history(
    request: Request,
    symbol: Symbol,
    days: Annotated[int, Query(ge=1, le=MAX_HISTORY_DAYS, description="Calendar days")] = 120,
) -> PriceHistory:
    """The daily closes of one symbol over the `days` days before today."""
    market_data = get_services(request).market_data
    return await market_data.get_history(symbol, days, get_client_address(request))
