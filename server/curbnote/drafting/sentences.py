"""A drafted sentence, and the response that both backends build from their sentences."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import get_args

from curbnote.drafting.schemas import DraftResponse, DraftSentence, ReviewFlag, Section

SECTIONS: tuple[Section, ...] = get_args(Section)


@dataclass(frozen=True)
class Sentence:
    """`start` and `end` are the offsets of the sentence's source in the transcript."""

    section: Section
    text: str
    start: int
    end: int


def build_response(
    transcript: str, sentences: Sequence[Sentence], review_flags: list[ReviewFlag]
) -> DraftResponse:
    subjective, objective, assessment, plan = (
        " ".join(sentence.text for sentence in sentences if sentence.section == section)
        for section in SECTIONS
    )
    return DraftResponse(
        subjective=subjective,
        objective=objective,
        assessment=assessment,
        plan=plan,
        sentences=[
            DraftSentence(
                section=item.section, text=item.text, source_text=transcript[item.start : item.end]
            )
            for item in sentences
        ],
        review_flags=review_flags,
    )
