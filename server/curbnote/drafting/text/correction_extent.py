"""Decides which words a self-correction retracts. When in doubt, it retracts none."""

from collections.abc import Sequence
from enum import IntEnum

from curbnote.drafting.text.number_words import NUMBER_WORDS
from curbnote.drafting.text.tokens import PLACEHOLDER, Token, get_word, split_words
from curbnote.drafting.text.word_classes import FUNCTION_WORDS, get_word_class, is_negation

MAX_RETRACTED_LENGTH = 8
NEGATION_SCOPE_LENGTH = 2
CLINICAL_CLASSES = split_words("number side unit duration frequency drug")
MAX_RESTARTED_LENGTH = 4
# How many words can lie between a replaced value and the marker.
MAX_KEPT_LENGTH = 3
PREPOSITIONS = split_words(
    "in on at by under over behind beside near with from into onto before after above below for to"
)
DETERMINERS = split_words("a an the his her their my")
SUBJECTS = split_words("he she they we i he's she's i'll we'll it's that's there's")
CONJUNCTIONS = split_words("and but so then")
COPULAS = split_words("is was are were be")
PARTICLES = split_words("out up off down")
# The empty string is the end of the transcript.
PHRASE_BOUNDARIES = PREPOSITIONS | SUBJECTS | CONJUNCTIONS | {"or", ""}
LEVEL_NOUNS = split_words("assist assistance guard a")
# These can replace a side when the noun is repeated: "the left wall, sorry, the back wall".
POSITIONS = split_words("front back rear top bottom middle center")


class Evidence(IntEnum):
    """How surely a marker announces a correction."""

    NONE = 0
    WEAK = 1
    LIKELY = 2
    # An explicit marker can still be a mere apology, and a certain one cannot.
    EXPLICIT = 3
    CERTAIN = 4


def is_substitute(old: Token, new: Token) -> bool:
    """Whether `new` is a different word of the class of `old`."""
    word_class = get_word_class(old.word)
    if old.word == new.word or word_class is None or word_class != get_word_class(new.word):
        return False
    # "128/70, sorry, 76" does not say which part changes.
    return all(mark in new.text for mark in ("/", " x ") if mark in old.text)


def is_protected(token: Token) -> bool:
    """Whether only a word of the same class may replace `token`."""
    return is_negation(token.word) or get_word_class(token.word) in CLINICAL_CLASSES


def count_repeated_words(retracted: Sequence[Token], repair: Sequence[Token]) -> int:
    return sum(old.word == new.word for old, new in zip(retracted, repair, strict=False))


def is_aligned(retracted: Sequence[Token], repair: Sequence[Token], evidence: Evidence) -> bool:
    """Whether `repair` restates all of `retracted`, word for word, with some change."""
    if len(repair) < len(retracted) or any(t.ends_sentence for t in repair[: len(retracted) - 1]):
        return False
    changes = [
        (old, new) for old, new in zip(retracted, repair, strict=False) if old.word != new.word
    ]
    # A score such as "5/10" stands for several words, most of which a repair repeats.
    has_repeated_word = len(changes) < len(retracted) or "/" in retracted[0].text
    if not changes:
        # A false start, "on the, sorry, on the bed", but never "(no) redness, sorry, redness".
        return evidence >= Evidence.EXPLICIT and all(t.word in FUNCTION_WORDS for t in retracted)
    if all(is_substitute(old, new) for old, new in changes):
        return has_repeated_word or evidence > Evidence.WEAK
    if len(changes) > 1 or len(retracted) == 1 or evidence == Evidence.WEAK:
        return False
    [(old, new)] = changes
    if get_word_class(old.word) == "side" and new.word in POSITIONS:
        return old is not retracted[-1]
    if old.word in FUNCTION_WORDS or new.word in FUNCTION_WORDS:
        return False
    if old.word in PARTICLES and new.word not in PARTICLES:
        return False
    is_content_repeated = any(t.word not in FUNCTION_WORDS for t in retracted if t is not old)
    return not is_protected(old) and (is_content_repeated or evidence >= Evidence.EXPLICIT)


def is_rephrased(retracted: Sequence[Token], repair: Sequence[Token]) -> bool:
    """Whether both ends are repeated: "a spica cast, sorry, a long leg cast"."""
    last = retracted[-1]
    return (
        2 <= len(retracted) <= 4
        and retracted[0].word == repair[0].word
        and any(
            t.word == last.word or is_substitute(last, t) for t in repair[2 : len(retracted) + 1]
        )
        and count_repeated_words(retracted, repair) < len(retracted)
        and not any(map(is_protected, retracted[1:-1]))
    )


def are_values_restated(retracted: Sequence[Token], repair: Sequence[Token]) -> bool:
    """Whether `repair` has a new value for each number, side, unit and drug of `retracted`."""
    restated_classes = {get_word_class(token.word) for token in repair[: len(retracted) + 1]}
    return all(
        not is_negation(token.word)
        and "/" not in token.text
        and " x " not in token.text
        and get_word_class(token.word) in restated_classes
        for token in retracted
        if is_protected(token)
    )


def is_short_phrase(repair: Sequence[Token], max_length: int) -> bool:
    """Whether `repair` opens with a phrase, and not with a clause: "the man fell twice"."""
    for index, token in enumerate(repair[1:max_length], 1):
        if token.word in COPULAS:
            return False
        if token.has_pause or get_word(repair, index + 1) in PHRASE_BOUNDARIES:
            return True
    return False


