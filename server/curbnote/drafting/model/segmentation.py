"""Chooses statement boundaries from the network's scores, by the Viterbi algorithm."""

import re
from collections.abc import Collection, Sequence
from itertools import pairwise
from math import inf

from curbnote.drafting.model.arrays import FloatArray
from curbnote.drafting.model.network import TokenScores
from curbnote.drafting.text.adjacent_numbers import COUNT_MODIFIERS, is_plural_noun
from curbnote.drafting.text.correction_markers import FIRST_WORDS as MARKER_FIRST_WORDS
from curbnote.drafting.text.headings import is_compound_noun
from curbnote.drafting.text.negation_scope import (
    FINDINGS,
    MAX_LIST_LENGTH,
    continues_negated_list,
    may_continue_negated_list,
)
from curbnote.drafting.text.number_words import NUMBER_WORDS
from curbnote.drafting.text.tokens import Token, get_preceding_word, get_word, split_words
from curbnote.drafting.text.units import MEASUREMENT_NAMES, UNIT_SYMBOLS, UNITS
from curbnote.drafting.text.word_classes import get_word_class, is_negation

# How much a token's section score counts against its start score.
SECTION_WEIGHT = 0.3
CERTAIN_LOGIT = 1000.0
MAX_WRITTEN_SENTENCE_LENGTH = 50
WRITTEN_SENTENCE_PENALTY = 4.0
NEGATION_SCOPE_LENGTH = 5
NEGATION_SCOPE_PENALTY = 2.0
NEGATED_LIST_PENALTY = 4.0
SUBJECT_WORDS = split_words("i we he she they it that there his her the patient pt")
# With a full stop, these end a sentence only before a capital: "50 ft. with", "C. diff", "p.o.".
SHORT_FORM = re.compile(r"pt|ft|lbs?|oz|min|sec|wks?|yrs?|tabs?|appt|etc|[b-h]|(?:[a-z]\.)+[a-z]")
LIST_NUMBER = re.compile(r"[1-9]\. ")
UNIT_WORDS = UNITS | {symbol.lower() for symbol in UNIT_SYMBOLS.values()}
# These govern the next word, unlike "not" and "didn't", which can end a sentence.
GOVERNING_WORDS = split_words("no without denies denied never nor or except the an")
# A noun, and the words before it that grade it.
GRADES_BY_NOUN = {
    "progress": split_words("good steady slow some little minimal excellent making"),
    "risk": split_words("high moderate low fall aspiration"),
    "fall": split_words("high moderate low"),
}
DOSE_CHANGES = split_words("increased decreased reduced doubled held stopped discontinued")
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
    if preceding.word in GOVERNING_WORDS or preceding.separator == "":
        return True
    if token.word in UNIT_WORDS:
        return preceding.text[-1].isdigit() or preceding.is_ambiguous
    if token.word == "oh" and (preceding.word in NUMBER_WORDS or preceding.word == "uh"):
        return True
    if preceding.is_ambiguous:
        return token.is_ambiguous or is_plural_noun(token.word) or token.word in COUNT_MODIFIERS
    if token.word in DOSE_CHANGES or token.text.replace(".", "").isdigit():
        return get_word_class(preceding.word) == "drug"
    return preceding.word in GRADES_BY_NOUN.get(token.word, ()) or (
        preceding.word in ("mg", "mcg") and get_word_class(token.word) == "drug"
    )


def get_measurement_class(tokens: Sequence[Token], index: int) -> str | None:
    """Return the class of the number or unit before `index`, or None."""
    word_class = get_word_class(get_preceding_word(tokens, index))
    return word_class if word_class in ("number", "unit", "duration") else None


def is_trailing_side(tokens: Sequence[Token], index: int) -> bool:
    """Whether `index` is either side of "4 seconds right 2 seconds left"."""
    measurement_class = get_measurement_class(tokens, index)
    nearby = range(max(index - MAX_SIDE_DISTANCE, 0), min(index + MAX_SIDE_DISTANCE, len(tokens)))
    return measurement_class is not None and any(
        tokens[position].word == OPPOSITE_SIDES[tokens[index].word]
        and get_measurement_class(tokens, position) == measurement_class
        for position in nearby
    )


def is_trailing_negation(tokens: Sequence[Token], index: int) -> bool:
    """Whether `index` negates the finding before it: "dizziness none", "edema absent"."""
    opens_phrase = get_word(tokens, index + 1) in ("of", "for", "any")
    return get_preceding_word(tokens, index) in FINDINGS and not opens_phrase


