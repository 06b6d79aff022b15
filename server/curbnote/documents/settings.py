from functools import cache

from curbnote.settings import EnvironmentSettings


class DocumentSettings(EnvironmentSettings):
    # A directory, or any fsspec URL.
    storage_url: str = "storage"


@cache
def get_document_settings() -> DocumentSettings:
    return DocumentSettings()
