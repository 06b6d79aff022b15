"""Drafts a transcript with either backend, and runs the same review check on the result."""

from curbnote.drafting.builtin import draft_sentences
from curbnote.drafting.llm.drafter import draft_llm_sentences
from curbnote.drafting.model.storage import load_model
from curbnote.drafting.review.check import review_draft
from curbnote.drafting.schemas import DraftResponse
from curbnote.drafting.sentences import build_response
from curbnote.drafting.text.cleaning import clean_transcript


def create_builtin_draft(transcript: str) -> DraftResponse:
    tokens = clean_transcript(transcript)
    sentences = draft_sentences(tokens, load_model())
    return build_response(transcript, sentences, review_draft(transcript, tokens, sentences))


def create_llm_draft(transcript: str, discipline: str) -> DraftResponse:
    """Raises LlmError if the server fails or its reply is unusable."""
    tokens = clean_transcript(transcript)
    sentences = draft_llm_sentences(transcript, tokens, discipline)
    return build_response(transcript, sentences, review_draft(transcript, tokens, sentences))
