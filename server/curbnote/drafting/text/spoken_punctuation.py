"""Obeys spoken punctuation, and leaves "a period of rest" and "colon resection" alone."""

from collections.abc import Sequence
from dataclasses import replace

from curbnote.drafting.text.tokens import (
    Token,
    get_following_words,
    get_phrase,
    get_preceding_word,
    get_word,
    split_words,
)

MARKS = {
    ("period",): ".",
    ("full", "stop"): ".",
    ("comma",): ",",
    ("colon",): ":",
    ("semicolon",): ";",
    ("semi", "colon"): ";",
    ("question", "mark"): "?",
    ("exclamation", "point"): "!",
    ("exclamation", "mark"): "!",
    ("new", "line"): "\n",
    ("next", "line"): "\n",
    ("newline",): "\n",
    ("new", "paragraph"): "\n",
    ("next", "paragraph"): "\n",
    ("open", "paren"): "(",
    ("open", "parenthesis"): "(",
    ("close", "paren"): ")",
    ("close", "parenthesis"): ")",
    ("open", "parentheses"): "(",
    ("close", "parentheses"): ")",
    ("open", "quote"): "“",
    ("quote",): "“",
    ("unquote",): "”",
    ("close", "quote"): "”",
    ("end", "quote"): "”",
}
FIRST_WORDS = frozenset(phrase[0] for phrase in MARKS)
OPENING_MARKS = ("(", "“")
MAX_QUOTATION_LENGTH = 40
# Bounds the cost of attaching each further mark to the same token.
MAX_SUFFIX_LENGTH = 16
DETERMINERS = split_words("a an the his their my our your each every per any another")
# A word that makes the following "period" or "colon" a noun.
NOUN_MODIFIERS = {
    "period": split_words(
        "cert certification recert recertification benefit grace waiting trial menstrual "
        "lookback payment enrollment postoperative postpartum adjustment reporting transition "
        "penalty honeymoon"
    ),
    "colon": split_words(
        "her of for with and had has sigmoid ascending descending transverse left right "
        "proximal distal metastatic spastic"
    ),
}
PERIOD_ADJECTIVES = split_words("brief short long extended prolonged same last next first second")
COLON_NOUNS = split_words(
    "cancer ca resection surgery polyp polyps mass tumor screening removed cleanse perforation"
)
# Either the end of a sentence ("pain at rest period") or a modifier ("a rest period").
AMBIGUOUS_MODIFIERS = split_words("rest day week month hour minute time recovery healing op")
DURATION_DETERMINERS = DETERMINERS - {"a", "per", "every", "each"} | {"this", "that"}
COLON_LABELS = split_words("subjective objective assessment plan impression vitals goals")


def is_period_noun(tokens: Sequence[Token], index: int) -> bool:
    preceding = get_preceding_word(tokens, index)
    if get_following_words(tokens, index, 1) == ["of"] and get_word(tokens, index + 2) != "note":
        return True
    if preceding in PERIOD_ADJECTIVES:
        return get_word(tokens, index - 2) in DETERMINERS - {"per"} | {
            "this",
            "that",
            "her",
            "very",
        }
    if preceding == "rest":
        return get_word(tokens, index - 2) not in ("at", "with", "to", "and", "after", "the", "of")
    if preceding in AMBIGUOUS_MODIFIERS:
        # "this sixty day period" and "a two week period", but not "twice a week period".
        is_numbered = get_word(tokens, index - 3) in DETERMINERS | {"this", "next", "last"}
        return is_numbered and get_word(tokens, index - 2) not in DURATION_DETERMINERS | {"a"}
    return False


def has_closing_quote(tokens: Sequence[Token], index: int) -> bool:
    """Whether a closing mark follows the "quote" at `index`, with words between the two."""
    marks = (
        (position, MARKS.get(match_mark(tokens, position)))
        for position in range(index + 1, min(index + MAX_QUOTATION_LENGTH, len(tokens)))
    )
    position, mark = next((item for item in marks if item[1] in ("“", "”")), (0, None))
    return mark == "”" and position > index + 1


def is_ordinary_word(tokens: Sequence[Token], index: int, *, is_dictating_marks: bool) -> bool:
    word, preceding = tokens[index].word, get_preceding_word(tokens, index)
    if index > 0 and tokens[index - 1].suffix == "-":
        return True
    if word == "quote":
        return not has_closing_quote(tokens, index)
    if word == "unquote":
        return preceding == "quote"
    if word == "colon" and preceding in COLON_LABELS:
        return False
    is_article = preceding in DETERMINERS and get_word(tokens, index - 2) not in (
        "min",
        "mod",
        "max",
    )
    if is_article or preceding in NOUN_MODIFIERS.get(word, ()):
        return True
    if word == "colon":
        return not is_dictating_marks or get_word(tokens, index + 1) in COLON_NOUNS
    if word == "period":
        return not is_dictating_marks or is_period_noun(tokens, index)
    if word in ("new", "next") and get_word(tokens, index + 1) == "line":
        return not is_dictating_marks and index > 0 and not tokens[index - 1].has_pause
    return False


def match_mark(tokens: Sequence[Token], index: int) -> tuple[str, ...]:
    if tokens[index].word not in FIRST_WORDS:
        return ()
    words = tuple(get_phrase(tokens, index, 2))
    phrase = next((phrase for phrase in (words, words[:1]) if phrase in MARKS), ())
    return () if phrase and tokens[index + len(phrase) - 1].suffix == "-" else phrase


def detect_mark_dictation(tokens: Sequence[Token]) -> bool:
    """Whether the speaker dictates punctuation: two likely marks, or one as the last word."""
    indexes = [
        index
        for index in range(len(tokens))
        if match_mark(tokens, index)
        and not is_ordinary_word(tokens, index, is_dictating_marks=True)
        and (tokens[index].word != "colon" or get_word(tokens, index - 1) in COLON_LABELS)
    ]
    is_last_word = indexes == [len(tokens) - 1] and not tokens[-1].suffix
    return len(indexes) >= 2 or is_last_word


def attach_mark(token: Token, mark: str, end: int) -> Token:
    if mark == "\n":
        return replace(token, separator="\n", end=end)
    kept_suffix = token.suffix if mark in ")”" else token.suffix.rstrip(".,;:")
    return replace(token, suffix=(kept_suffix + mark)[-MAX_SUFFIX_LENGTH:], end=end)


def apply_spoken_punctuation(tokens: Sequence[Token]) -> list[Token]:
    is_dictating_marks = detect_mark_dictation(tokens)
    result: list[Token] = []
    opening_marks = ""
    index = 0
    while index < len(tokens):
        phrase = match_mark(tokens, index)
        if not phrase or is_ordinary_word(tokens, index, is_dictating_marks=is_dictating_marks):
            token = tokens[index]
            result.append(
                replace(token, prefix=opening_marks + token.prefix) if opening_marks else token
            )
            opening_marks = ""
            index += 1
            continue
        index += len(phrase)
        last = tokens[index - 1]
        if MARKS[phrase] in OPENING_MARKS:
            opening_marks += MARKS[phrase]
        elif result:
            result[-1] = attach_mark(result[-1], MARKS[phrase], last.end)
            if last.separator == "\n":
                result[-1] = attach_mark(result[-1], "\n", last.end)
    return result
