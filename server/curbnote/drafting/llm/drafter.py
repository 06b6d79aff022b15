"""Drafts through the LLM, and refuses a reply that would damage the note."""

from collections import Counter
from collections.abc import Sequence

from curbnote.drafting.llm.alignment import align_sentences
from curbnote.drafting.llm.client import LlmError, request_sections
from curbnote.drafting.review.fidelity import find_source_range
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.tokens import PLACEHOLDER, Token

# Beyond both limits, the server has probably cut the transcript to fit its context window.
MAX_OMITTED_TOKEN_COUNT = 100
MAX_OMITTED_SHARE = 0.25


def validate_placeholders(transcript: str, sentences: Sequence[Sentence]) -> None:
    drafted = Counter(item for sentence in sentences for item in PLACEHOLDER.findall(sentence.text))
    if drafted != Counter(PLACEHOLDER.findall(transcript)):
        raise LlmError("reply adds, drops or changes a placeholder")


def validate_coverage(tokens: Sequence[Token], sentences: Sequence[Sentence]) -> None:
    used_indexes = {
        index for sentence in sentences for index in find_source_range(tokens, sentence)
    }
    omitted_count = len(tokens) - len(used_indexes)
    limit = max(MAX_OMITTED_TOKEN_COUNT, MAX_OMITTED_SHARE * len(tokens))
    if omitted_count > limit or (tokens and not sentences):
        raise LlmError(f"reply omits {omitted_count} of {len(tokens)} transcript tokens")


def draft_llm_sentences(
    transcript: str, tokens: Sequence[Token], discipline: str
) -> list[Sentence]:
    sentences = align_sentences(tokens, request_sections(transcript, discipline))
    validate_placeholders(transcript, sentences)
    validate_coverage(tokens, sentences)
    return sentences
