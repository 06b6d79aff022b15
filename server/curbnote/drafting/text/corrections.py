"""Applies self-corrections such as "left knee, sorry, right knee".

The retracted words are removed only when they line up with the words after the marker.
Otherwise the text stays as spoken. Either way a token is marked for review.
"""

from collections.abc import Sequence
from dataclasses import replace

from curbnote.drafting.text.correction_extent import (
    MAX_RETRACTED_LENGTH,
    Evidence,
    find_replaced_span,
    find_retracted_length,
    is_substitute,
)
from curbnote.drafting.text.correction_markers import Marker, match_marker
from curbnote.drafting.text.tokens import Token, get_word, split_words
from curbnote.drafting.text.word_classes import SIDES, get_word_class

WEAK_MARKER_REACH = 4
# A word after "I mean" that shows it to be a figure of speech.
CLAUSE_OPENERS = split_words("it it's he he's she she's they they're we i that that's there's to")


def may_be_unmarked_correction(spoken: Sequence[Token], token: Token) -> bool:
    """Whether only a filler or "no" separates two values: "the left, uh, right knee"."""
    if token.word in SIDES and get_word(spoken, len(spoken) - 1) == "no":
        # "left knee no right knee" is a correction or a negation.
        return any(is_substitute(old, token) and not old.ends_sentence for old in spoken[-3:-1])
    return (
        token.follows_filler
        and len(spoken) > 0
        and not spoken[-1].ends_sentence
        and get_word_class(token.word) in ("number", "side")
        and is_substitute(spoken[-1], token)
        and not token.is_ambiguous
    )


def is_worth_review(tokens: Sequence[Token], index: int, marker: Marker) -> bool:
    """Whether a marker that changed nothing probably announces a correction."""
    if marker.evidence == Evidence.LIKELY:
        is_idiom = tokens[index].word == "i" and get_word(tokens, marker.end) in CLAUSE_OPENERS
        return index > 0 and not tokens[index - 1].ends_sentence and not is_idiom
    if marker.evidence == Evidence.WEAK:
        recent = tokens[max(index - WEAK_MARKER_REACH, 0) : index]
        repair = tokens[marker.end : marker.end + 1]
        return any(is_substitute(old, new) for old in recent for new in repair)
    return True


def build_replacement(retracted: Sequence[Token], repair: Sequence[Token]) -> list[Token]:
    """Return the repair up to its first changed word, which is the one to review."""
    pairs = enumerate(zip(retracted, repair, strict=False))
    changed_index = next((index for index, (old, new) in pairs if old.word != new.word), 0)
    tokens = list(repair[: changed_index + 1])
    tokens[0] = replace(tokens[0], start=retracted[0].start, prefix=retracted[0].prefix)
    tokens[-1] = replace(tokens[-1], is_correction=True)
    return tokens


def apply_corrections(tokens: Sequence[Token]) -> list[Token]:
    result: list[Token] = []
    index = 0
    while index < len(tokens):
        marker = match_marker(tokens, index)
        if marker is None:
            token = tokens[index]
            is_correction = may_be_unmarked_correction(result, token)
            result.append(replace(token, is_correction=True) if is_correction else token)
            index += 1
            continue
        repair = tokens[marker.end : marker.end + MAX_RETRACTED_LENGTH]
        if length := find_retracted_length(result, repair, marker.evidence):
            replacement = build_replacement(result[-length:], repair)
            result[-length:] = replacement
            index = marker.end + len(replacement)
        elif span := find_replaced_span(result, repair, marker.evidence):
            old, last = result[span.start], repair[len(span) - 1]
            result[span.start] = replace(old, text=repair[0].text, is_correction=True)
            result[-1] = replace(
                result[-1], end=last.end, suffix=last.suffix, separator=last.separator
            )
            index = marker.end + len(span)
        else:
            is_correction = is_worth_review(tokens, index, marker)
            result.append(replace(tokens[index], is_correction=is_correction))
            result.extend(tokens[index + 1 : marker.end])
            index = marker.end
    return result
