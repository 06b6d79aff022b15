"""Removes hesitation sounds, and the discourse markers that open a statement."""

import re
from collections.abc import Sequence
from dataclasses import replace

from curbnote.drafting.text.number_words import NUMBER_WORDS
from curbnote.drafting.text.tokens import (
    Token,
    get_following_words,
    get_phrase,
    get_preceding_word,
    get_word,
    split_words,
)
from curbnote.drafting.text.word_classes import FUNCTION_WORDS, get_word_class

HESITATION = re.compile(r"u+m+|u+h+m*|erm+|hm+")
# "er" is also the emergency room, extended release and external rotation.
ER_PREDECESSORS = split_words(
    "the an to in at from of for with and or no any active passive resisted recent last local"
)
ER_SUCCESSORS = split_words("visit visits trip trips doctor nurse precautions if for")
ROTATION_WORDS = split_words(
    "shoulder shoulders hip hips ir rotation rotator flexion abduction degrees rom arom prom "
    "strength"
)
ROTATION_DISTANCE = 8
ER_PRECEDING_CLASSES = ("drug", "side", "body_part", "direction")
# Words around "you know" that make it part of the sentence.
YOU_KNOW_PREDECESSORS = split_words("do did don't if as let how what that when would")
YOU_KNOW_SUCCESSORS = split_words("what how who where why when if me that")
STUTTERED_WORDS = split_words(
    "the and with but of she he we they my their i'll i'm he's she's it's we'll he'll she'll"
)
# A repeated pair is a stutter if it has a word of each group: "on the, on the", "she was, she was".
STUTTERED_PAIRS = (
    (split_words("in on at to of for with from"), split_words("the a his her")),
    (split_words("i he she we they it"), split_words("is was has had will says said")),
)
# These are fillers only between commas.
PARENTHETICALS = (
    ("like",),
    ("oh",),
    ("let's", "see"),
    ("let", "me", "see"),
    ("let", "me", "think"),
    ("what", "was", "it"),
    ("what's", "it", "called"),
)
FIRST_WORDS = STUTTERED_WORDS.union(
    ("er", "you"),
    (phrase[0] for phrase in PARENTHETICALS),
    *(firsts for firsts, _ in STUTTERED_PAIRS),
)
BULLETS = split_words("- – • *")
# These can also be a finding: "appetite okay".
APPROVING_WORDS = split_words("okay ok alright")
OPENERS = (
    ("okay",),
    ("ok",),
    ("alright",),
    ("all", "right", "so"),
    ("yeah",),
    ("so",),
    ("oh",),
    ("anyway",),
    ("i", "mean"),
    ("let's", "see"),
    ("let", "me", "see"),
    ("let", "me", "think"),
    ("what", "else"),
)
OPENER_FIRST_WORDS = frozenset(opener[0] for opener in OPENERS)
# A following word that gives the opener a meaning: "okay to shower", "so far".
MEANINGFUL_CONTINUATIONS = split_words(
    "to for with per by from far that much many long if how whether about can could"
)


def is_er_filler(tokens: Sequence[Token], index: int) -> bool:
    preceding, following = get_preceding_word(tokens, index), get_following_words(tokens, index, 1)
    if not preceding and not following:
        return True
    nearby = tokens[max(index - ROTATION_DISTANCE, 0) : index + ROTATION_DISTANCE]
    is_near_rotation = any(token.word in ROTATION_WORDS for token in nearby)
    if {preceding, *following} == {"left", "right"} and not is_near_rotation:
        return True
    if preceding in ER_PREDECESSORS or get_word_class(preceding) in ER_PRECEDING_CLASSES:
        return False
    is_rotation = is_near_rotation and any(
        word in NUMBER_WORDS | FUNCTION_WORDS or word[0].isdigit() for word in following
    )
    return not is_rotation and ER_SUCCESSORS.isdisjoint(following)


