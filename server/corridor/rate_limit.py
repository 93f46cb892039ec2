"""Per-client rate limits, counted in process memory so that no address is ever stored."""

from datetime import UTC, datetime
from ipaddress import IPv6Address, IPv6Network

from fastapi import Request
from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from corridor.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: Request) -> str:
    """Return the peer address. Uvicorn resolves X-Forwarded-For for trusted proxies only."""
    return request.client.host if request.client else ""


class ClientRateLimiter:
    def __init__(self, *limits: RateLimitItem) -> None:
        self._limits = limits
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_call(self, client_address: str) -> None:
        """Count one call by `client_address`, or raise `rate_limited`."""
        key = _get_client_key(client_address)
        for limit in self._limits:
            if not self._limiter.hit(limit, key):
                reset_time = self._limiter.get_window_stats(limit, key).reset_time
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"The client exceeded its limit of {limit}",
                    retry_at=datetime.fromtimestamp(reset_time, UTC),
                )


def _get_client_key(client_address: str) -> str:
    """Group IPv6 addresses by prefix, because one subscriber controls a whole prefix."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)
