import typer

from curbnote.database import open_transaction
from curbnote.sync.epoch import reset_epoch

commands = typer.Typer()


@commands.command("reset-epoch")
def run_epoch_reset() -> None:
    """Run after restoring a backup and before starting the API, so that phones resynchronize."""
    with open_transaction() as session:
        reset_epoch(session)
    typer.echo("Epoch reset. Each phone will upload its records at its next sync.")
