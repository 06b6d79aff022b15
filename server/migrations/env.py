from alembic import context

from curbnote.database import Base, get_engine
from curbnote.features import import_feature_modules


def is_managed_name(name: str | None, type_: str, _parent_names: object) -> bool:
    """Skip the tables that Celery's broker creates for itself."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


import_feature_modules("models")

with get_engine().begin() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_managed_name
    )
    context.run_migrations()
