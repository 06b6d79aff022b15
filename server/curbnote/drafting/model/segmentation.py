"""Chooses statement boundaries from the network's scores, by the Viterbi algorithm."""

import re
from collections.abc import Collection, Sequence
from itertools import pairwise, takewhile

import numpy as np

from curbnote.drafting.model.arrays import FloatArray
from curbnote.drafting.model.network import TokenScores
from curbnote.drafting.text.correction_markers import FIRST_WORDS as MARKER_FIRST_WORDS
from curbnote.drafting.text.headings import is_compound_noun
from curbnote.drafting.text.negation_scope import continues_negated_list
from curbnote.drafting.text.number_words import NUMBER_WORDS
from curbnote.drafting.text.tokens import Token, get_preceding_word, split_words
from curbnote.drafting.text.units import UNIT_SYMBOLS, UNITS
from curbnote.drafting.text.word_classes import get_word_class, is_negation

# How much a token's section score counts against its start score.
SECTION_WEIGHT = 0.3
CERTAIN_LOGIT = 1000.0
MAX_WRITTEN_SENTENCE_LENGTH = 50
WRITTEN_SENTENCE_PENALTY = 4.0
NEGATION_SCOPE_LENGTH = 5
NEGATION_SCOPE_PENALTY = 2.0
SUBJECT_WORDS = split_words("i we he she they it that there his her the patient pt")
# With a full stop, these end a sentence only before a capital: "50 ft. with", "C. diff", "p.o.".
SHORT_FORM = re.compile(r"pt|ft|lbs?|oz|min|sec|wks?|yrs?|tabs?|appt|etc|[b-h]|(?:[a-z]\.)+[a-z]")
LIST_NUMBER = re.compile(r"[1-9]\. ")
UNIT_WORDS = UNITS | {symbol.lower() for symbol in UNIT_SYMBOLS.values()}
# These govern the next word, unlike "not" and "didn't", which can end a sentence.
GOVERNING_WORDS = split_words("no without denies denied never nor or the an")
# A noun, and the words before it that grade it.
GRADES_BY_NOUN = {
    "progress": split_words("good steady slow some little minimal excellent making"),
    "risk": split_words("high moderate low fall aspiration"),
    "fall": split_words("high moderate low"),
}
OPPOSITE_SIDES = {"left": "right", "right": "left"}
MAX_SIDE_DISTANCE = 5


def is_inseparable(preceding: Token, token: Token) -> bool:
    """Whether a boundary between the tokens would split a word, a value or a correction."""
    if preceding.suffix == "." and preceding.separator == " ":
        is_abbreviation = SHORT_FORM.fullmatch(preceding.word) is not None
        return not preceding.ends_sentence or (is_abbreviation and not token.text[0].isupper())
    if preceding.has_pause:
        return False
    if token.is_correction and token.word in MARKER_FIRST_WORDS:
        return True
    if preceding.word in GRADES_BY_NOUN.get(token.word, ()):
        return True
    is_dose = preceding.text[-1].isdigit() and token.word in UNIT_WORDS
    is_dose |= preceding.word in ("mg", "mcg") and get_word_class(token.word) == "drug"
    is_number = preceding.is_ambiguous and (token.is_ambiguous or token.word in UNIT_WORDS)
    is_number |= preceding.word in NUMBER_WORDS | {"uh"} and token.word == "oh"
    return is_dose or is_number or preceding.word in GOVERNING_WORDS or preceding.separator == ""


def is_trailing_side(tokens: Sequence[Token], index: int) -> bool:
    """Whether `index` is the last word of "4 seconds right 2 seconds left"."""
    opposite, preceding = OPPOSITE_SIDES.get(tokens[index].word), get_preceding_word(tokens, index)
    if opposite is None or get_word_class(preceding) not in ("number", "unit", "duration"):
        return False
    return any(
        tokens[position].word == opposite
        and get_word_class(get_preceding_word(tokens, position)) == get_word_class(preceding)
        for position in range(max(index - MAX_SIDE_DISTANCE, 0), index)
    )


def is_list_number(tokens: Sequence[Token], index: int) -> bool:
    token = tokens[index]
    is_first_word = index == 0 or tokens[index - 1].ends_sentence or tokens[index - 1].suffix == ":"
    return (
        is_first_word
        and LIST_NUMBER.fullmatch(token.text + token.suffix + token.separator) is not None
    )


def may_be_negated(tokens: Sequence[Token], index: int) -> bool:
    """Whether a boundary before `index` could cut a word off its negation: "no fever | chills"."""
    word = tokens[index].word
    if is_negation(word) or word.partition("'")[0] in SUBJECT_WORDS:
        return False
    preceding = reversed(tokens[max(index - NEGATION_SCOPE_LENGTH, 0) : index])
    same_sentence = takewhile(lambda token: not token.ends_sentence, preceding)
    return any(is_negation(token.word) for token in same_sentence)


CONTINUATION_RULES = (continues_negated_list, is_trailing_side, is_compound_noun)


def adjust_start_logits(tokens: Sequence[Token], start_logits: FloatArray) -> FloatArray:
    """Follow the transcript's own punctuation wherever it has some."""
    logits = start_logits.copy()
    sentence_start = 0
    for index, token in enumerate(tokens):
        if token.ends_sentence:
            if token.suffix and index - sentence_start < MAX_WRITTEN_SENTENCE_LENGTH:
                logits[sentence_start + 1 : index + 1] -= WRITTEN_SENTENCE_PENALTY
            sentence_start = index + 1
    for index, (preceding, token) in enumerate(pairwise(tokens), 1):
        if is_inseparable(preceding, token) or is_list_number(tokens, index - 1):
            logits[index] = -CERTAIN_LOGIT
        elif preceding.ends_sentence:
            logits[index] = CERTAIN_LOGIT
        elif any(rule(tokens, index) for rule in CONTINUATION_RULES):
            logits[index] = -CERTAIN_LOGIT
        elif may_be_negated(tokens, index):
            logits[index] -= NEGATION_SCOPE_PENALTY
    return logits


def find_statement_starts(
    tokens: Sequence[Token], scores: TokenScores, required_starts: Collection[int]
) -> list[int]:
    """Return the index of each statement's first token. A section changes only at a start."""
    emissions = SECTION_WEIGHT * scores.section_log_probabilities
    start_logits = adjust_start_logits(tokens, scores.start_logits)
    start_logits[list(required_starts)] = CERTAIN_LOGIT
    totals = emissions[0].astype(np.float64)
    # For each token and section: whether a statement starts there, and the section before it.
    history = []
    for index in range(1, len(tokens)):
        best_section = int(totals.argmax())
        start_total = totals[best_section] + start_logits[index]
        history.append((start_total > totals, best_section))
        totals = np.maximum(totals, start_total) + emissions[index]

    starts = []
    section = int(totals.argmax())
    for index, (is_start, previous_section) in reversed(list(enumerate(history, 1))):
        if is_start[section]:
            starts.append(index)
            section = previous_section
    return [0, *reversed(starts)]
