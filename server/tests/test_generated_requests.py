"""No request that schemathesis derives from openapi.json may cause a 5xx reply."""

import os
import threading
import time
from pathlib import Path

import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error

from curbnote.sync.registry import DEFINITIONS
from tests.factory import DEFAULT_PAYLOADS, build_item
from tests.ports import find_free_port

FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15")),
    suppress_health_check=list(HealthCheck),
)
# The first ICD-10 search loads the code set.
REQUEST_TIMEOUT_SECONDS = 120
# Keeps a request of the largest generated values under the body limit.
ITEMS_PER_PUSH = 5
EXTREME_VALUES = [
    "\x00",
    "x" * 200_000,
    10**30,
    -(10**30),
    1e308,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01",
    None,
]
JSON_VALUES = st.recursive(
    st.sampled_from(EXTREME_VALUES) | st.text() | st.integers() | st.booleans(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)

schema = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")


@pytest.fixture(scope="module")
def base_url(api, migrated_database):
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(api, host="127.0.0.1", port=port, log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    while thread.is_alive() and not server.started:
        time.sleep(0.01)
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@schema.parametrize()
@FUZZ_SETTINGS
def test_route_never_answers_with_a_server_error(case, base_url, factory):
    headers = factory.create_account(is_admin=True).headers

    case.call_and_validate(
        base_url=base_url,
        headers=headers,
        checks=[not_a_server_error],
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


@pytest.mark.parametrize("entity", [name for name in DEFINITIONS if DEFINITIONS[name].is_pushable])
@FUZZ_SETTINGS
@given(value=JSON_VALUES)
def test_any_field_value_gets_a_result_per_item(factory, entity, value):
    """OpenAPI describes a pushed payload as any object, so its fields are varied here."""
    account = factory.create_account()
    definition = DEFINITIONS[entity]
    payload = dict(DEFAULT_PAYLOADS.get(entity, {}))
    if definition.parent:
        payload[definition.parent.field] = create_with_parents(
            factory, account, definition.parent.entity
        )
    names = [field.alias for field in definition.schema.model_fields.values()]

    items = [build_item(entity, {**payload, name: value}) for name in names]

    for offset in range(0, len(items), ITEMS_PER_PUSH):
        results = factory.push_items(account, *items[offset : offset + ITEMS_PER_PUSH])

        assert all(result["status"] < 500 for result in results)


def create_with_parents(factory, account, entity):
    link = DEFINITIONS[entity].parent
    fields = {link.field: create_with_parents(factory, account, link.entity)} if link else {}
    return factory.create_record(account, entity, **fields)
