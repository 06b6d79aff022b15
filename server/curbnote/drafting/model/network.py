"""A bidirectional LSTM that scores each token's section, statement start and comma."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from curbnote.drafting.model.arrays import (
    FloatArray,
    IndexArray,
    compute_log_softmax,
    compute_sigmoid,
)
from curbnote.drafting.model.features import TOKEN_FEATURE_COUNT, extract_token_features
from curbnote.drafting.text.tokens import Token

SECTION_COLUMNS = slice(0, 4)
START_COLUMN = 4
COMMA_COLUMN = 5
OUTPUT_SIZE = 6
UNKNOWN_FEATURE_INDEX = 0
WINDOW_STRIDE = 384
WINDOW_MARGIN = 64
BATCH_SIZE = 12


@dataclass
class NetworkWeights:
    """E is the embedding size and H the hidden size. An axis of 2 is forward, then backward."""

    embeddings: FloatArray  # (feature count, E)
    input_weights: FloatArray  # (2, E, 4H)
    recurrent_weights: FloatArray  # (2, H, 4H)
    gate_biases: FloatArray  # (2, 1, 4H)
    output_weights: FloatArray  # (2H, OUTPUT_SIZE)
    output_biases: FloatArray  # (OUTPUT_SIZE,)


@dataclass(frozen=True)
class LstmWeights:
    """The LSTM arrays of several networks, concatenated along the direction axis."""

    input_weights: FloatArray
    recurrent_weights: FloatArray
    gate_biases: FloatArray


@dataclass(frozen=True)
class LstmStates:
    """Each array has the axes (direction, time, batch, unit)."""

    gates: FloatArray
    cells: FloatArray
    hidden: FloatArray


@dataclass(frozen=True)
class TokenScores:
    section_log_probabilities: FloatArray
    start_logits: FloatArray
    comma_logits: FloatArray


def index_features(tokens: Sequence[Token], vocabulary: Mapping[str, int]) -> IndexArray:
    indexes = [
        [vocabulary.get(feature, UNKNOWN_FEATURE_INDEX) for feature in features]
        for features in extract_token_features(tokens)
    ]
    return np.array(indexes, dtype=np.intp).reshape(-1, TOKEN_FEATURE_COUNT)


def run_lstm(weights: NetworkWeights | LstmWeights, inputs: FloatArray) -> LstmStates:
    """`inputs` has the axes (direction, time, batch, E). Gates are input, forget, output, cell."""
    direction_count, step_count, batch_size, embedding_size = inputs.shape
    size = weights.recurrent_weights.shape[1]
    projected = inputs.reshape(direction_count, -1, embedding_size) @ weights.input_weights
    projected += weights.gate_biases
    gates = projected.reshape(direction_count, step_count, batch_size, 4 * size)
    cells = np.empty((direction_count, step_count, batch_size, size), gates.dtype)
    hidden = np.empty_like(cells)
    cell = state = np.zeros_like(cells[:, 0])
    for step in range(step_count):
        gate = gates[:, step]
        gate += state @ weights.recurrent_weights
        gate[..., : 3 * size] = compute_sigmoid(gate[..., : 3 * size])
        gate[..., 3 * size :] = np.tanh(gate[..., 3 * size :])
        cell = gate[..., size : 2 * size] * cell + gate[..., :size] * gate[..., 3 * size :]
        state = gate[..., 2 * size : 3 * size] * np.tanh(cell)
        cells[:, step], hidden[:, step] = cell, state
    return LstmStates(gates, cells, hidden)


def compute_batch_outputs(
    members: Sequence[NetworkWeights], feature_indexes: IndexArray
) -> FloatArray:
    """Return the mean output of `members`. `feature_indexes` has the axes (time, batch, feature).

    The members share one pass over the time steps, whose cost is mostly NumPy's call overhead.
    """
    weights = LstmWeights(
        np.concatenate([member.input_weights for member in members]),
        np.concatenate([member.recurrent_weights for member in members]),
        np.concatenate([member.gate_biases for member in members]),
    )
    embedded = [member.embeddings[feature_indexes].sum(axis=2) for member in members]
    inputs = np.stack([direction for item in embedded for direction in (item, item[::-1])])
    hidden = run_lstm(weights, inputs).hidden
    outputs = [
        np.concatenate([forward, backward[::-1]], axis=-1) @ member.output_weights
        + member.output_biases
        for member, forward, backward in zip(members, hidden[::2], hidden[1::2], strict=True)
    ]
    mean: FloatArray = np.mean(outputs, axis=0)
    return mean


def compute_outputs(members: Sequence[NetworkWeights], feature_indexes: IndexArray) -> FloatArray:
    """Run a long transcript as batches of overlapping windows, which bounds time and memory."""
    token_count = len(feature_indexes)
    length = min(token_count, WINDOW_STRIDE + 2 * WINDOW_MARGIN)
    stride = WINDOW_STRIDE if token_count > length else token_count
    core_starts = np.arange(0, token_count, stride)
    parts = []
    for batch_starts in np.split(core_starts, range(BATCH_SIZE, len(core_starts), BATCH_SIZE)):
        window_starts = np.clip(batch_starts - WINDOW_MARGIN, 0, token_count - length)
        steps = np.arange(length)[:, np.newaxis] + window_starts
        outputs = compute_batch_outputs(members, feature_indexes[steps])
        for column, offset in enumerate(batch_starts - window_starts):
            parts.append(outputs[offset : offset + stride, column])
    return np.concatenate(parts)


@dataclass(frozen=True)
class NetworkEnsemble:
    vocabulary: Mapping[str, int]
    members: Sequence[NetworkWeights]

    def score_tokens(self, tokens: Sequence[Token]) -> TokenScores:
        feature_indexes = index_features(tokens, self.vocabulary)
        outputs = compute_outputs(self.members, feature_indexes)
        return TokenScores(
            compute_log_softmax(outputs[:, SECTION_COLUMNS]),
            outputs[:, START_COLUMN],
            outputs[:, COMMA_COLUMN],
        )
