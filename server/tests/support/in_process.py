"""Helpers for tests that call the application in the test's own event loop."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

import httpx
from fastapi import FastAPI

# Wednesday, 10:00 in New York.
NOW = datetime(2027, 1, 13, 15, tzinfo=UTC)
PROVIDER_URL = "https://provider.test"
MODEL_URL = "https://model.test/v1"

StartApp = Callable[..., Awaitable[FastAPI]]
StartClient = Callable[..., Awaitable[httpx.AsyncClient]]


def create_client(app: FastAPI, address: str = "198.51.100.1") -> httpx.AsyncClient:
    transport = httpx.ASGITransport(app, client=(address, 50_000))
    return httpx.AsyncClient(transport=transport, base_url="http://corridor.test")


async def send_prompt(client: httpx.AsyncClient, text: str = "spy 540-560 eom") -> httpx.Response:
    return await client.post("/ai/parse", json={"text": text})


def get_error(response: httpx.Response) -> tuple[int, str | None]:
    return response.status_code, response.json().get("code")


async def wait_until(condition: Callable[[], bool]) -> None:
    async with asyncio.timeout(10):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class BlockedUpstream:
    """A respx side effect that holds every request until `release` is called."""

    def __init__(self) -> None:
        self.request_count = 0
        self._response: asyncio.Future[httpx.Response] = asyncio.Future()

    async def hold_request(self, _request: httpx.Request) -> httpx.Response:
        self.request_count += 1
        response = await asyncio.shield(self._response)
        return httpx.Response(response.status_code, content=response.content)

    def release(self, response: httpx.Response) -> None:
        self._response.set_result(response)
