"""The review check of both backends. It marks values and never edits text."""

from collections.abc import Sequence

from curbnote.drafting.review.abbreviations import find_do_not_use_abbreviations
from curbnote.drafting.review.ambiguity import (
    find_ambiguous_numbers,
    find_detached_findings,
    find_spelling,
)
from curbnote.drafting.review.fidelity import (
    find_missing_values,
    find_source_range,
    find_unsupported_values,
)
from curbnote.drafting.review.vitals import find_implausible_vitals
from curbnote.drafting.schemas import ReviewFlag, ReviewReason
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.tokens import Token

# Each flag repeats its sentence, so the count bounds the size of the response.
MAX_SENTENCE_FLAG_COUNT = 20


def review_sentence(tokens: Sequence[Token], sentence: Sentence) -> list[ReviewFlag]:
    indexes = find_source_range(tokens, sentence)
    source = tokens[indexes.start : indexes.stop]
    findings: dict[ReviewReason, list[str]] = {
        "self_correction": [
            find_spelling([token], sentence.text) for token in source if token.is_correction
        ],
        "ambiguous_number": list(find_ambiguous_numbers(source, sentence.text)),
        "negation_scope": find_detached_findings(tokens, indexes.start, sentence.text),
        "implausible_vital": list(find_implausible_vitals(sentence.text)),
        "do_not_use_abbreviation": find_do_not_use_abbreviations(sentence.text),
    }
    flags = list(find_unsupported_values(source, sentence))
    flags += (
        ReviewFlag(reason=reason, section=sentence.section, sentence=sentence.text, text=text)
        for reason, texts in findings.items()
        for text in dict.fromkeys(texts)
    )
    return flags[:MAX_SENTENCE_FLAG_COUNT]


def review_draft(
    transcript: str, tokens: Sequence[Token], sentences: Sequence[Sentence]
) -> list[ReviewFlag]:
    """`tokens` is `clean_transcript(transcript)`, so a retracted value counts as not dictated."""
    flags = [flag for sentence in sentences for flag in review_sentence(tokens, sentence)]
    return [*flags, *find_missing_values(transcript, tokens, sentences)]
