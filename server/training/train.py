"""Trains the built-in drafter's model: `python -m training.train`."""

import logging
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer

from curbnote.drafting.model.network import NetworkEnsemble
from curbnote.drafting.model.storage import MODEL_PATH, SectionModel, load_model, save_model
from training.classifier_training import train_classifier
from training.corpus import DATA_DIRECTORY, Note, build_note, read_records
from training.examples import select_features
from training.network_training import Hyperparameters, fine_tune_network, train_network
from training.spellings import learn_spellings

PUBLIC_NOTES_PATH = Path("soap", "train.jsonl")


def train_model(
    notes: Sequence[Note], parameters: Hyperparameters, network_count: int
) -> SectionModel:
    vocabulary = select_features(notes)
    members = [train_network(notes, vocabulary, parameters, seed) for seed in range(network_count)]
    return complete_model(NetworkEnsemble(vocabulary, members), notes)


def fine_tune_model(model: SectionModel, notes: Sequence[Note]) -> SectionModel:
    """Repeat the last epoch on the networks of `model`, in place, and train the rest anew."""
    for seed, weights in enumerate(model.networks.members):
        fine_tune_network(weights, notes, model.networks.vocabulary, seed)
    return complete_model(NetworkEnsemble(model.networks.vocabulary, model.networks.members), notes)


def complete_model(networks: NetworkEnsemble, notes: Sequence[Note]) -> SectionModel:
    # The public notes capitalize many ordinary words, such as "Tab" and "Ward".
    own_notes = [note for note in notes if note.weight == 1]
    return SectionModel(networks, train_classifier(notes), learn_spellings(own_notes))


def run_training(
    data_directory: Annotated[
        Path | None,
        typer.Option(
            envvar="CURBNOTE_DATA_DIRECTORY",
            help=f"Also train on the public notes in {PUBLIC_NOTES_PATH} under this directory.",
        ),
    ] = None,
    initial_model_path: Annotated[
        Path | None,
        typer.Option(exists=True, help="Fine-tune this model for one epoch instead of training."),
    ] = None,
    output_path: Path = MODEL_PATH,
    network_count: Annotated[int, typer.Option(min=1)] = 3,
    epoch_count: Annotated[int, typer.Option(min=1)] = Hyperparameters.epoch_count,
) -> None:
    """Train on training/data/train_*.jsonl and write the model file."""
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    paths = sorted(DATA_DIRECTORY.glob("train_*.jsonl"))
    if data_directory:
        paths.append(data_directory / PUBLIC_NOTES_PATH)
    notes = [build_note(record) for record in read_records(paths)]
    if initial_model_path:
        model = fine_tune_model(load_model(initial_model_path), notes)
    else:
        model = train_model(notes, Hyperparameters(epoch_count=epoch_count), network_count)
    save_model(model, output_path)
    typer.echo(f"Wrote {output_path}: {len(notes)} notes, {output_path.stat().st_size} bytes")


if __name__ == "__main__":
    typer.run(run_training)
