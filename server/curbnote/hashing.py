import hmac

from curbnote.settings import get_settings


def compute_keyed_hash(value: str) -> str:
    """HMAC under SECRET_KEY: a database copy alone cannot be searched for short values."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
