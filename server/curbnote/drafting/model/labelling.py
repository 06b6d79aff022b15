"""Chooses the section of each statement from its own scores and from the order of the note.

Clinicians either wander between sections or go through them in order. Each habit is a Markov
chain over statements, and each is weighted by how well it explains the note.
"""

import numpy as np

from curbnote.drafting.model.arrays import FloatArray, compute_log_softmax

WANDERING = np.full((4, 4), 0.22) + 0.12 * np.eye(4)
ORDERED = np.array(
    [
        [0.800, 0.180, 0.015, 0.005],
        [0.004, 0.800, 0.180, 0.016],
        [0.002, 0.004, 0.644, 0.350],
        [0.002, 0.002, 0.046, 0.950],
    ]
)
# The probabilities of the first section, with the habit's prior, and the transition matrix.
CHAINS = (
    (0.9 * np.array([0.4, 0.2, 0.2, 0.2]), WANDERING),
    (0.1 * np.array([0.97, 0.01, 0.01, 0.01]), ORDERED),
)
# In an ordered note, position says more than wording, so the scores are flattened.
ORDERED_EXPONENT = 0.5


def run_forward_backward(
    likelihoods: FloatArray, initial: FloatArray, transitions: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return each statement's section probabilities, and the log likelihood of the note.

    Several chains run at once. `likelihoods` has the axes (statement, chain, section).
    """
    posteriors = np.empty_like(likelihoods)
    totals = np.empty((*likelihoods.shape[:2], 1))
    prior = initial
    for index, likelihood in enumerate(likelihoods):
        joint = prior * likelihood
        totals[index] = joint.sum(axis=1, keepdims=True)
        posteriors[index] = joint / totals[index]
        prior = (posteriors[index, :, np.newaxis] @ transitions)[:, 0]
    message = np.ones_like(initial)
    for index in reversed(range(len(likelihoods))):
        posteriors[index] *= message
        message = (transitions @ (likelihoods[index] * message)[..., np.newaxis])[..., 0]
        message /= totals[index]
    return posteriors, np.log(totals).sum(axis=(0, 2))


def choose_section_indexes(statement_scores: FloatArray) -> list[int]:
    """`statement_scores` has one row of unnormalized log probabilities for each statement."""
    likelihoods = np.exp(compute_log_softmax(statement_scores.astype(np.float64)))
    # The first two chains weigh the habits. The third labels an ordered note.
    initial, transitions = map(np.array, zip(*CHAINS, CHAINS[1], strict=True))
    posteriors, log_likelihoods = run_forward_backward(
        np.stack([likelihoods, likelihoods, likelihoods**ORDERED_EXPONENT], axis=1),
        initial,
        transitions,
    )
    wandering_weight, ordered_weight = np.exp(compute_log_softmax(log_likelihoods[:2]))
    mixture = wandering_weight * posteriors[:, 0] + ordered_weight * posteriors[:, 2]
    return [int(index) for index in mixture.argmax(axis=1)]
