import pytest

from corridor.ai.prompts import ADVICE_PROMPT, PARSE_PROMPT, JsonSchema, Prompt
from corridor.ai.schemas import Advice, ParsedPrompt, Structure, StructureLeg
from corridor.schemas import CamelCaseModel

STRUCTURE_SCHEMA = ADVICE_PROMPT.schema["properties"]["structures"]["items"]
LEG_SCHEMA = STRUCTURE_SCHEMA["properties"]["legs"]["items"]


@pytest.mark.parametrize(
    ("prompt", "schema", "model"),
    [
        (PARSE_PROMPT, PARSE_PROMPT.schema, ParsedPrompt),
        (ADVICE_PROMPT, ADVICE_PROMPT.schema, Advice),
        (ADVICE_PROMPT, STRUCTURE_SCHEMA, Structure),
        (ADVICE_PROMPT, LEG_SCHEMA, StructureLeg),
    ],
)
def test_prompt_describes_every_validated_key(
    prompt: Prompt, schema: JsonSchema, model: type[CamelCaseModel]
) -> None:
    expected_keys = model.model_json_schema()["required"]

    assert schema["required"] == expected_keys
    assert all(key in prompt.instructions for key in expected_keys)
