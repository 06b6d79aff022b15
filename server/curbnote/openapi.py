from typing import Any

from fastapi import FastAPI

from curbnote.sync.schemas import EntityPayloads


def build_openapi_document(api: FastAPI) -> dict[str, Any]:
    """Add the entity payload schemas, which no route's signature mentions."""
    document = api.openapi()
    schema = EntityPayloads.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    schemas = {**document["components"]["schemas"], **schema.pop("$defs"), "EntityPayloads": schema}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
