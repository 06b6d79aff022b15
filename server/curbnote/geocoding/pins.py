from curbnote.sync.definition import PushedWrite


def update_pin(write: PushedWrite) -> None:
    """Clear the pin of a patient whose address changed."""
    if write.stored_payload and write.stored_payload["address"] != write.payload["address"]:
        write.payload.update(lat=None, lng=None, pinPrecision=None)
