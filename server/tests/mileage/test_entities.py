from uuid import UUID, uuid5

import pytest

from tests.factory import build_item


@pytest.mark.parametrize(
    "fields",
    [
        {"miles": -1},
        {"miles": 2001},
        {"miles": "far"},
        {"manual": True},
        {"manual": True, "reason": " "},
        {"reviewReasons": ["unknown"]},
    ],
)
def test_push_rejects_an_invalid_trip(factory, fields):
    item = build_item("trip", {"date": "2026-06-30", "miles": 3.1, **fields})

    [result] = factory.push_items(factory.create_account(), item)

    assert result["status"] == 422


def test_trip_is_hidden_from_an_admin(factory):
    admin = factory.create_account(is_admin=True)

    factory.create_record(factory.create_account(org_id=admin.org_id), "trip")

    assert factory.pull_payloads(admin, "trip") == {}


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"centsPerMile": 72.5}, 200),
        ({"centsPerMile": 72.55}, 422),
        ({"centsPerMile": 0}, 422),
        ({"centsPerMile": 76, "effectiveDate": "2027-01-01"}, 422),
    ],
)
def test_push_validates_a_rate(factory, fields, expected_status):
    account = factory.create_account()
    rate_id = uuid5(UUID(account.id), f"mileageRate:{fields.get('effectiveDate', '2026-01-01')}")
    item = build_item("mileageRate", {"year": 2026, **fields}, str(rate_id))

    [result] = factory.push_items(account, item)

    assert result["status"] == expected_status
