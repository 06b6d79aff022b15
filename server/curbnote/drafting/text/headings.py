"""Recognizes spoken and typed section headings, and leaves "plan of care" alone."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from curbnote.drafting.schemas import Section
from curbnote.drafting.text.tokens import Token, get_preceding_word, get_word, split_words

SECTION_BY_WORD: dict[str, Section] = {
    "subjective": "subjective",
    "objective": "objective",
    "assessment": "assessment",
    "impression": "assessment",
    "plan": "plan",
}
SECTION_BY_INITIAL: dict[str, Section] = {item[0]: item for item in SECTION_BY_WORD.values()}
HEADING = re.compile(
    r"(?:(?:and|now|then|next|finally) )*"
    r"(?P<introduction>(?:for|under|as for|as far as|in terms of|moving on to|moving to|on to|onto"
    r"|back to|add to|going to|jumping to|starting with) )?"
    r"(?P<article>the |my )?"
    r"(?P<name>subjective|objective|assessment|impression|plan)"
    r"(?P<ending>ly| goes| section| part| portion| wise| findings| data)? "
)
MAX_HEADING_LENGTH = 8
KEPT_ENDINGS = ("ly", " findings", " data")
# A following word that makes the name part of a sentence: "plan was to", "objective measures".
SENTENCE_CONTINUATIONS = split_words(
    "was are were for will would remains stays has had and with from in on at shows showed "
    "reveals revealed completed done measures evidence signs include show complaints report "
    "reports reviewed discussed updated includes visit testing"
)

# Words that form a noun with the name after them: "a safety plan", "the housing assessment".
NAME_MODIFIERS = split_words(
    "game safety care treatment action backup meal payment discharge emergency insurance drug "
    "housing risk needs caregiver skin pain wound home swallow cognitive initial full"
)
MODIFIER_DETERMINERS = split_words("a an the his her their my our")
SUICIDE_RISK_WORDS = split_words("ideation thoughts intent si")


@dataclass(frozen=True)
class Heading:
    """`token_count` is 0 if the words stay in the sentence: "subjectively", "the plan is to"."""

    section: Section
    token_count: int


def is_compound_noun(tokens: Sequence[Token], index: int) -> bool:
    """Whether the section name at `index` belongs to the words before it, and so is no heading."""
    if tokens[index].word not in ("plan", "assessment") or tokens[index].suffix == ":":
        return False
    preceding = get_preceding_word(tokens, index)
    has_determiner = get_word(tokens, index - 2) in MODIFIER_DETERMINERS or (
        get_word(tokens, index - 2) in NAME_MODIFIERS
        and get_word(tokens, index - 3) in MODIFIER_DETERMINERS
    )
    is_risk = preceding in SUICIDE_RISK_WORDS and tokens[index].word == "plan"
    return is_risk or (preceding in NAME_MODIFIERS and has_determiner)


def match_heading(statement: Sequence[Token]) -> Heading | None:
    """Return the heading that opens `statement`."""
    if not statement:
        return None
    if statement[0].suffix == ":" and statement[0].word in SECTION_BY_INITIAL:
        is_pulse = statement[0].word == "p" and get_word(statement, 1).isdigit()
        return None if is_pulse else Heading(SECTION_BY_INITIAL[statement[0].word], 1)
    match = HEADING.match("".join(f"{token.word} " for token in statement[:MAX_HEADING_LENGTH]))
    if match is None:
        return None
    token_count = len(match[0].split())
    section, last = SECTION_BY_WORD[match["name"]], statement[token_count - 1]
    following = "" if last.has_pause else get_word(statement, token_count)
    if last.suffix == "-" or following in ("of", "to"):
        return None
    if following == "is" or match["ending"] in KEPT_ENDINGS or match["name"] == "impression":
        return Heading(section, 0)
    if not following or match["introduction"]:
        return Heading(section, token_count)
    is_subject = following in SENTENCE_CONTINUATIONS or (match["article"] and not match["ending"])
    return None if is_subject else Heading(section, token_count)


def find_written_headings(tokens: Sequence[Token]) -> set[int]:
    """Return the index of each heading that follows a full stop and ends with a colon."""
    return {
        index
        for index, token in enumerate(tokens)
        if token.word in SECTION_BY_WORD
        and token.suffix == ":"
        and (token.text[0].isupper() or token.word in ("subjective", "objective"))
        and get_word(tokens, index - 1) not in ("and", "the", "my", "for", "care", "treatment")
    }
