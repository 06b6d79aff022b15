"""Logistic regression over the word and character n-grams of one statement."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from curbnote.drafting.model.arrays import FloatArray, IndexArray, compute_log_softmax
from curbnote.drafting.model.features import extract_character_ngrams, extract_word_ngrams
from curbnote.drafting.text.tokens import Token


def vectorize_statement(
    statement: Sequence[Token], vocabulary: Mapping[str, int], feature_scales: FloatArray
) -> tuple[IndexArray, FloatArray]:
    """Return a sparse vector in which word and character n-grams each have unit length."""
    index_groups = [
        np.array(sorted(vocabulary[ngram] for ngram in ngrams if ngram in vocabulary), np.intp)
        for ngrams in (extract_word_ngrams(statement), extract_character_ngrams(statement))
    ]
    value_groups = [feature_scales[indexes] for indexes in index_groups]
    unit_groups = [values / (np.linalg.norm(values) or 1) for values in value_groups]
    return np.concatenate(index_groups), np.concatenate(unit_groups)


@dataclass(frozen=True)
class StatementClassifier:
    vocabulary: Mapping[str, int]
    feature_scales: FloatArray
    weights: FloatArray
    biases: FloatArray

    def score_statement(self, statement: Sequence[Token]) -> FloatArray:
        """Return the log probability of each section."""
        indexes, values = vectorize_statement(statement, self.vocabulary, self.feature_scales)
        return compute_log_softmax(values @ self.weights[indexes] + self.biases)