def is_restarted(retracted: Sequence[Token], repair: Sequence[Token], evidence: Evidence) -> bool:
    """Whether `repair` starts a short phrase again: "on the cheek, no wait, under the jaw"."""
    first, new_first = retracted[0].word, repair[0].word
    if not 2 <= len(retracted) <= MAX_RESTARTED_LENGTH or len(repair) < 2:
        return False
    is_one_phrase = not any(
        token.word in PHRASE_BOUNDARIES | COPULAS for token in retracted[1:]
    ) and not any(token.has_pause for token in retracted[:-1])
    if first == new_first:
        is_anchored = first in PREPOSITIONS | DETERMINERS
    else:
        has_determiners = {retracted[1].word, repair[1].word} <= DETERMINERS
        is_anchored = {first, new_first} <= DETERMINERS or (
            {first, new_first} <= PREPOSITIONS and has_determiners
        )
        is_anchored &= evidence >= Evidence.EXPLICIT
    is_announced = evidence == Evidence.CERTAIN or is_short_phrase(repair, len(retracted) + 1)
    return is_anchored and is_one_phrase and is_announced and are_values_restated(retracted, repair)


def is_level_changed(retracted: Sequence[Token], repair: Sequence[Token]) -> bool:
    """Whether one level of assistance replaces another: "min assist, sorry, supervision"."""
    return (
        len(retracted) > 1
        and get_word_class(retracted[0].word) == get_word_class(repair[0].word) == "level"
        and all(token.word in LEVEL_NOUNS for token in retracted[1:])
    )


def is_word_replaced(spoken: Sequence[Token], repair: Sequence[Token], evidence: Evidence) -> bool:
    """Whether one word of no known class replaces another: "in Ohio, sorry, Indiana, and"."""
    old, new = spoken[-1], repair[0]
    if any(is_protected(t) or t.word in FUNCTION_WORDS | SUBJECTS for t in (old, new)):
        return False
    is_whole_phrase = get_word(spoken, len(spoken) - 2) in FUNCTION_WORDS
    is_single_word = len(repair) == 1 or new.has_pause
    is_placeholder = PLACEHOLDER.search(new.text) is not None
    is_unpunctuated_word = get_word(repair, 1) in PHRASE_BOUNDARIES and not new.word.endswith("ed")
    is_announced = is_single_word or (is_unpunctuated_word and evidence == Evidence.CERTAIN)
    return is_whole_phrase and is_announced and not is_placeholder and old.word != new.word


def can_retract(spoken: Sequence[Token], length: int) -> bool:
    retracted, kept = spoken[-length:], spoken[-length - NEGATION_SCOPE_LENGTH : -length]
    if any(token.ends_sentence for token in retracted[:-1]):
        return False
    if any(PLACEHOLDER.search(token.text) for token in retracted):
        return False
    if not kept or kept[-1].has_pause:
        return True
    splits_number = kept[-1].word in NUMBER_WORDS and retracted[0].word in NUMBER_WORDS
    # In "no left weakness, sorry, right weakness", the negation may be retracted too.
    return not splits_number and not any(is_negation(token.word) for token in kept)


def find_retracted_length(
    spoken: Sequence[Token], repair: Sequence[Token], evidence: Evidence
) -> int:
    """Return how many trailing tokens of `spoken` the repair replaces, or 0 if that is unclear."""
    if not spoken or not repair or (spoken[-1].ends_sentence and evidence < Evidence.EXPLICIT):
        return 0
    max_length = min(len(spoken), MAX_RETRACTED_LENGTH)
    candidates = [spoken[-n:] for n in range(1, max_length + 1) if can_retract(spoken, n)]
    matches = [item for item in candidates if is_aligned(item, repair, evidence)]
    if not matches and evidence >= Evidence.EXPLICIT:
        matches = [item for item in candidates if is_rephrased(item, repair)]
    if matches:
        return len(max(matches, key=lambda item: count_repeated_words(item, repair)))
    if evidence < (Evidence.CERTAIN if spoken[-1].ends_sentence else Evidence.LIKELY):
        return 0
    for candidate in candidates:
        if is_restarted(candidate, repair, evidence) or is_level_changed(candidate, repair):
            return len(candidate)
    return int(can_retract(spoken, 1) and is_word_replaced(spoken, repair, evidence))


def find_replaced_span(
    spoken: Sequence[Token], repair: Sequence[Token], evidence: Evidence
) -> range:
    """Return the indexes of "12 units" in "12 units of lispro, sorry, 14 units.", or no index.

    The repair is one word, or one word and its unit or noun, and nothing continues it.
    """
    if evidence < Evidence.LIKELY or not repair:
        return range(0)
    indexes = [
        index
        for index in range(max(len(spoken) - MAX_RETRACTED_LENGTH, 0), len(spoken))
        if get_word_class(spoken[index].word) == get_word_class(repair[0].word)
    ]
    if len(indexes) != 1 or not is_substitute(spoken[indexes[0]], repair[0]):
        return range(0)
    [start] = indexes
    length = 1 + count_repeated_words(spoken[start + 1 : start + 2], repair[1:])
    kept, following = spoken[start + length :], get_word(repair, length)
    # After "20 mg daily", the "at night" of "40 mg at night" may replace "daily".
    is_unit_kept = len(kept) == 1 and get_word_class(kept[0].word) in ("unit", "body_part")
    boundaries = PHRASE_BOUNDARIES if is_unit_kept else PHRASE_BOUNDARIES - PREPOSITIONS
    is_complete = repair[length - 1].has_pause or following in boundaries - {"or", "to"}
    is_near = len(kept) <= MAX_KEPT_LENGTH
    is_clear = is_complete and is_near and can_retract(spoken, len(spoken) - start)
    return range(start, start + length) if is_clear else range(0)
