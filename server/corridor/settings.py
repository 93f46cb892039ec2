"""Configuration from environment variables and the `.env` file."""

import sys
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

# On any other exit code, uvicorn restarts the failed worker forever.
STARTUP_FAILURE_EXIT_CODE = 3

QuoteFeed = Literal["delayed_sip", "iex", "sip"]
HistoryFeed = Literal["iex", "sip"]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return url


class Settings(DatabaseSettings):
    """Every setting of the server. `.env.example` describes each one."""

    cors_origins: list[str] = []

    alpaca_api_key_id: SecretStr
    alpaca_api_secret_key: SecretStr
    alpaca_base_url: HttpUrl = HttpUrl("https://data.alpaca.markets")
    alpaca_quote_feed: QuoteFeed = "delayed_sip"
    alpaca_history_feed: HistoryFeed = "sip"
    # With two database timeouts added, the maximum stays inside the app's 10 s timeout.
    provider_timeout_seconds: Annotated[float, Field(gt=0, le=6)] = 6
    quote_ttl_seconds: PositiveInt = 15
    max_stored_symbols: PositiveInt = 10_000

    ai_base_url: HttpUrl | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None
    # The maximum stays inside the app's 15 s timeout.
    ai_timeout_seconds: Annotated[float, Field(gt=0, le=14)] = 12
    ai_daily_budget: PositiveInt = 5_000

    client_provider_calls_per_minute: PositiveInt = 30
    client_ai_calls_per_minute: PositiveInt = 10
    client_ai_calls_per_day: PositiveInt = 100

    @model_validator(mode="after")
    def check_ai_settings(self) -> Self:
        if (self.ai_base_url is None) != (self.ai_model is None):
            raise ValueError("AI_BASE_URL and AI_MODEL must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except SettingsError as error:
        problems = [f"Expected JSON: {error}"]
    except ValidationError as error:
        problems = [
            " ".join([*(f"{str(name).upper()}:" for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
    sys.stderr.write(f"Invalid settings. {'; '.join(problems)}\n")
    sys.exit(STARTUP_FAILURE_EXIT_CODE)
