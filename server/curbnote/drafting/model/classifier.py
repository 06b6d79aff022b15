"""Logistic regression over the word and character n-grams of one statement."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from curbnote.drafting.model.arrays import FloatArray, IndexArray, compute_log_softmax
from curbnote.drafting.model.features import (
    extract_character_ngrams,
    extract_word_ngrams,
    normalize_word,
)
from curbnote.drafting.text.tokens import Token


@dataclass(frozen=True)
class SparseMatrix:
    """A matrix in coordinate format."""

    rows: IndexArray
    columns: IndexArray
    values: FloatArray


class StatementVectorizer:
    def __init__(self, vocabulary: Mapping[str, int], feature_scales: FloatArray) -> None:
        self.vocabulary = vocabulary
        self.feature_scales = feature_scales
        # For the words of the vocabulary only: no word of a transcript is added.
        self.character_indexes_by_word = {
            feature: self.index_character_ngrams(feature)
            for feature in vocabulary
            if feature.isalnum()
        }

    def index_ngrams(self, ngrams: Iterable[str]) -> IndexArray:
        indexes = [index for index in map(self.vocabulary.get, ngrams) if index is not None]
        return np.array(indexes, np.intp)

    def index_character_ngrams(self, word: str) -> IndexArray:
        return self.index_ngrams(extract_character_ngrams(word))

    def vectorize_statements(self, statements: Sequence[Sequence[Token]]) -> SparseMatrix:
        """Return a row for each statement. Its word and character n-grams each have length 1."""
        known = self.character_indexes_by_word
        # Two groups for each statement: the indexes of its word n-grams and character n-grams.
        groups = []
        for statement in statements:
            character_indexes = [
                known[word] if word in known else self.index_character_ngrams(word)
                for word in map(normalize_word, statement)
            ]
            groups.append(self.index_ngrams(extract_word_ngrams(statement)))
            groups.append(np.concatenate(character_indexes))
        # An n-gram counts once in its group.
        feature_count = len(self.vocabulary)
        offsets = np.repeat(np.arange(len(groups)) * feature_count, list(map(len, groups)))
        keys = np.sort(offsets + np.concatenate(groups))
        group_indexes, columns = np.divmod(keys[np.diff(keys, prepend=-1) > 0], feature_count)
        values = self.feature_scales[columns]
        norms = np.sqrt(np.bincount(group_indexes, values**2))
        return SparseMatrix(group_indexes // 2, columns, values / norms[group_indexes])


@dataclass(frozen=True)
class StatementClassifier:
    vectorizer: StatementVectorizer
    weights: FloatArray
    biases: FloatArray

    def score_statements(self, statements: Sequence[Sequence[Token]]) -> FloatArray:
        """Return the log probability of each section, in one row for each statement."""
        matrix = self.vectorizer.vectorize_statements(statements)
        scores = [
            np.bincount(matrix.rows, matrix.values * section_weights, len(statements))
            for section_weights in self.weights.take(matrix.columns, axis=0).T
        ]
        return compute_log_softmax(np.column_stack(scores) + self.biases)
