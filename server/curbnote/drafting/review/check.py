"""The review check of both backends. It marks values and never edits text."""

from collections.abc import Iterator, Sequence

from curbnote.drafting.review.abbreviations import find_do_not_use_abbreviations
from curbnote.drafting.review.fidelity import (
    find_missing_values,
    find_source_range,
    find_unsupported_values,
)
from curbnote.drafting.review.vitals import find_implausible_vitals
from curbnote.drafting.schemas import ReviewFlag, ReviewReason
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.tokens import Token, tokenize_text

# Each flag repeats its sentence, so the count bounds the size of the response.
MAX_SENTENCE_FLAG_COUNT = 20


def find_corrected_text(source: Sequence[Token], text: str) -> Iterator[str]:
    """Yield the corrected word as `text` spells it, or all of `text` if it lacks the word."""
    corrected_words = [token.word for token in source if token.is_correction]
    if corrected_words:
        spellings = {token.word: token.text for token in tokenize_text(text)}
        yield from (spellings.get(word, text) for word in corrected_words)


def review_sentence(source: Sequence[Token], sentence: Sentence) -> list[ReviewFlag]:
    findings: dict[ReviewReason, list[str]] = {
        "self_correction": list(find_corrected_text(source, sentence.text)),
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
    flags = []
    for sentence in sentences:
        source = [tokens[index] for index in find_source_range(tokens, sentence)]
        flags += review_sentence(source, sentence)
    return [*flags, *find_missing_values(transcript, tokens, sentences)]
