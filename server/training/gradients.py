"""The loss of the network on one batch, and its gradient by backpropagation through time."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array  # type: ignore[import-untyped]

from curbnote.drafting.model.arrays import FloatArray, IndexArray, compute_log_softmax
from curbnote.drafting.model.network import (
    COMMA_COLUMN,
    SECTION_COLUMNS,
    START_COLUMN,
    UNKNOWN_FEATURE_INDEX,
    NetworkWeights,
)
from training.examples import COMMA_TARGET, NO_TARGET, SECTION_TARGET, START_TARGET, Example
from training.lstm import LstmStates, compute_sigmoid, run_lstm

# Target column -> output column and weight in the loss. The section's weight is 1.
BINARY_TASKS = {START_TARGET: (START_COLUMN, 3.0), COMMA_TARGET: (COMMA_COLUMN, 1.0)}
# A constant divisor, so that a token counts the same in a short batch and in a long one.
LOSS_TOKEN_COUNT = 1000
# The last features of a token, its case and punctuation, are never dropped.
WORD_FEATURES = slice(0, -2)


@dataclass(frozen=True)
class DropoutRates:
    feature: float = 0.15
    token: float = 0.08
    embedding: float = 0.3
    hidden: float = 0.3


@dataclass(frozen=True)
class Batch:
    """Sequences padded at the end. Each array begins with the axes (time, batch)."""

    feature_indexes: IndexArray
    targets: IndexArray
    reversed_steps: IndexArray

    def reverse_sequences(self, values: FloatArray) -> FloatArray:
        """Reverse each sequence in time, leaving its padding at the end."""
        return values[self.reversed_steps, np.arange(values.shape[1])]


def build_batch(examples: Sequence[Example]) -> Batch:
    lengths = np.array([len(example.targets) for example in examples])
    shape = (lengths.max(), len(examples))
    feature_indexes = np.zeros((*shape, examples[0].feature_indexes.shape[1]), np.intp)
    targets = np.full((*shape, 3), NO_TARGET, np.intp)
    for column, example in enumerate(examples):
        feature_indexes[: lengths[column], column] = example.feature_indexes
        targets[: lengths[column], column] = example.targets
    steps = np.arange(lengths.max())[:, np.newaxis]
    return Batch(feature_indexes, targets, np.where(steps < lengths, lengths - 1 - steps, steps))


def sample_dropout_mask(
    shape: tuple[int, ...], rate: float, generator: np.random.Generator
) -> FloatArray:
    return (generator.random(shape, np.float32) >= rate) / np.float32(1 - rate)


def drop_features(
    feature_indexes: IndexArray, dropout: DropoutRates, generator: np.random.Generator
) -> IndexArray:
    result = feature_indexes.copy()
    word_features = result[..., WORD_FEATURES]
    word_features[generator.random(word_features.shape) < dropout.feature] = UNKNOWN_FEATURE_INDEX
    word_features[generator.random(result.shape[:2]) < dropout.token] = UNKNOWN_FEATURE_INDEX
    return result


def compute_loss(outputs: FloatArray, targets: IndexArray) -> tuple[float, FloatArray]:
    """Return the cross-entropy, and its gradient for `outputs`. One row is one token."""
    gradient = np.zeros_like(outputs)
    [rows] = np.nonzero(targets[:, SECTION_TARGET] != NO_TARGET)
    sections = targets[rows, SECTION_TARGET]
    log_probabilities = compute_log_softmax(outputs[:, SECTION_COLUMNS])
    loss = -log_probabilities[rows, sections].sum()
    gradient[rows, SECTION_COLUMNS] = np.exp(log_probabilities[rows])
    gradient[rows, sections] -= 1
    for target_column, (column, weight) in BINARY_TASKS.items():
        logits, labels = outputs[:, column], targets[:, target_column]
        weights = weight * (labels != NO_TARGET)
        loss += (weights * (np.logaddexp(0, logits) - labels * logits)).sum()
        gradient[:, column] = weights * (compute_sigmoid(logits) - labels)
    return float(loss) / LOSS_TOKEN_COUNT, gradient / LOSS_TOKEN_COUNT


def backpropagate_lstm(
    weights: NetworkWeights, states: LstmStates, hidden_gradient: FloatArray
) -> FloatArray:
    """Return the gradient for the gates before their activation functions."""
    input_gate, forget_gate, output_gate, candidate = np.split(states.gates, 4, axis=-1)
    cell_outputs = np.tanh(states.cells)
    cell_factors = output_gate * (1 - cell_outputs**2)
    gradient = np.concatenate(
        [
            candidate * input_gate * (1 - input_gate),
            shift_forward(states.cells) * forget_gate * (1 - forget_gate),
            cell_outputs * output_gate * (1 - output_gate),
            input_gate * (1 - candidate**2),
        ],
        axis=-1,
    )
    transposed_weights = weights.recurrent_weights.swapaxes(1, 2).copy()
    state = cell = np.zeros_like(hidden_gradient[:, 0])
    for step in reversed(range(gradient.shape[1])):
        state = state + hidden_gradient[:, step]
        cell = cell + state * cell_factors[:, step]
        gradient[:, step] *= np.concatenate([cell, cell, state, cell], axis=-1)
        state = gradient[:, step] @ transposed_weights
        cell = cell * forget_gate[:, step]
    return gradient


def shift_forward(states: FloatArray) -> FloatArray:
    """Return for each step the state of the step before it."""
    return np.concatenate([np.zeros_like(states[:, :1]), states[:, :-1]], axis=1)


def flatten_steps(values: FloatArray) -> FloatArray:
    return values.reshape(2, -1, values.shape[-1])


def sum_by_feature(feature_indexes: IndexArray, values: FloatArray, row_count: int) -> FloatArray:
    """Add each token's row of `values` to the row of each of its features."""
    indexes = feature_indexes.reshape(-1, feature_indexes.shape[-1])
    offsets = np.arange(0, indexes.size + 1, indexes.shape[1])
    shape = (len(indexes), row_count)
    occurrences = csr_array((np.ones(indexes.size, values.dtype), indexes.ravel(), offsets), shape)
    sums: FloatArray = occurrences.T @ values.reshape(len(indexes), -1)
    return sums


