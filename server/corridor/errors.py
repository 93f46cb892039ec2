"""The error codes of the API and the exception that carries one."""

from datetime import datetime
from enum import StrEnum
from typing import Any

from corridor.schemas import CamelCaseModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    BODY_TOO_LARGE = "body_too_large"
    ROUTE_NOT_FOUND = "route_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    SYMBOL_NOT_FOUND = "symbol_not_found"
    RATE_LIMITED = "rate_limited"
    PROVIDER_ERROR = "provider_error"
    PROVIDER_TIMEOUT = "provider_timeout"
    AI_NOT_CONFIGURED = "ai_not_configured"
    AI_BUDGET_EXHAUSTED = "ai_budget_exhausted"
    AI_ERROR = "ai_error"
    AI_REFUSED = "ai_refused"
    AI_INVALID_REPLY = "ai_invalid_reply"
    AI_TIMEOUT = "ai_timeout"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.ROUTE_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.SYMBOL_NOT_FOUND: 404,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.PROVIDER_ERROR: 502,
    ErrorCode.PROVIDER_TIMEOUT: 504,
    ErrorCode.AI_NOT_CONFIGURED: 503,
    ErrorCode.AI_BUDGET_EXHAUSTED: 503,
    ErrorCode.AI_ERROR: 502,
    ErrorCode.AI_REFUSED: 502,
    ErrorCode.AI_INVALID_REPLY: 502,
    ErrorCode.AI_TIMEOUT: 504,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}


class ErrorResponse(CamelCaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """An expected failure. `message` is sent and logged, so it must hold no upstream text."""

    def __init__(self, code: ErrorCode, message: str, retry_at: datetime | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_at = retry_at

    def copy(self) -> "ApiError":
        """Return an equal error without a traceback, which would grow with each `raise`."""
        return ApiError(self.code, self.message, self.retry_at)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status in sorted({STATUS_BY_CODE[code] for code in codes}):
        description = ", ".join(code for code in codes if STATUS_BY_CODE[code] == status)
        responses[status] = {"model": ErrorResponse, "description": description}
    if ErrorCode.RATE_LIMITED in codes:
        responses[429]["headers"] = {
            "Retry-After": {
                "description": "Seconds until the limit resets",
                "required": True,
                "schema": {"type": "integer", "minimum": 1},
            }
        }
    return responses
