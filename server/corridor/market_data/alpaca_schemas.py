"""The fields of Alpaca's replies that the server reads."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, Field

from corridor.schemas import CamelCaseModel, Price


class Trade(BaseModel):
    price: Annotated[Price, Field(alias="p")]
    time: Annotated[AwareDatetime, Field(alias="t")]


class Bar(BaseModel):
    # Null and 0 both mean that the session has no close.
    close: Annotated[Price | Literal[0] | None, Field(alias="c")]
    time: Annotated[AwareDatetime, Field(alias="t")]


class Snapshot(CamelCaseModel):
    latest_trade: Trade | None = None
    daily_bar: Bar | None = None
    prev_daily_bar: Bar | None = None


class BarsPage(BaseModel):
    bars: dict[str, list[Bar] | None] | None
    next_page_token: str | None
