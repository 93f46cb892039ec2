"""Validation and normalization of ticker symbols as people type them."""

import re
from typing import Annotated

from pydantic import AfterValidator, WithJsonSchema
from pydantic_core import PydanticCustomError

MAX_SYMBOL_LENGTH = 10
MAX_SYMBOL_COUNT = 20

_TYPED_SYMBOL = r"\s*\$?[A-Za-z][A-Za-z0-9]*(?:[./-][A-Za-z0-9]+)?\s*"
_TYPED_SYMBOL_PATTERN = re.compile(_TYPED_SYMBOL)


def normalize_symbol(text: str) -> str:
    """Return the canonical form of `text`: " $brk-b " becomes "BRK.B"."""
    symbol = text.strip().removeprefix("$").upper().replace("-", ".").replace("/", ".")
    if len(symbol) > MAX_SYMBOL_LENGTH or not _TYPED_SYMBOL_PATTERN.fullmatch(text):
        raise PydanticCustomError(
            "symbol", f"Expected a ticker of 1 to {MAX_SYMBOL_LENGTH} characters, like SPY or BRK.B"
        )
    return symbol


def normalize_symbol_list(text: str) -> str:
    """Return the comma-separated symbols in `text` in canonical form, without duplicates."""
    items = text.split(",")
    if len(items) > MAX_SYMBOL_COUNT:
        raise PydanticCustomError(
            "symbol_count", f"Expected at most {MAX_SYMBOL_COUNT} symbols, got {len(items)}"
        )
    return ",".join(dict.fromkeys(normalize_symbol(item) for item in items))


Symbol = Annotated[
    str,
    AfterValidator(normalize_symbol),
    WithJsonSchema({"type": "string", "pattern": f"^{_TYPED_SYMBOL}$"}, mode="validation"),
]
SymbolList = Annotated[
    str,
    AfterValidator(normalize_symbol_list),
    WithJsonSchema({"type": "string", "pattern": f"^{_TYPED_SYMBOL}(?:,{_TYPED_SYMBOL})*$"}),
]
