from curbnote.drafting.text.corrections import apply_corrections
from curbnote.drafting.text.fillers import remove_hesitations
from curbnote.drafting.text.notation import convert_numbers
from curbnote.drafting.text.spoken_punctuation import apply_spoken_punctuation
from curbnote.drafting.text.tokens import Token, tokenize_text


def clean_transcript(transcript: str) -> list[Token]:
    """Apply every rule that needs no statement boundary. Training and drafting both start here."""
    tokens = remove_hesitations(tokenize_text(transcript))
    return apply_corrections(convert_numbers(apply_spoken_punctuation(tokens)))
