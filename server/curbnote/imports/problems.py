from curbnote.imports.schemas import ImportField, ProblemReason


class RowError(Exception):
    """Why one row cannot be imported."""

    def __init__(self, reason: ProblemReason, field: ImportField | None = None) -> None:
        super().__init__(f"reason={reason} field={field}")
        self.reason = reason
        self.field = field
