from types import SimpleNamespace

import pytest

from tests.factory import build_item


@pytest.fixture
def team(client, factory):
    """`former` has been removed, and has one scheduled appointment."""
    admin = factory.create_account(is_admin=True)
    member, former = (factory.create_account(org_id=admin.org_id) for _ in range(2))
    patient_id = factory.create_record(admin, "patient", orgId=admin.org_id)
    appointment_id = factory.create_record(former, "appointment", patientId=patient_id)
    client.delete(f"/organizations/members/{former.id}", headers=admin.headers)

    def reassign(caller, clinician):
        body = {"appointmentIds": [appointment_id], "clinicianId": clinician.id}
        return client.post("/appointments/reassign", json=body, headers=caller.headers).json()

    return SimpleNamespace(
        admin=admin,
        member=member,
        former=former,
        appointment_id=appointment_id,
        reassign=reassign,
        get_appointment=lambda: factory.pull_payloads(admin, "appointment")[appointment_id],
    )


def test_admin_gives_an_appointment_to_a_member(team):
    team.reassign(team.admin, team.member)

    assert team.get_appointment()["clinicianId"] == team.member.id


def test_second_request_does_not_take_it_from_a_current_member(team):
    team.reassign(team.member, team.member)

    assert team.reassign(team.admin, team.admin) == {"reassignedCount": 0}


def test_member_cannot_name_a_colleague(team):
    assert team.reassign(team.member, team.admin)["code"] == "admin_required"


def test_clinician_must_be_a_current_member(team):
    assert team.reassign(team.admin, team.former)["code"] == "member_not_found"


def test_another_organization_cannot_take_it(factory, team):
    outsider = factory.create_account(is_admin=True)

    assert team.reassign(outsider, outsider) == {"reassignedCount": 0}


def test_stale_edit_keeps_the_new_clinician(factory, team):
    stale_payload = team.get_appointment()
    team.reassign(team.admin, team.member)

    edit = stale_payload | {"notes": "Side door"}
    factory.push_items(team.admin, build_item("appointment", edit, team.appointment_id))

    assert team.get_appointment()["clinicianId"] == team.member.id


@pytest.mark.parametrize(("reason", "status"), [(None, "completed"), ("Not home", "missed")])
def test_accepting_a_held_visit_closes_its_appointment(client, factory, team, reason, status):
    visit = {"appointmentId": team.appointment_id, "phase": "done", "notSeenReason": reason}
    factory.push_items(team.former, build_item("visit", visit))
    [entry] = client.get("/organizations/quarantine", headers=team.admin.headers).json()["entries"]

    client.post(f"/organizations/quarantine/{entry['id']}/accept", headers=team.admin.headers)

    assert team.get_appointment()["status"] == status
