"""Bodies of the AI routes. The response models also validate the model's untrusted output."""

from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, ValidationInfo, field_validator, model_validator

from corridor.schemas import CamelCaseModel, Price
from corridor.symbols import Symbol

MAX_PROMPT_LENGTH = 500
MAX_HORIZON_DAYS = 60
MAX_STRUCTURE_COUNT = 4
MAX_LEG_COUNT = 4


class ParseRequest(CamelCaseModel):
    text: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_PROMPT_LENGTH, pattern=r"\S")
    ]


class ParsedPrompt(CamelCaseModel):
    symbol: Symbol | None
    target: Price | None
    range_low: Price | None
    range_high: Price | None
    days: Annotated[int, Field(strict=True, ge=0, le=100_000)] | None
    move_pct: Annotated[float, Field(strict=True, ge=-100, le=100_000)] | None

    @model_validator(mode="after")
    def check_range(self) -> Self:
        low, high = self.range_low, self.range_high
        if (low is None) != (high is None):
            raise ValueError("rangeLow and rangeHigh must be given together")
        if low is not None and high is not None and low >= high:
            raise ValueError("rangeLow must be less than rangeHigh")
        return self


class AdviceRequest(CamelCaseModel):
    symbol: Symbol
    scenario: Literal["aboveResistance", "belowSupport", "inRange"]
    levels: Annotated[
        list[Price],
        Field(min_length=1, max_length=2, description="Low and high for inRange, otherwise one"),
    ]
    days: Annotated[int, Field(strict=True, ge=1, le=MAX_HORIZON_DAYS)]
    hv30: Annotated[float, Field(strict=True, gt=0, le=100, description="0.2 means 20%")]

    @field_validator("levels")
    @classmethod
    def check_levels(cls, levels: list[float], info: ValidationInfo) -> list[float]:
        if info.data.get("scenario") != "inRange":
            if len(levels) != 1:
                raise ValueError("expected one price unless scenario is inRange")
        elif len(levels) != 2 or levels[0] >= levels[1]:
            raise ValueError("expected two ascending prices when scenario is inRange")
        return levels


class StructureLeg(CamelCaseModel):
    side: Literal["buy", "sell"]
    option_type: Literal["call", "put"]
    strike: Price


class Structure(CamelCaseModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
    legs: Annotated[list[StructureLeg], Field(min_length=1, max_length=MAX_LEG_COUNT)]
    rationale: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=800)
    ]

    @model_validator(mode="after")
    def check_capped_risk(self) -> Self:
        for option_type in ("call", "put"):
            sides = [leg.side for leg in self.legs if leg.option_type == option_type]
            if sides.count("sell") > sides.count("buy"):
                raise ValueError(f"each sold {option_type} needs a bought {option_type}")
        return self


class Advice(CamelCaseModel):
    structures: Annotated[list[Structure], Field(min_length=1, max_length=MAX_STRUCTURE_COUNT)]
