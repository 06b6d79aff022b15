from collections import Counter
from collections.abc import Sequence

import numpy as np
from scipy.sparse import csr_matrix  # type: ignore[import-untyped]
from sklearn.linear_model import LogisticRegression

from curbnote.drafting.model.classifier import StatementClassifier, StatementVectorizer
from curbnote.drafting.model.features import (
    extract_character_ngrams,
    extract_word_ngrams,
    normalize_word,
)
from curbnote.drafting.model.storage import build_vocabulary
from training.corpus import Note

MIN_STATEMENT_COUNT = 2
INVERSE_REGULARIZATION = 6.0


def train_classifier(notes: Sequence[Note]) -> StatementClassifier:
    statements = [statement for note in notes for statement in note.statements]
    counts = Counter(
        ngram
        for statement in statements
        for ngram in extract_word_ngrams(statement.tokens).union(
            *(extract_character_ngrams(normalize_word(token)) for token in statement.tokens)
        )
    )
    ngrams = sorted(ngram for ngram, count in counts.items() if count >= MIN_STATEMENT_COUNT)
    vocabulary = build_vocabulary(ngrams)
    inverse_frequencies = 1 + np.log(len(statements) / np.array([counts[item] for item in ngrams]))
    vectorizer = StatementVectorizer(vocabulary, inverse_frequencies)
    vectors = vectorizer.vectorize_statements([statement.tokens for statement in statements])
    matrix = csr_matrix(
        (vectors.values, (vectors.rows, vectors.columns)), (len(statements), len(ngrams))
    )
    regression = LogisticRegression(C=INVERSE_REGULARIZATION, max_iter=300).fit(
        matrix,
        [statement.section_index for statement in statements],
        sample_weight=[note.weight for note in notes for _ in note.statements],
    )
    return StatementClassifier(vectorizer, regression.coef_.T, regression.intercept_)
