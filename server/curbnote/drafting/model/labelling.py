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
) -> tuple[FloatArray, float]:
    """Return each statement's section probabilities, and the log likelihood of the note."""
    posteriors = np.empty_like(likelihoods)
    log_likelihood = 0.0
    prior = initial
    for index, likelihood in enumerate(likelihoods):
        joint = prior * likelihood
        log_likelihood += np.log(joint.sum())
        posteriors[index] = joint / joint.sum()
        prior = posteriors[index] @ transitions
    message = np.ones_like(initial)
    for index in reversed(range(len(likelihoods))):
        posteriors[index] *= message
        message = transitions @ (likelihoods[index] * message)
        message /= message.sum()
    return posteriors / posteriors.sum(axis=1, keepdims=True), log_likelihood


def choose_section_indexes(statement_scores: FloatArray) -> list[int]:
    """`statement_scores` has one row of unnormalized log probabilities for each statement."""
    likelihoods = np.exp(compute_log_softmax(statement_scores.astype(np.float64)))
    evidence = [run_forward_backward(likelihoods, *chain)[1] for chain in CHAINS]
    wandering_weight, ordered_weight = np.exp(compute_log_softmax(np.array(evidence)))
    wandering, _ = run_forward_backward(likelihoods, *CHAINS[0])
    ordered, _ = run_forward_backward(likelihoods**ORDERED_EXPONENT, *CHAINS[1])
    posteriors = wandering_weight * wandering + ordered_weight * ordered
    return [int(index) for index in posteriors.argmax(axis=1)]
