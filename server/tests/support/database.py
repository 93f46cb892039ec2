"""Temporary databases on the PostgreSQL instance at DATABASE_URL."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
INSTANCE_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost:5432/corridor"


def replace_url_parts(database_url: str, **parts: Any) -> str:
    return make_url(database_url).set(**parts).render_as_string(hide_password=False)


def execute_sql(database_url: str, statement: str) -> list[tuple[Any, ...]]:
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement)
        return cursor.fetchall() if cursor.description else []


def run_alembic(database_url: str, *arguments: str) -> str:
    command = [sys.executable, "-m", "alembic", *arguments]
    environment = os.environ | {"DATABASE_URL": database_url}
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY, env=environment, text=True)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"corridor_temporary_{uuid4().hex}"
    maintenance_url = replace_url_parts(INSTANCE_URL, database="postgres")
    execute_sql(maintenance_url, f"CREATE DATABASE {name}")
    try:
        yield replace_url_parts(INSTANCE_URL, database=name)
    finally:
        execute_sql(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)")
