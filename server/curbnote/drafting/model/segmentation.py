"""Chooses statement boundaries from the network's scores, by the Viterbi algorithm."""

from collections.abc import Collection, Sequence

import numpy as np

from curbnote.drafting.model.network import TokenScores
from curbnote.drafting.text.tokens import Token
from curbnote.drafting.text.units import UNIT_SYMBOLS, UNITS
from curbnote.drafting.text.word_classes import is_negation

# How much a token's section score counts against its start score.
SECTION_WEIGHT = 0.3
START_BIAS = 0.3
CERTAIN_LOGIT = 1000.0
UNIT_WORDS = UNITS | {symbol.lower() for symbol in UNIT_SYMBOLS.values()}
# These govern the next word, unlike "not" and "didn't", which can end a sentence.
GOVERNING_WORDS = frozenset(("no", "without", "denies", "denied", "never", "nor"))


def is_inseparable(preceding: Token, token: Token) -> bool:
    """Whether punctuation between the tokens could change a negation or a dose."""
    if preceding.has_pause or token.text[0].isupper() and is_negation(preceding.word):
        return False
    is_dose = preceding.text[-1].isdigit() and token.word in UNIT_WORDS
    return is_dose or preceding.word in GOVERNING_WORDS or preceding.separator == ""


def is_written_boundary(preceding: Token, token: Token) -> bool:
    return preceding.separator == "\n" or (preceding.ends_sentence and "." not in preceding.text)


def find_statement_starts(
    tokens: Sequence[Token], scores: TokenScores, required_starts: Collection[int]
) -> list[int]:
    """Return the index of each statement's first token. A section changes only at a start."""
    emissions = SECTION_WEIGHT * scores.section_log_probabilities
    start_logits = scores.start_logits + START_BIAS
    totals = emissions[0].astype(np.float64)
    # For each token and section: whether a statement starts there, and the section before it.
    history = []
    for index in range(1, len(tokens)):
        logit = start_logits[index]
        if index in required_starts or is_written_boundary(tokens[index - 1], tokens[index]):
            logit = CERTAIN_LOGIT
        elif is_inseparable(tokens[index - 1], tokens[index]):
            logit = -CERTAIN_LOGIT
        best_section = int(totals.argmax())
        start_total = totals[best_section] + logit
        history.append((start_total > totals, best_section))
        totals = np.maximum(totals, start_total) + emissions[index]

    starts = []
    section = int(totals.argmax())
    for index, (is_start, previous_section) in reversed(list(enumerate(history, 1))):
        if is_start[section]:
            starts.append(index)
            section = previous_section
    return [0, *reversed(starts)]
