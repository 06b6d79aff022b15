"""File contents, stored through fsspec under generated ids."""

from collections.abc import Iterable
from contextlib import suppress
from functools import cache
from typing import Any, BinaryIO

from curbnote.documents.settings import get_document_settings


@cache
def get_file_system() -> tuple[Any, str]:
    """Return the file system of STORAGE_URL and its root path."""
    import fsspec

    file_system, root_path = fsspec.url_to_fs(get_document_settings().storage_url)
    file_system.makedirs(root_path, exist_ok=True)
    return file_system, root_path


def open_file(storage_id: str, mode: str) -> BinaryIO:
    file_system, root_path = get_file_system()
    file: BinaryIO = file_system.open(f"{root_path}/{storage_id}", mode)
    return file


def delete_files(storage_ids: Iterable[str]) -> None:
    """Delete the files that exist. Call it after the records' transaction has committed."""
    for storage_id in storage_ids:
        file_system, root_path = get_file_system()
        with suppress(FileNotFoundError):
            file_system.rm_file(f"{root_path}/{storage_id}")