def compute_gradients(
    weights: NetworkWeights, batch: Batch, dropout: DropoutRates, generator: np.random.Generator
) -> tuple[float, NetworkWeights]:
    feature_indexes = drop_features(batch.feature_indexes, dropout, generator)
    embedded = weights.embeddings[feature_indexes].sum(axis=2)
    embedding_mask = sample_dropout_mask(embedded.shape, dropout.embedding, generator)
    embedded *= embedding_mask
    inputs = np.stack([embedded, batch.reverse_sequences(embedded)])
    states = run_lstm(weights, inputs)
    hidden = np.concatenate([states.hidden[0], batch.reverse_sequences(states.hidden[1])], axis=-1)
    hidden_mask = sample_dropout_mask(hidden.shape, dropout.hidden, generator)
    hidden_rows = (hidden * hidden_mask).reshape(-1, hidden.shape[-1])
    outputs = hidden_rows @ weights.output_weights + weights.output_biases

    loss, output_gradient = compute_loss(outputs, batch.targets.reshape(-1, 3))
    hidden_gradient = (output_gradient @ weights.output_weights.T).reshape(hidden.shape)
    forward, backward = np.split(hidden_gradient * hidden_mask, 2, axis=-1)
    direction_gradients = np.stack([forward, batch.reverse_sequences(backward)])
    gate_gradient = flatten_steps(backpropagate_lstm(weights, states, direction_gradients))
    forward, backward = (gate_gradient @ weights.input_weights.swapaxes(1, 2)).reshape(inputs.shape)
    embedded_gradient = (forward + batch.reverse_sequences(backward)) * embedding_mask
    previous_hidden = flatten_steps(shift_forward(states.hidden))
    return loss, NetworkWeights(
        embeddings=sum_by_feature(feature_indexes, embedded_gradient, len(weights.embeddings)),
        input_weights=flatten_steps(inputs).swapaxes(1, 2) @ gate_gradient,
        recurrent_weights=previous_hidden.swapaxes(1, 2) @ gate_gradient,
        gate_biases=gate_gradient.sum(axis=1, keepdims=True),
        output_weights=hidden_rows.T @ output_gradient,
        output_biases=output_gradient.sum(axis=0),
    )