def count_stutter_tokens(tokens: Sequence[Token], index: int) -> int:
    """Return the length of the words at `index` that the speaker says again at once, or 0."""
    first, second = tokens[index].word, get_word(tokens, index + 1)
    if first not in (second, get_word(tokens, index + 2), get_word(tokens, index + 3)):
        return 0
    is_pair = any(first in firsts and second in seconds for firsts, seconds in STUTTERED_PAIRS)
    length = 2 if is_pair else int(first in STUTTERED_WORDS)
    spoken = tokens[index : index + length]
    if not spoken or spoken[-1].ends_sentence or spoken[0].ends_sentence:
        return 0
    end = index + length
    end += HESITATION.fullmatch(get_word(tokens, end)) is not None
    is_repeated = [token.word for token in tokens[end : end + length]] == [first, second][:length]
    return length if is_repeated else 0


def count_parenthetical_tokens(tokens: Sequence[Token], index: int) -> int:
    if index == 0 or tokens[index - 1].suffix != ",":
        return 0
    words = tuple(get_phrase(tokens, index, 4))
    if words not in PARENTHETICALS or tokens[index + len(words) - 1].suffix != ",":
        return 0
    # Before a number, "like" means "about".
    is_estimate = words == ("like",) and get_word_class(get_word(tokens, index + 1)) == "number"
    return 0 if is_estimate else len(words)


def count_filler_tokens(tokens: Sequence[Token], index: int) -> int:
    """Return the length of the filler at `index`, or 0."""
    token = tokens[index]
    if token.word not in FIRST_WORDS and not HESITATION.fullmatch(token.word):
        return 0
    if token.word == "er":
        length = int(is_er_filler(tokens, index))
    elif token.word == "you" and get_following_words(tokens, index, 1) == ["know"]:
        is_verb = get_preceding_word(tokens, index) in YOU_KNOW_PREDECESSORS
        is_verb |= not YOU_KNOW_SUCCESSORS.isdisjoint(get_following_words(tokens, index, 2))
        length = 0 if is_verb else 2
    elif HESITATION.fullmatch(token.word):
        length = 1
    else:
        length = count_stutter_tokens(tokens, index) or count_parenthetical_tokens(tokens, index)
    if not length:
        return 0
    is_hyphenated = token.suffix == "-" or (index > 0 and tokens[index - 1].suffix == "-")
    is_interjection = get_following_words(tokens, index, 1) in (["huh"], ["oh"])
    return 0 if token.text.isupper() or is_hyphenated or is_interjection else length


def transfer_punctuation(token: Token, filler: Token) -> Token:
    """Return the token before a removed filler, with the punctuation that should remain."""
    if filler.ends_sentence and not token.ends_sentence:
        return replace(token, suffix=filler.suffix or token.suffix, separator=filler.separator)
    if token.suffix == "," and (token.word in FUNCTION_WORDS or token.word.endswith("'s")):
        return replace(token, suffix="")
    return token


def remove_hesitations(tokens: Sequence[Token]) -> list[Token]:
    result: list[Token] = []
    removed: list[Token] = []
    index = 0
    while index < len(tokens):
        token, length = tokens[index], count_filler_tokens(tokens, index)
        if length:
            removed += tokens[index : index + length]
            if result:
                result[-1] = transfer_punctuation(result[-1], removed[-1])
        elif removed:
            result.append(
                replace(token, prefix=removed[0].prefix + token.prefix, follows_filler=True)
            )
            removed = []
        else:
            result.append(token)
        index += length or 1
    return result


def count_opener_tokens(statement: Sequence[Token], preceding: Token | None = None) -> int:
    """Return how many leading tokens of `statement` are discourse markers or a list bullet."""
    first, second = get_word(statement, 0), get_word(statement, 1)
    may_be_finding = preceding and (not preceding.ends_sentence or preceding.suffix == "?")
    if first in APPROVING_WORDS and may_be_finding and second != "so":
        return 0
    count = int(first in BULLETS and second[:1].isalpha())
    while get_word(statement, count) in OPENER_FIRST_WORDS:
        words = tuple(token.word for token in statement[count : count + 3])
        length = next((len(opener) for opener in OPENERS if words[: len(opener)] == opener), 0)
        if not length or statement[count].prefix or statement[count].is_correction:
            return count
        last = statement[count + length - 1]
        following = get_word(statement, count + length)
        if not last.has_pause and (last.suffix or following in MEANINGFUL_CONTINUATIONS):
            return count
        count += length
    return count
