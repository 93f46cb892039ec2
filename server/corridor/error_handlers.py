"""Conversion of every exception to an `ErrorResponse`."""

import math
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from corridor.clock import get_current_time
from corridor.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    headers = {}
    if error.retry_at is not None:
        remaining_seconds = (error.retry_at - get_current_time()).total_seconds()
        headers["Retry-After"] = str(max(1, math.ceil(remaining_seconds)))
    return _build_response(error.code, error.message, headers)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    detail = error.errors()[0]
    parameter_name = [part for part in detail["loc"] if isinstance(part, str)][-1]
    return _build_response(ErrorCode.INVALID_REQUEST, f"{parameter_name}: {detail['msg']}")


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return _build_response(code, error.detail, error.headers)


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return _build_response(ErrorCode.INTERNAL_ERROR, "Internal server error")


def _build_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), STATUS_BY_CODE[code], headers)
