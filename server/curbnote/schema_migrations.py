from functools import cache

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "migrations:")
    return config


def upgrade_database() -> None:
    command.upgrade(build_alembic_config(), "head")


@cache
def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(build_alembic_config()).get_current_head()


def is_schema_current(connection: Connection) -> bool:
    return MigrationContext.configure(connection).get_current_revision() == get_head_revision()
