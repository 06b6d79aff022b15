import numpy as np
import pytest
from threadpoolctl import threadpool_info, threadpool_limits

from curbnote.drafting.builtin import draft_sentences
from curbnote.drafting.model.network import compute_hidden_states, stack_weights
from curbnote.drafting.model.storage import MODEL_PATH, NETWORK_ARRAYS, load_model, save_model
from curbnote.drafting.text.cleaning import clean_transcript
from training.corpus import DATA_DIRECTORY, build_note, build_transcript, read_records
from training.evaluate import evaluate_records
from training.examples import Example
from training.gradients import DropoutRates, build_batch, compute_gradients
from training.lstm import run_lstm
from training.network_training import Hyperparameters, initialize_weights
from training.train import fine_tune_model, train_model

LABELLED_TEXTS = {
    "subjective": "She reports soreness.",
    "objective": "Walked 50 feet.",
    "assessment": "Progress is good.",
    "plan": "Return next week.",
}


@pytest.mark.parametrize("array_name", NETWORK_ARRAYS)
def test_gradient_matches_the_finite_difference(array_name):
    generator = np.random.default_rng(0)
    weights = initialize_weights(5, Hyperparameters(embedding_size=4, hidden_size=3), generator)
    for name in NETWORK_ARRAYS:
        setattr(weights, name, generator.normal(0, 0.3, getattr(weights, name).shape))
    batch = build_batch(
        [
            Example(generator.integers(0, 5, (length, 9)), generator.integers(0, 2, (length, 3)))
            for length in (3, 5)
        ]
    )
    array, step = getattr(weights, array_name), 1e-6
    direction = generator.normal(size=array.shape)

    loss, gradients = compute_gradients(weights, batch, DropoutRates(), np.random.default_rng(1))
    array += step * direction
    moved_loss, _ = compute_gradients(weights, batch, DropoutRates(), np.random.default_rng(1))

    expected_slope = (moved_loss - loss) / step
    assert (getattr(gradients, array_name) * direction).sum() == pytest.approx(expected_slope, 1e-3)


def test_trained_model_labels_its_notes_after_saving_and_loading(tmp_path):
    statements = [{"text": text, "section": section} for section, text in LABELLED_TEXTS.items()]
    notes = [build_note({"statements": statements})] * 48
    save_model(train_model(notes, Hyperparameters(), network_count=1), tmp_path / "model.npz")

    tokens = clean_transcript(" ".join(reversed(LABELLED_TEXTS.values())))
    sentences = draft_sentences(tokens, load_model(tmp_path / "model.npz"))

    assert {sentence.section: sentence.text for sentence in sentences} == LABELLED_TEXTS


def test_fine_tuning_updates_the_networks_and_keeps_their_vocabulary():
    statements = [{"text": text, "section": section} for section, text in LABELLED_TEXTS.items()]
    notes = [build_note({"statements": statements})] * 4
    model = train_model(notes, Hyperparameters(epoch_count=1), network_count=1)
    initial_weights = model.networks.members[0].output_weights.copy()

    networks = fine_tune_model(model, notes).networks

    assert networks.vocabulary == model.networks.vocabulary
    assert not np.array_equal(networks.members[0].output_weights, initial_weights)


def test_loading_a_model_limits_blas_to_one_thread():
    load_model.cache_clear()
    with threadpool_limits(2, user_api="blas"):
        load_model()
        pools = [pool for pool in threadpool_info() if pool["user_api"] == "blas"]

    assert {pool["num_threads"] for pool in pools} <= {1}


def test_model_file_is_under_15_megabytes():
    assert MODEL_PATH.stat().st_size < 15_000_000


def test_no_dictation_is_in_two_files():
    records = read_records(DATA_DIRECTORY.glob("*.jsonl"))

    assert len({build_transcript(record).lower() for record in records}) == len(records)


@pytest.mark.parametrize(("is_stripped", "min_accuracy"), [(False, 0.92), (True, 0.88)])
def test_development_accuracy_meets_the_target(is_stripped, min_accuracy):
    records = read_records([DATA_DIRECTORY / "development.jsonl"])

    assert evaluate_records(records, load_model(), is_stripped).section_accuracy >= min_accuracy


def test_inference_matches_the_forward_pass_of_training():
    networks = load_model().networks
    inputs = np.random.default_rng(0).normal(size=(2, 70, 3, 64)).astype(np.float32)

    hidden = compute_hidden_states(stack_weights(networks.members[:1]), inputs)

    assert hidden == pytest.approx(run_lstm(networks.members[0], inputs).hidden, abs=1e-4)
