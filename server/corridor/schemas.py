"""The base class and field types that request and response bodies share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    """An immutable model whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        frozen=True,
        hide_input_in_errors=True,
    )


def _convert_to_utc_seconds(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(microsecond=0)


UtcTimestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc_seconds)]
# The minimum is the smallest tick. Reverse splits make adjusted closes of many billions.
Price = Annotated[float, Field(strict=True, ge=0.0001, le=1e15, allow_inf_nan=False)]
