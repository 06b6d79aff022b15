"""Builds the network's training sequences, with new random variation for each epoch."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import groupby
from random import Random

import numpy as np

from curbnote.drafting.model.arrays import IndexArray
from curbnote.drafting.model.features import extract_token_features
from curbnote.drafting.model.network import GroupedVocabulary, group_vocabulary, index_features
from curbnote.drafting.model.storage import build_vocabulary
from curbnote.drafting.text.tokens import Token
from training.corpus import LabelledStatement, Note

MIN_FEATURE_COUNT = 2
MIN_BIGRAM_COUNT = 6
STRIPPED_SHARE = 0.7
CASED_SHARE_OF_STRIPPED = 0.15
SHUFFLED_SHARE = 0.5
PLACEHOLDER_SHARE = 0.005
SEQUENCE_LENGTH_RANGE = (20, 200)
SECTION_TARGET, START_TARGET, COMMA_TARGET = range(3)
NO_TARGET = -1


@dataclass(frozen=True)
class Example:
    feature_indexes: IndexArray  # (token, feature)
    targets: IndexArray  # (token, 3)


def select_features(notes: Sequence[Note]) -> dict[str, int]:
    counts = Counter(
        f"{name}={value}"
        for note in notes
        for name, values in extract_token_features(note.tokens).items()
        for value in values
    )
    selected = [
        feature
        for feature, count in sorted(counts.items())
        if count >= (MIN_BIGRAM_COUNT if feature.startswith("bigram=") else MIN_FEATURE_COUNT)
    ]
    return build_vocabulary(["<unknown>", *selected])


def shuffle_runs(
    statements: Sequence[LabelledStatement], random: Random
) -> list[LabelledStatement]:
    """Shuffle runs of up to three statements of one section, so that order is no shortcut."""
    runs = []
    for _, group in groupby(statements, key=lambda statement: statement.section_index):
        remaining = list(group)
        while remaining:
            length = random.randint(1, 3)
            runs.append(remaining[:length])
            del remaining[:length]
    random.shuffle(runs)
    return [statement for run in runs for statement in run]


def split_sequences(
    statements: Sequence[LabelledStatement], random: Random
) -> Iterator[Sequence[LabelledStatement]]:
    start = 0
    remaining_length = random.randint(*SEQUENCE_LENGTH_RANGE)
    for end, statement in enumerate(statements, 1):
        remaining_length -= len(statement.tokens)
        if remaining_length <= 0 or end == len(statements):
            yield statements[start:end]
            start, remaining_length = end, random.randint(*SEQUENCE_LENGTH_RANGE)


def strip_token(token: Token, *, keep_case: bool) -> Token:
    text = token.text if keep_case else token.word
    return Token(text, token.start, token.end, follows_filler=token.follows_filler)


def build_example(
    statements: Sequence[LabelledStatement], vocabulary: GroupedVocabulary, random: Random
) -> Example:
    is_stripped = random.random() < STRIPPED_SHARE
    keep_case = random.random() < CASED_SHARE_OF_STRIPPED
    tokens, targets = [], []
    for statement in statements:
        has_comma_targets = is_stripped and statement.tokens[-1].ends_sentence
        for index, token in enumerate(statement.tokens):
            comma_target = token.suffix in (",", ";", ":") if has_comma_targets else NO_TARGET
            targets.append((statement.section_index, index == 0, comma_target))
            if is_stripped:
                token = strip_token(token, keep_case=keep_case and index > 0)
            is_placeholder = random.random() < PLACEHOLDER_SHARE
            tokens.append(replace(token, text="[NAME_1]") if is_placeholder else token)
    return Example(index_features(tokens, vocabulary), np.array(targets, np.intp))


def sample_examples(
    notes: Sequence[Note], vocabulary: Mapping[str, int], random: Random
) -> list[Example]:
    grouped_vocabulary = group_vocabulary(vocabulary)
    examples = []
    for note in notes:
        if random.random() >= note.weight:
            continue
        is_shuffled = random.random() < SHUFFLED_SHARE
        statements = shuffle_runs(note.statements, random) if is_shuffled else note.statements
        for sequence in split_sequences(statements, random):
            examples.append(build_example(sequence, grouped_vocabulary, random))
    return examples
