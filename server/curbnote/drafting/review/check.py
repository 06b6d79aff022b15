"""The review check of both backends. It marks values and never edits text."""

from collections.abc import Sequence
from itertools import islice

from curbnote.drafting.review.abbreviations import find_do_not_use_abbreviations
from curbnote.drafting.review.ambiguity import (
    find_ambiguous_numbers,
    find_detached_findings,
    find_spelling,
)
from curbnote.drafting.review.fidelity import FidelityCheck, find_source_range
from curbnote.drafting.review.vitals import find_implausible_vitals
from curbnote.drafting.schemas import ReviewFlag, ReviewReason
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.tokens import Token

# Each flag searches and repeats its sentence, so the count bounds the time and the response size.
MAX_SENTENCE_FLAG_COUNT = 20


def review_sentence(
    tokens: Sequence[Token], sentence: Sentence, fidelity_check: FidelityCheck
) -> list[ReviewFlag]:
    indexes = find_source_range(tokens, sentence)
    source = tokens[indexes.start : indexes.stop]
    corrections = {token.word: token for token in source if token.is_correction}
    findings: dict[ReviewReason, list[str]] = {
        "self_correction": [
            find_spelling([token], sentence.text)
            for token in islice(corrections.values(), MAX_SENTENCE_FLAG_COUNT)
        ],
        "ambiguous_number": [
            find_spelling(run, sentence.text)
            for run in islice(find_ambiguous_numbers(source), MAX_SENTENCE_FLAG_COUNT)
        ],
        "negation_scope": find_detached_findings(tokens, indexes.start, sentence.text),
        "implausible_vital": list(find_implausible_vitals(sentence.text)),
        "do_not_use_abbreviation": find_do_not_use_abbreviations(sentence.text),
    }
    flags = fidelity_check.check_sentence(sentence, indexes)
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
    fidelity_check = FidelityCheck(transcript, tokens)
    flags = [flag for item in sentences for flag in review_sentence(tokens, item, fidelity_check)]
    return [*flags, *fidelity_check.find_missing_values()]
