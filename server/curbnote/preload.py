"""Loads at startup what the first geocode, draft and code search would otherwise wait for."""

import gc
from threading import Thread

from curbnote.codes.service import load_entries
from curbnote.drafting.model.storage import load_model
from curbnote.geocoding.gazetteer import find_zip_area

# Python's default of 700 makes a push or a draft scan its own live objects dozens of times.
GC_ALLOCATION_THRESHOLD = 50_000


def load_diagnosis_codes() -> None:
    load_entries()
    # What is loaded by now lives as long as the process: keep it out of each full collection.
    gc.freeze()


def start_preload() -> None:
    """The diagnosis codes take seconds, in a child process, so requests are served meanwhile."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # The library reads its data on the first lookup.
    find_zip_area("10001")
    load_model()
    Thread(target=load_diagnosis_codes, name="preload", daemon=True).start()
