"""A client for structured output from any Chat Completions endpoint."""

import json
from collections.abc import Mapping
from typing import Annotated, TypeVar

import httpx
from pydantic import BaseModel, Field, HttpUrl, SecretStr, ValidationError

from corridor.ai.prompts import Prompt
from corridor.errors import ApiError, ErrorCode

# Reasoning tokens count toward this limit.
MAX_COMPLETION_TOKENS = 2000

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: Annotated[list[_Choice], Field(min_length=1)]


class ChatClient:
    def __init__(self, base_url: HttpUrl, model: str, api_key: SecretStr | None) -> None:
        self._model = model
        self._http = httpx.AsyncClient(
            base_url=str(base_url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=None,  # AiService sets one deadline for the whole request.
        )

    async def aclose(self) -> None:
        await self._http.aclose()

    async def request_reply(
        self, prompt: Prompt, data: Mapping[str, object], reply_type: type[ReplyT]
    ) -> ReplyT:
        """Send `data` under the instructions of `prompt`, and validate the reply.

        Errors drop their cause, because an upstream message can quote the user's text or the key.
        """
        response = await self._send_request(prompt, data)
        try:
            choice = _Completion.model_validate_json(response.content).choices[0]
            return reply_type.model_validate_json(_read_content(choice))
        except ValidationError:
            message = f"The model's reply is not a valid {prompt.schema_name}"
            raise ApiError(ErrorCode.AI_INVALID_REPLY, message) from None

    async def _send_request(self, prompt: Prompt, data: Mapping[str, object]) -> httpx.Response:
        body = {
            "model": self._model,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": json.dumps(data, ensure_ascii=False)},
            ],
            "max_completion_tokens": MAX_COMPLETION_TOKENS,
            "store": False,
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": prompt.schema_name,
                    "strict": True,
                    "schema": prompt.schema,
                },
            },
        }
        try:
            response = await self._http.post("/chat/completions", json=body)
        except httpx.HTTPError as error:
            message = f"The model is unreachable ({type(error).__name__})"
            raise ApiError(ErrorCode.AI_ERROR, message) from None
        if not response.is_success:
            raise ApiError(ErrorCode.AI_ERROR, f"The model returned HTTP {response.status_code}")
        return response


def _read_content(choice: _Choice) -> str:
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ApiError(ErrorCode.AI_REFUSED, "The model refused the request")
    if choice.finish_reason != "stop" or choice.message.content is None:
        raise ApiError(ErrorCode.AI_INVALID_REPLY, "The model's reply is incomplete")
    return choice.message.content
