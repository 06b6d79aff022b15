"""A bidirectional LSTM that scores each token's section, statement start and comma."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import repeat

import numpy as np

from curbnote.drafting.model.arrays import FloatArray, IndexArray, compute_log_softmax
from curbnote.drafting.model.features import extract_token_features
from curbnote.drafting.text.tokens import Token

SECTION_COLUMNS = slice(0, 4)
START_COLUMN = 4
COMMA_COLUMN = 5
OUTPUT_SIZE = 6
UNKNOWN_FEATURE_INDEX = 0
WINDOW_STRIDE = 384
WINDOW_MARGIN = 64
BATCH_SIZE = 32
# Inputs are projected for this many tokens at once, so that the result fits the CPU's cache.
PROJECTION_ROW_COUNT = 128
# For the input, forget, output and cell gates: sigmoid(x) = 1 / (1 + exp(-x)), and
# tanh(x) = 2 / (1 + exp(-2x)) - 1.
GATE_SCALES = (-1, -1, -1, -2)

# Feature name -> value -> row of the embeddings.
GroupedVocabulary = Mapping[str, Mapping[str, int]]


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
class StackedWeights:
    """The arrays of all networks, on one axis of D directions and with the gates as the first axis.

    The gate weights are multiplied by GATE_SCALES, and the output weights give the mean output.
    """

    input_weights: FloatArray  # (4, D, E, H)
    recurrent_weights: FloatArray  # (4, D, H, H)
    gate_biases: FloatArray  # (4, D, H)
    output_weights: FloatArray  # (D, H, OUTPUT_SIZE)
    output_biases: FloatArray  # (OUTPUT_SIZE,)


@dataclass(frozen=True)
class TokenScores:
    section_log_probabilities: FloatArray
    start_logits: FloatArray
    comma_logits: FloatArray


def group_vocabulary(vocabulary: Mapping[str, int]) -> GroupedVocabulary:
    """Turn {"word=knee": 7} into {"word": {"knee": 7}}."""
    groups: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for feature, index in vocabulary.items():
        name, _, value = feature.partition("=")
        groups[name][value] = index
    return dict(groups)


def index_features(tokens: Sequence[Token], vocabulary: GroupedVocabulary) -> IndexArray:
    """The result has the axes (token, feature)."""
    columns = [
        np.fromiter(
            map(vocabulary.get(name, {}).get, values, repeat(UNKNOWN_FEATURE_INDEX)), np.intp
        )
        for name, values in extract_token_features(tokens).items()
    ]
    return np.column_stack(columns)


def stack_gate_arrays(arrays: Sequence[FloatArray]) -> FloatArray:
    gates = np.split(np.concatenate(arrays), len(GATE_SCALES), axis=-1)
    return np.stack([gate * scale for gate, scale in zip(gates, GATE_SCALES, strict=True)])


def stack_weights(members: Sequence[NetworkWeights]) -> StackedWeights:
    output_weights = [half for item in members for half in np.split(item.output_weights, 2)]
    return StackedWeights(
        stack_gate_arrays([member.input_weights for member in members]),
        stack_gate_arrays([member.recurrent_weights for member in members]),
        stack_gate_arrays([member.gate_biases[:, 0] for member in members]),
        np.stack(output_weights) / len(members),
        np.mean([member.output_biases for member in members], axis=0),
    )


def project_inputs(weights: StackedWeights, inputs: FloatArray) -> Iterator[FloatArray]:
    """Yield each time step's gate inputs, with the axes (batch, gate, direction, unit)."""
    direction_count, step_count, batch_size, embedding_size = inputs.shape
    block_length = PROJECTION_ROW_COUNT // batch_size
    for start in range(0, step_count, block_length):
        rows = inputs[:, start : start + block_length].reshape(direction_count, -1, embedding_size)
        projected = np.empty((rows.shape[1], *weights.gate_biases.shape), inputs.dtype)
        np.matmul(rows, weights.input_weights, out=np.moveaxis(projected, 0, 2))
        projected += weights.gate_biases
        yield from projected.reshape(-1, batch_size, *weights.gate_biases.shape)


