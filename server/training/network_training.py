"""Trains one network with Adam, dropout and adversarial perturbation of the embeddings."""

import logging
from collections.abc import Mapping, Sequence
from copy import deepcopy
from dataclasses import dataclass, replace
from random import Random

import numpy as np

from curbnote.drafting.model.arrays import FloatArray
from curbnote.drafting.model.network import OUTPUT_SIZE, UNKNOWN_FEATURE_INDEX, NetworkWeights
from curbnote.drafting.model.storage import NETWORK_ARRAYS
from training.corpus import Note
from training.examples import Example, sample_examples
from training.gradients import Batch, DropoutRates, build_batch, compute_gradients
from training.terse_notes import build_terse_notes

MEAN_DECAY = 0.9
VARIANCE_DECAY = 0.99
EPSILON = 1e-7

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Hyperparameters:
    embedding_size: int = 64
    hidden_size: int = 96
    epoch_count: int = 16
    batch_size: int = 24
    learning_rate: float = 0.012
    weight_decay: float = 0.1
    perturbation_norm: float = 1.0
    dropout: DropoutRates = DropoutRates()


FINE_TUNING = Hyperparameters(epoch_count=1, learning_rate=0.004)


def initialize_weights(
    feature_count: int, parameters: Hyperparameters, generator: np.random.Generator
) -> NetworkWeights:
    def sample_normal(deviation: float, *shape: int) -> FloatArray:
        return generator.standard_normal(shape, np.float32) * deviation

    embedding_size, size = parameters.embedding_size, parameters.hidden_size
    gate_biases = np.zeros((2, 1, 4 * size), np.float32)
    # An open forget gate lets the early gradients span a whole statement.
    gate_biases[..., size : 2 * size] = 1
    return NetworkWeights(
        embeddings=sample_normal(0.03, feature_count, embedding_size),
        input_weights=sample_normal(embedding_size**-0.5, 2, embedding_size, 4 * size),
        recurrent_weights=sample_normal(0.5 * size**-0.5, 2, size, 4 * size),
        gate_biases=gate_biases,
        output_weights=sample_normal(0.05, 2 * size, OUTPUT_SIZE),
        output_biases=np.array([0, 0, 0, 0, -2.5, -2.5], np.float32),
    )


class AdamOptimizer:
    """Adam with decoupled weight decay. It updates `weights` in place."""

    def __init__(self, weights: NetworkWeights, weight_decay: float) -> None:
        self.arrays = {name: getattr(weights, name) for name in NETWORK_ARRAYS}
        self.means = {name: np.zeros_like(array) for name, array in self.arrays.items()}
        self.variances = {name: np.zeros_like(array) for name, array in self.arrays.items()}
        self.weight_decay = weight_decay
        self.step_count = 0

    def apply_gradients(self, gradients: NetworkWeights, learning_rate: float) -> None:
        self.step_count += 1
        step_size = learning_rate * (1 - VARIANCE_DECAY**self.step_count) ** 0.5
        step_size /= 1 - MEAN_DECAY**self.step_count
        for name, array in self.arrays.items():
            gradient, mean, variance = (
                getattr(gradients, name),
                self.means[name],
                self.variances[name],
            )
            mean += (1 - MEAN_DECAY) * (gradient - mean)
            variance += (1 - VARIANCE_DECAY) * (gradient**2 - variance)
            array *= 1 - learning_rate * self.weight_decay
            array -= step_size * mean / (np.sqrt(variance) + EPSILON)


def build_batches(examples: list[Example], batch_size: int, random: Random) -> list[Batch]:
    """Batch sequences of similar length together, which minimizes padding."""
    examples = sorted(examples, key=lambda example: len(example.targets))
    offsets = range(0, len(examples), batch_size)
    batches = [build_batch(examples[offset : offset + batch_size]) for offset in offsets]
    random.shuffle(batches)
    return batches


def compute_adversarial_gradients(
    weights: NetworkWeights,
    batch: Batch,
    parameters: Hyperparameters,
    generator: np.random.Generator,
) -> tuple[float, NetworkWeights]:
    """Add the gradient at embeddings moved in the direction that raises the loss the most."""
    same_dropout_generator = deepcopy(generator)
    loss, gradients = compute_gradients(weights, batch, parameters.dropout, generator)
    direction = gradients.embeddings.copy()
    direction[UNKNOWN_FEATURE_INDEX] = 0
    direction *= parameters.perturbation_norm / (np.linalg.norm(direction) + EPSILON)
    perturbed = replace(weights, embeddings=weights.embeddings + direction)
    _, adversarial = compute_gradients(perturbed, batch, parameters.dropout, same_dropout_generator)
    sums = (getattr(gradients, name) + getattr(adversarial, name) for name in NETWORK_ARRAYS)
    return loss, NetworkWeights(*sums)


def run_epochs(
    weights: NetworkWeights,
    notes: Sequence[Note],
    vocabulary: Mapping[str, int],
    parameters: Hyperparameters,
    seed: int,
) -> None:
    random, generator = Random(seed), np.random.default_rng(seed)
    optimizer = AdamOptimizer(weights, parameters.weight_decay)
    for epoch in range(parameters.epoch_count):
        examples = sample_examples(notes, vocabulary, random)
        batches = build_batches(examples, parameters.batch_size, random)
        losses = []
        for index, batch in enumerate(batches):
            progress = (epoch + index / len(batches)) / parameters.epoch_count
            loss, gradients = compute_adversarial_gradients(weights, batch, parameters, generator)
            optimizer.apply_gradients(gradients, parameters.learning_rate * (1 - progress))
            losses.append(loss)
        logger.info("seed=%d epoch=%d loss=%.3f", seed, epoch + 1, np.mean(losses))


def fine_tune_network(
    weights: NetworkWeights, notes: Sequence[Note], vocabulary: Mapping[str, int], seed: int
) -> None:
    mixed_notes = [*notes, *build_terse_notes(notes, Random(seed))]
    run_epochs(weights, mixed_notes, vocabulary, FINE_TUNING, seed)


def train_network(
    notes: Sequence[Note], vocabulary: Mapping[str, int], parameters: Hyperparameters, seed: int
) -> NetworkWeights:
    weights = initialize_weights(len(vocabulary), parameters, np.random.default_rng(seed))
    run_epochs(weights, notes, vocabulary, parameters, seed)
    fine_tune_network(weights, notes, vocabulary, seed)
    return weights
