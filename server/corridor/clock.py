"""The current time, and calendar dates in the market's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

NEW_YORK = ZoneInfo("America/New_York")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_new_york_date(instant: datetime) -> date:
    return instant.astimezone(NEW_YORK).date()


def get_today() -> date:
    return get_new_york_date(get_current_time())


def get_next_new_york_midnight(instant: datetime) -> datetime:
    next_date = get_new_york_date(instant) + timedelta(days=1)
    return datetime.combine(next_date, time.min, NEW_YORK).astimezone(UTC)