def is_trailing_value(tokens: Sequence[Token], index: int) -> bool:
    """Whether the next measurement follows the number at `index`: "breaks 2 heart rate 90"."""
    if tokens[index - 1].has_pause:
        return False
    name_index = index + 1 + (get_word(tokens, index + 1) in ("heart", "blood"))
    has_own_value = get_word_class(get_word(tokens, name_index + 1)) == "number"
    return get_word(tokens, name_index) in MEASUREMENT_NAMES and has_own_value


def belongs_to_preceding(tokens: Sequence[Token], index: int) -> bool:
    word = tokens[index].word
    if word in OPPOSITE_SIDES:
        return is_trailing_side(tokens, index)
    if word in ("none", "absent"):
        return is_trailing_negation(tokens, index)
    if word.isdigit():
        return is_trailing_value(tokens, index)
    return is_compound_noun(tokens, index)


def is_list_number(tokens: Sequence[Token], index: int) -> bool:
    token = tokens[index]
    if token.suffix != "." or not LIST_NUMBER.fullmatch(f"{token.text}.{token.separator}"):
        return False
    return index == 0 or tokens[index - 1].ends_sentence or tokens[index - 1].suffix == ":"


def compute_negation_penalty(
    tokens: Sequence[Token], index: int, negation_distance: float
) -> float:
    """Penalize a boundary that could cut `index` off its negation: "no fever | chills"."""
    word = tokens[index].word
    if negation_distance == 2 and (tokens[index - 2].word, tokens[index - 1].word) == (
        "no",
        "longer",
    ):
        return CERTAIN_LOGIT
    if continues_negated_list(tokens, index):
        return CERTAIN_LOGIT
    if may_continue_negated_list(tokens, index):
        return NEGATED_LIST_PENALTY
    opens_clause = is_negation(word) or word.partition("'")[0] in SUBJECT_WORDS
    is_in_scope = negation_distance <= NEGATION_SCOPE_LENGTH and not opens_clause
    return NEGATION_SCOPE_PENALTY if is_in_scope else 0.0


def adjust_start_logits(tokens: Sequence[Token], start_logits: FloatArray) -> FloatArray:
    """Follow the transcript's own punctuation wherever it has some."""
    logits = start_logits.copy()
    sentence_start = 0
    for index, token in enumerate(tokens):
        if token.ends_sentence:
            if token.suffix and index - sentence_start < MAX_WRITTEN_SENTENCE_LENGTH:
                logits[sentence_start + 1 : index + 1] -= WRITTEN_SENTENCE_PENALTY
            sentence_start = index + 1
    # The count of tokens since the sentence's last negation.
    negation_distance = inf
    for index, (preceding, token) in enumerate(pairwise(tokens), 1):
        if preceding.ends_sentence:
            negation_distance = inf
        else:
            negation_distance = 1 if is_negation(preceding.word) else negation_distance + 1
        if is_inseparable(preceding, token) or is_list_number(tokens, index - 1):
            logits[index] = -CERTAIN_LOGIT
        elif preceding.ends_sentence:
            logits[index] = CERTAIN_LOGIT
        elif belongs_to_preceding(tokens, index):
            logits[index] = -CERTAIN_LOGIT
        elif negation_distance <= MAX_LIST_LENGTH:
            logits[index] -= compute_negation_penalty(tokens, index, negation_distance)
    return logits


def find_statement_starts(
    tokens: Sequence[Token], scores: TokenScores, required_starts: Collection[int]
) -> list[int]:
    """Return the index of each statement's first token. A section changes only at a start."""
    emissions = SECTION_WEIGHT * scores.section_log_probabilities
    start_logits = adjust_start_logits(tokens, scores.start_logits)
    start_logits[list(required_starts)] = CERTAIN_LOGIT
    # Python floats, because NumPy's call overhead exceeds the arithmetic on four sections.
    totals, *emission_rows = emissions.tolist()
    # For each token: the section totals before it, and the total if a statement starts there.
    history = []
    for emission_row, start_logit in zip(emission_rows, start_logits[1:].tolist(), strict=True):
        start_total = max(totals) + start_logit
        history.append((totals, start_total))
        totals = [
            (total if total > start_total else start_total) + emission_row[section]
            for section, total in enumerate(totals)
        ]

    starts = []
    section = totals.index(max(totals))
    for index, (totals, start_total) in reversed(list(enumerate(history, 1))):
        if start_total > totals[section]:
            starts.append(index)
            section = totals.index(max(totals))
    return [0, *reversed(starts)]
