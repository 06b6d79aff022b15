from alembic import command
from alembic.config import Config


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "migrations:")
    return config


def upgrade_database() -> None:
    command.upgrade(build_alembic_config(), "head")
