import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]
IndexArray = NDArray[np.intp]


def compute_log_softmax(scores: FloatArray) -> FloatArray:
    """Normalize along the last axis."""
    shifted = scores - scores.max(axis=-1, keepdims=True)
    log_probabilities: FloatArray = shifted - np.log(np.exp(shifted).sum(axis=-1, keepdims=True))
    return log_probabilities
