from tests.support.database import create_temporary_database, execute_sql, run_alembic


def test_migrations_match_models(database_url: str) -> None:
    assert "No new upgrade operations detected" in run_alembic(database_url, "check")


def test_downgrade_removes_every_table() -> None:
    with create_temporary_database() as database_url:
        run_alembic(database_url, "upgrade", "head")
        run_alembic(database_url, "downgrade", "base")

        tables = execute_sql(database_url, "SELECT relname FROM pg_stat_user_tables")

    assert tables == [("alembic_version",)]