@np.errstate(over="ignore")
def compute_hidden_states(weights: StackedWeights, inputs: FloatArray) -> FloatArray:
    """Run the LSTMs. `inputs` and the result have the axes (direction, time, batch, unit).

    Each gate is held as the divisor 1 + exp(-x) of its sigmoid, because NumPy's exp takes half the
    time of its tanh. A divisor that overflows to infinity correctly closes the gate.
    """
    _, step_count, batch_size, _ = inputs.shape
    divisors = np.empty((batch_size, *weights.gate_biases.shape), inputs.dtype)
    input_divisor, forget_divisor, output_divisor, candidate_divisor = divisors.swapaxes(0, 1)
    matmul_output = np.moveaxis(divisors, 0, 2)
    hidden = np.empty((step_count, *input_divisor.shape), inputs.dtype)
    state, cell = np.zeros((2, *input_divisor.shape), inputs.dtype)
    # As arrays, these are not converted again at each step.
    one, two = np.array(1, inputs.dtype), np.array(2, inputs.dtype)
    for projected, next_state in zip(project_inputs(weights, inputs), hidden, strict=True):
        np.matmul(state.swapaxes(0, 1), weights.recurrent_weights, out=matmul_output)
        divisors += projected
        np.exp(divisors, out=divisors)
        divisors += one
        cell /= forget_divisor
        cell += (two / candidate_divisor - one) / input_divisor
        state = np.divide(np.tanh(cell), output_divisor, out=next_state)
    return np.moveaxis(hidden, 2, 0)


def compute_batch_outputs(weights: StackedWeights, embedded: FloatArray) -> FloatArray:
    """Return the networks' mean output. `embedded` has the axes (network, time, batch, E)."""
    inputs = np.stack([direction for item in embedded for direction in (item, item[::-1])])
    hidden = compute_hidden_states(weights, inputs)
    rows = hidden.reshape(len(hidden), -1, hidden.shape[-1])
    outputs = (rows @ weights.output_weights).reshape(*hidden.shape[:3], OUTPUT_SIZE)
    forward, backward = outputs[::2].sum(axis=0), outputs[1::2].sum(axis=0)
    mean: FloatArray = forward + backward[::-1] + weights.output_biases
    return mean


def compute_outputs(weights: StackedWeights, embedded: FloatArray) -> FloatArray:
    """Run a long transcript as batches of overlapping windows, which bounds time and memory.

    `embedded` has the axes (network, token, E).
    """
    token_count = embedded.shape[1]
    length = min(token_count, WINDOW_STRIDE + 2 * WINDOW_MARGIN)
    stride = WINDOW_STRIDE if token_count > length else token_count
    core_starts = np.arange(0, token_count, stride)
    parts = []
    for batch_starts in np.split(core_starts, range(BATCH_SIZE, len(core_starts), BATCH_SIZE)):
        window_starts = np.clip(batch_starts - WINDOW_MARGIN, 0, token_count - length)
        steps = np.arange(length)[:, np.newaxis] + window_starts
        outputs = compute_batch_outputs(weights, embedded.take(steps, axis=1))
        for column, offset in enumerate(batch_starts - window_starts):
            parts.append(outputs[offset : offset + stride, column])
    return np.concatenate(parts)


class NetworkEnsemble:
    """Scores with a copy of the LSTM weights, so changed `members` need a new ensemble."""

    def __init__(self, vocabulary: Mapping[str, int], members: Sequence[NetworkWeights]) -> None:
        self.vocabulary = vocabulary
        self.members = members
        self.grouped_vocabulary = group_vocabulary(vocabulary)
        self.stacked_weights = stack_weights(members)

    def score_tokens(self, tokens: Sequence[Token]) -> TokenScores:
        indexes = index_features(tokens, self.grouped_vocabulary).T
        embedded = [member.embeddings.take(indexes, axis=0).sum(axis=0) for member in self.members]
        outputs = compute_outputs(self.stacked_weights, np.stack(embedded))
        return TokenScores(
            compute_log_softmax(outputs[:, SECTION_COLUMNS]),
            outputs[:, START_COLUMN],
            outputs[:, COMMA_COLUMN],
        )
