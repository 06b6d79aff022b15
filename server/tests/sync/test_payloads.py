from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from curbnote.errors import InvalidInputError
from curbnote.sync.payloads import merge_payload
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem
from tests.factory import DEFAULT_PAYLOADS, build_item

NOW = "2027-01-12T14:00:00.000Z"
OWNER_ID = uuid4()
VALUES = st.sampled_from(
    [
        *(None, True, -1, 20, 2.5, 1e9, float("inf"), "", "text", "a\x00", "x" * 301),
        *("signed", "done", "1950-02-03", "2026-06-30T10:00:00-04:00", str(uuid4()).upper()),
        *([], ["97110"], [{}], [{"text": "a", "sourceText": "b"}], [{"travel_sec": 1}]),
    ]
)


def merge_or_list_errors(definition, item, stored):
    try:
        return merge_payload(definition, PushItem(**item), stored, owner_id=OWNER_ID, now=NOW)
    except InvalidInputError as error:
        return sorted((each.field, each.code) for each in error.body.fields)


@pytest.mark.parametrize("entity", DEFAULT_PAYLOADS)
@given(data=st.data())
def test_partial_item_has_the_result_of_a_whole_one(entity, data):
    definition = DEFINITIONS[entity]
    parent = {definition.parent.field: str(uuid4())} if definition.parent else {}
    item = build_item(entity, DEFAULT_PAYLOADS[entity] | parent)
    stored = merge_or_list_errors(definition, item, None)
    keys = st.sampled_from([*sorted(stored), *definition.schema.model_fields])
    item["payload"] = data.draw(st.dictionaries(keys, VALUES, max_size=2))

    partial_result = merge_or_list_errors(definition, item | {"isPartial": True}, stored)

    assert partial_result == merge_or_list_errors(definition, item, stored)
