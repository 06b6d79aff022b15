import sys

from alembic import command

from curbnote.schema_migrations import build_alembic_config


def test_migrations_match_the_models(database, capsys):
    """`check` raises when the models differ from the migrated schema."""
    config = build_alembic_config()
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
