"""Alembic's entry point: runs the migrations on the database at DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# Importing the models registers their tables in SQLModel.metadata.
import corridor.ai.models
import corridor.market_data.models  # noqa: F401
from corridor.database import get_driver_url
from corridor.settings import DatabaseSettings, load_settings

engine = create_engine(get_driver_url(load_settings(DatabaseSettings)), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
