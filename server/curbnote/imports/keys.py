import re
import unicodedata


def build_text_key(text: str) -> str:
    """Letters and digits only, without case and accents."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text).casefold())
