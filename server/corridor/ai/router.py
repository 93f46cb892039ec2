"""The AI routes."""

from fastapi import APIRouter, Request

from corridor.ai.schemas import Advice, AdviceRequest, ParsedPrompt, ParseRequest
from corridor.errors import ErrorCode, describe_errors
from corridor.rate_limit import get_client_address
from corridor.services import get_services

router = APIRouter(prefix="/ai")

_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.RATE_LIMITED,
    ErrorCode.AI_NOT_CONFIGURED,
    ErrorCode.AI_BUDGET_EXHAUSTED,
    ErrorCode.AI_ERROR,
    ErrorCode.AI_REFUSED,
    ErrorCode.AI_INVALID_REPLY,
    ErrorCode.AI_TIMEOUT,
    ErrorCode.DATABASE_UNAVAILABLE,
)
_QUOTE_ERROR_CODES = (
    ErrorCode.SYMBOL_NOT_FOUND,
    ErrorCode.PROVIDER_ERROR,
    ErrorCode.PROVIDER_TIMEOUT,
)


@router.post("/parse", responses=describe_errors(*_ERROR_CODES))
async def parse_prompt(request: Request, body: ParseRequest) -> ParsedPrompt:
    """Read a symbol, a target or range, and a horizon from plain language."""
    return await get_services(request).ai.parse_prompt(body.text, get_client_address(request))


@router.post("/advise", responses=describe_errors(*_ERROR_CODES, *_QUOTE_ERROR_CODES))
async def get_advice(request: Request, body: AdviceRequest) -> Advice:
    """Suggest option structures with capped risk that fit a thesis."""
    return await get_services(request).ai.get_advice(body, get_client_address(request))
