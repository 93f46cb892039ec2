"""Construction of the objects that live as long as a worker."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from dataclasses import dataclass

from fastapi import Request

from corridor.ai.client import ChatClient
from corridor.ai.service import AiService
from corridor.database import Database, get_driver_url
from corridor.market_data.alpaca import AlpacaProvider
from corridor.market_data.service import MarketDataService
from corridor.settings import Settings


@dataclass(frozen=True)
class Services:
    database: Database
    market_data: MarketDataService
    ai: AiService


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        database = await stack.enter_async_context(aclosing(Database(get_driver_url(settings))))
        provider = await stack.enter_async_context(aclosing(AlpacaProvider(settings)))
        chat_client = None
        if settings.ai_base_url and settings.ai_model:
            chat_client = ChatClient(settings.ai_base_url, settings.ai_model, settings.ai_api_key)
            stack.push_async_callback(chat_client.aclose)
        market_data = MarketDataService(settings, database, provider)
        ai = AiService(settings, database, chat_client, market_data)
        yield Services(database, market_data, ai)


def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services
