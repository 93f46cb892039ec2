"""A TCP proxy that makes PostgreSQL appear to stop, hang and restart."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url

from tests.support.database import replace_url_parts


class DatabaseProxy:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._writers: list[asyncio.StreamWriter] = []
        self._port = 0
        self.is_forwarding = True

    @property
    def url(self) -> str:
        return replace_url_parts(self._database_url, host="127.0.0.1", port=self._port)

    async def start(self) -> None:
        self._server = await asyncio.start_server(self._accept_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self) -> None:
        """Refuse new connections and abort the open ones."""
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _accept_connection(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        self._writers.append(client_writer)
        target = make_url(self._database_url)
        reader, writer = await asyncio.open_connection(target.host, target.port or 5432)
        await asyncio.gather(
            self._forward_bytes(client_reader, writer), self._forward_bytes(reader, client_writer)
        )

    async def _forward_bytes(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with suppress(ConnectionError):
            while data := await reader.read(65_536):
                if self.is_forwarding:
                    writer.write(data)
        writer.close()
