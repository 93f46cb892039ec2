"""Coalescing of concurrent batch operations on the same keys."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence


class SingleFlight:
    """Runs `operation` at most once at a time for each key."""

    def __init__(self, operation: Callable[[Sequence[str]], Awaitable[None]]) -> None:
        self._operation = operation
        self._tasks: dict[str, asyncio.Task[None]] = {}

    def is_running(self, key: str) -> bool:
        return key in self._tasks

    async def run_once(self, keys: Sequence[str]) -> None:
        """Start one operation for the keys that have none, and wait for those of all `keys`."""
        new_keys = [key for key in keys if not self.is_running(key)]
        if new_keys:
            task = asyncio.create_task(self._run_operation(new_keys))
            self._tasks.update(dict.fromkeys(new_keys, task))
        for task in {self._tasks[key] for key in keys}:
            # Cancelling one caller must not cancel the operation for the others.
            await asyncio.shield(task)

    async def _run_operation(self, keys: Sequence[str]) -> None:
        try:
            await self._operation(keys)
        finally:
            for key in keys:
                del self._tasks[key]
