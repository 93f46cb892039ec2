"""The real uvicorn process, and a loopback upstream for it to call."""

import json
import os
import random
import socket
import subprocess
import sys
import threading
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path

import httpx

from corridor.settings import Settings
from tests.support import replies
from tests.support.database import SERVER_DIRECTORY

API_KEYS = {
    "ALPACA_API_KEY_ID": "key-id-7f3a",
    "ALPACA_API_SECRET_KEY": "secret-key-91bc",
    "AI_API_KEY": "model-key-44de",
}
# The upstream fails any request that holds this word, and quotes the request in its reply.
FAILURE_TRIGGER = "FAIL"
# Ten years of sessions.
CLOSE_COUNT = 2520


class UpstreamServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _UpstreamHandler)
        self.provider_calls: list[str] = []
        self.provider_delay_seconds = 0.0


class _UpstreamHandler(BaseHTTPRequestHandler):
    server: UpstreamServer

    def do_GET(self) -> None:
        self.server.provider_calls.append(self.path)
        time.sleep(self.server.provider_delay_seconds)
        request = httpx.Request("GET", self.path)
        if FAILURE_TRIGGER in self.path:
            self._send_json(401, {"message": str(self.headers)})
        elif request.url.path == "/v2/stocks/snapshots":
            self._send_json(200, replies.answer_snapshots(request).json())
        else:
            yesterday = datetime.now(UTC).date() - timedelta(days=1)
            generator = random.Random(self.path)
            closes = [round(generator.uniform(200, 600), 2) for _ in range(CLOSE_COUNT)]
            bars = replies.build_bars(closes, yesterday)
            symbol = request.url.params["symbols"]
            self._send_json(200, replies.build_bars_page(bars, symbol=symbol))

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if FAILURE_TRIGGER in body:
            self._send_json(400, {"error": {"message": f"{self.headers} {body}"}})
        else:
            is_parse = "parsed_prompt" in body
            content = replies.PARSED_PROMPT if is_parse else replies.ADVICE
            self._send_json(200, replies.build_completion(content))

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Suppress the access log."""

    def _send_json(self, status: int, body: replies.Json) -> None:
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@contextmanager
def run_upstream() -> Iterator[UpstreamServer]:
    with UpstreamServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_environment(database_url: str, upstream: UpstreamServer) -> dict[str, str]:
    upstream_url = f"http://127.0.0.1:{upstream.server_port}"
    return API_KEYS | {
        "DATABASE_URL": database_url,
        "ALPACA_BASE_URL": upstream_url,
        "AI_BASE_URL": f"{upstream_url}/v1",
        "AI_MODEL": "test-model",
    }


@contextmanager
def run_uvicorn(
    environment: Mapping[str, str],
    log_path: Path,
    options: Sequence[str] = (),
    factory: str = "corridor.app:create_app",
) -> Iterator[str]:
    """Yield the base URL of a uvicorn process that takes its settings from `environment` only."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    command = [sys.executable, "-m", "uvicorn", factory, "--factory", "--port", str(port)]
    command += ["--app-dir", str(SERVER_DIRECTORY), *options]
    inherited = {k: v for k, v in os.environ.items() if k.lower() not in Settings.model_fields}
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command,
            cwd=log_path.parent,
            env={**inherited, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            base_url = f"http://127.0.0.1:{port}"
            _wait_until_serving(base_url, process, log_path)
            yield base_url
        finally:
            process.terminate()


def _wait_until_serving(base_url: str, process: subprocess.Popen[bytes], log_path: Path) -> None:
    deadline = time.monotonic() + 60
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            httpx.get(f"{base_url}/health")
            return
        time.sleep(0.1)
    raise RuntimeError(f"uvicorn did not start:\n{log_path.read_text()}")
