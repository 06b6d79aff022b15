from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_instant(instant: datetime) -> str:
    """Format as UTC with milliseconds, so that instants compare correctly as strings."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
