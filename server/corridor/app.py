"""The application factory."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from corridor import health
from corridor.ai.router import router as ai_router
from corridor.body_limit import BodyLimitMiddleware
from corridor.error_handlers import add_error_handlers
from corridor.market_data.router import router as market_data_router
from corridor.services import open_services
from corridor.settings import Settings, load_settings


def create_app(settings: Settings | None = None) -> FastAPI:
    """Return the server, configured by `settings` or else by the environment."""
    settings = settings or load_settings(Settings)
    _configure_logging()

    app = create_api()
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST"],
            expose_headers=["Retry-After"],
        )
    return app


def create_api() -> FastAPI:
    """Return the routes and error handlers, which depend on no setting."""
    app = FastAPI(
        title="Corridor API",
        version="1.0.0",
        lifespan=_run_services,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # OpenTelemetry would export client addresses and rejected prompt text.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(market_data_router)
    app.include_router(ai_router)
    app.include_router(health.router)
    add_error_handlers(app)
    return app


@asynccontextmanager
async def _run_services(app: FastAPI) -> AsyncIterator[None]:
    async with open_services(app.state.settings) as app.state.services:
        yield


def _configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # Each access log line holds the client address, so no uvicorn flag may enable it.
    logging.getLogger("uvicorn.access").disabled = True
