"""The LSTM's forward pass for training, which keeps the states that backpropagation needs."""

from dataclasses import dataclass

import numpy as np

from curbnote.drafting.model.arrays import FloatArray
from curbnote.drafting.model.network import NetworkWeights


@dataclass(frozen=True)
class LstmStates:
    """Each array has the axes (direction, time, batch, unit)."""

    gates: FloatArray
    cells: FloatArray
    hidden: FloatArray


def compute_sigmoid(values: FloatArray) -> FloatArray:
    probabilities: FloatArray = 0.5 + 0.5 * np.tanh(0.5 * values)
    return probabilities


def run_lstm(weights: NetworkWeights, inputs: FloatArray) -> LstmStates:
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
