"""The fields of Alpaca's replies that the server reads."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, Field

from corridor.schemas import CamelCaseModel, Price

# The bounds reject placeholders such as year 1, which overflow in a time zone conversion.
Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]


class Trade(BaseModel):
    price: Annotated[Price, Field(alias="p")]
    time: Annotated[Timestamp, Field(alias="t")]


class Bar(BaseModel):
    # Null and 0 both mean that the session has no close.
    close: Annotated[Price | Literal[0] | None, Field(alias="c")]
    time: Annotated[Timestamp, Field(alias="t")]


class Snapshot(CamelCaseModel):
    latest_trade: Trade | None = None
    daily_bar: Bar | None = None
    prev_daily_bar: Bar | None = None


class BarsPage(BaseModel):
    bars: dict[str, list[Bar] | None] | None
    next_page_token: str | None
