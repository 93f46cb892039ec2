"""Prompt parsing and structure advice, within the rate limits, the budget and the deadline."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from limits import RateLimitItemPerDay, RateLimitItemPerMinute

from corridor.ai.budget import reserve_model_call
from corridor.ai.client import ChatClient
from corridor.ai.prompts import ADVICE_PROMPT, PARSE_PROMPT
from corridor.ai.schemas import Advice, AdviceRequest, ParsedPrompt
from corridor.clock import get_today
from corridor.database import Database
from corridor.errors import ApiError, ErrorCode
from corridor.market_data.service import MarketDataService
from corridor.rate_limit import ClientRateLimiter
from corridor.settings import Settings

logger = logging.getLogger(__name__)

# A strike further than this factor from both the spot and the levels is a model error.
MAX_STRIKE_RATIO = 2


class AiService:
    def __init__(
        self,
        settings: Settings,
        database: Database,
        chat_client: ChatClient | None,
        market_data: MarketDataService,
    ) -> None:
        self._settings = settings
        self._database = database
        self._chat_client = chat_client
        self._market_data = market_data
        self._rate_limiter = ClientRateLimiter(
            RateLimitItemPerMinute(settings.client_ai_calls_per_minute),
            RateLimitItemPerDay(settings.client_ai_calls_per_day),
        )

    async def parse_prompt(self, text: str, client_address: str) -> ParsedPrompt:
        async with self._admit_request(client_address) as chat_client:
            await reserve_model_call(self._database, self._settings.ai_daily_budget)
            data = {"today": get_today().isoformat(), "text": text.strip()}
            return await chat_client.request_reply(PARSE_PROMPT, data, ParsedPrompt)

    async def get_advice(self, thesis: AdviceRequest, client_address: str) -> Advice:
        async with self._admit_request(client_address) as chat_client:
            spot = (await self._market_data.get_quote(thesis.symbol, client_address)).price
            await reserve_model_call(self._database, self._settings.ai_daily_budget)
            data = {"today": get_today().isoformat(), "spot": spot, **thesis.model_dump()}
            advice = await chat_client.request_reply(ADVICE_PROMPT, data, Advice)
            _check_strikes(advice, [spot, *thesis.levels])
            return advice

    @asynccontextmanager
    async def _admit_request(self, client_address: str) -> AsyncIterator[ChatClient]:
        """Count the request against the client's limits, apply the deadline and log a failure."""
        if self._chat_client is None:
            raise ApiError(ErrorCode.AI_NOT_CONFIGURED, "AI_BASE_URL and AI_MODEL are not set")
        self._rate_limiter.count_call(client_address)
        timeout_seconds = self._settings.ai_timeout_seconds
        try:
            async with asyncio.timeout(timeout_seconds):
                yield self._chat_client
        except TimeoutError:
            message = f"The model did not answer within {timeout_seconds:g} s"
            logger.warning("AI request failed: %s", message)
            raise ApiError(ErrorCode.AI_TIMEOUT, message) from None
        except ApiError as error:
            logger.warning("AI request failed: %s", error.message)
            raise


def _check_strikes(advice: Advice, reference_prices: Sequence[float]) -> None:
    lowest = min(reference_prices) / MAX_STRIKE_RATIO
    highest = max(reference_prices) * MAX_STRIKE_RATIO
    strikes = [leg.strike for structure in advice.structures for leg in structure.legs]
    if not all(lowest <= strike <= highest for strike in strikes):
        message = "The model's reply has a strike far from the spot and the levels"
        raise ApiError(ErrorCode.AI_INVALID_REPLY, message)
