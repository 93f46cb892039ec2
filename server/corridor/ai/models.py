"""The table that counts model calls for all workers."""

from datetime import date

from sqlmodel import Field, SQLModel


class AiUsage(SQLModel, table=True):
    """The number of model calls on one New York date."""

    __tablename__ = "ai_usage"

    day: date = Field(primary_key=True)
    call_count: int
