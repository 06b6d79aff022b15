"""Loads at startup what the first geocode, draft and code search would otherwise wait for."""

import gc
from threading import Thread

from curbnote.codes.service import load_entries
from curbnote.drafting.model.storage import load_model
from curbnote.geocoding.gazetteer import find_zip_area


# Python's default of 700 makes a push or a draft collect its own live objects dozens of times.
GC_ALLOCATION_THRESHOLD = 50_000


def load_reference_data() -> None:
    # The library reads its data on the first lookup.
    find_zip_area("10001")
    load_model()
    load_entries()
    # These objects live as long as the process: keep them out of each full collection.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def start_preload() -> None:
    """Requests are served meanwhile."""
    Thread(target=load_reference_data, name="preload", daemon=True).start()
