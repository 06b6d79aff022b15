"""The operator's `curbnote` command."""

import json

import typer

from curbnote.app import create_api
from curbnote.features import import_feature_modules
from curbnote.openapi import build_openapi_document
from curbnote.schema_migrations import upgrade_database
from curbnote.worker import declare_task_queue

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False, add_completion=False)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database()
    declare_task_queue()


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(create_api()), indent=2))


for module in import_feature_modules("commands"):
    app.add_typer(module.commands)
