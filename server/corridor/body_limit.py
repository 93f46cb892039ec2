"""A limit on the size of request bodies."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# The longest prompt is 500 characters of up to 12 bytes each when JSON-escaped.
MAX_BODY_BYTES = 8192


class BodyLimitMiddleware:
    """Stop reading a body at `MAX_BODY_BYTES`.

    Starlette's RequestBodyLimitMiddleware replies in plain text, bypassing the error handlers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"body: Expected at most {MAX_BODY_BYTES} bytes")
            return message

        await self._app(scope, receive_within_limit, send)
