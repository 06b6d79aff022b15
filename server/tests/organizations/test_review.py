from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.factory import DEFAULT_PAYLOADS, build_item

PATH = "/organizations/quarantine"


@pytest.fixture
def held(client, factory):
    """A removed member has pushed a new appointment with its visit and note."""
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)
    patient_id = factory.create_record(admin, "patient", orgId=admin.org_id)
    client.delete(f"/organizations/members/{member.id}", headers=admin.headers)
    appointment_id, visit_id = str(uuid4()), str(uuid4())
    appointment = {**DEFAULT_PAYLOADS["appointment"], "patientId": patient_id}
    factory.push_items(
        member,
        build_item("appointment", appointment, appointment_id),
        build_item("visit", {"phase": "done", "appointmentId": appointment_id}, visit_id),
        build_item("note", {**DEFAULT_PAYLOADS["note"], "visitId": visit_id}),
    )
    entries = client.get(PATH, headers=admin.headers).json()["entries"]
    return SimpleNamespace(admin=admin, member=member, **{row["entity"]: row for row in entries})


def count_entries(client, admin):
    return client.get(PATH, headers=admin.headers).json()["totalCount"]


def test_entry_names_its_patient_and_author(held):
    assert (held.note["patientName"], held.note["authorName"]) == (
        "Walter Okafor",
        "Dana Whitfield",
    )


def test_accepted_note_joins_the_chart_under_its_author(client, factory, held):
    client.post(f"{PATH}/{held.note['id']}/accept", headers=held.admin.headers)

    [note] = factory.pull_payloads(held.admin, "note").values()
    assert (note["plan"], note["authorId"]) == ("P", held.member.id)
    assert count_entries(client, held.admin) == 0


def test_discarded_note_never_joins_the_chart(client, factory, held):
    client.delete(f"{PATH}/{held.note['id']}", headers=held.admin.headers)

    assert factory.pull_payloads(held.admin, "note") == {}
    assert count_entries(client, held.admin) == 1


def test_visit_cannot_be_discarded_before_its_note(client, held):
    response = client.delete(f"{PATH}/{held.visit['id']}", headers=held.admin.headers)

    assert response.json()["code"] == "has_held_children"
