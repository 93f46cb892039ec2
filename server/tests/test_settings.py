import re
import subprocess
import sys

import pytest

from corridor.app import create_app
from corridor.settings import Settings, load_settings
from tests.support.database import SERVER_DIRECTORY
from tests.support.in_process import StartClient

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://corridor:password-5e1f@localhost/corridor",
    "ALPACA_API_KEY_ID": "key-id",
    "ALPACA_API_SECRET_KEY": "secret-key",
}


@pytest.fixture
def required_environment(request: pytest.FixtureRequest, monkeypatch: pytest.MonkeyPatch) -> None:
    request.getfixturevalue("empty_environment")
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.usefixtures("required_environment")
@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, "") for name in REQUIRED_VARIABLES),
        ("DATABASE_URL", "mysql://corridor:password-5e1f@localhost/corridor"),
        ("ALPACA_HISTORY_FEED", "delayed_sip"),
        ("AI_MODEL", "model-without-url"),
        ("CORS_ORIGINS", "https://not-a-list.test"),
    ],
)
def test_invalid_variable_stops_start_up_with_its_name_and_no_secret(
    monkeypatch: pytest.MonkeyPatch, capsys: pytest.CaptureFixture[str], name: str, value: str
) -> None:
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        create_app()

    message = capsys.readouterr().err
    assert name in message.upper()
    assert "password-5e1f" not in message
    assert "secret-key" not in message


@pytest.mark.usefixtures("empty_environment")
def test_missing_variable_stops_uvicorn_with_several_workers() -> None:
    command = [sys.executable, "-m", "uvicorn", "corridor.app:create_app", "--factory"]
    command += ["--app-dir", str(SERVER_DIRECTORY), "--port", "0", "--workers", "2"]

    result = subprocess.run(command, capture_output=True, text=True, timeout=60, check=False)

    assert "DATABASE_URL" in result.stderr


@pytest.mark.usefixtures("required_environment")
def test_example_file_lists_every_setting_with_its_default(monkeypatch: pytest.MonkeyPatch) -> None:
    defaults = load_settings(Settings)
    example = (SERVER_DIRECTORY / ".env.example").read_text()
    optional_variables = dict(re.findall(r"^# ([A-Z_]+)=(.*)$", example, re.MULTILINE))
    for name, value in optional_variables.items():
        monkeypatch.setenv(name, value)

    assert {*REQUIRED_VARIABLES, *optional_variables} == set(map(str.upper, Settings.model_fields))
    assert load_settings(Settings) == defaults


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"),
    [([], None), (["https://other.test"], None), (["https://web.test"], "https://web.test")],
)
async def test_only_configured_origin_is_allowed(
    start_client: StartClient, cors_origins: list[str], expected_header: str | None
) -> None:
    client = await start_client(cors_origins=cors_origins)

    response = await client.get("/quote?symbol=ZZZZ", headers={"Origin": "https://web.test"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
