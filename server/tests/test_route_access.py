"""Calls every route as each kind of outsider, aimed at one organization's data.

The routes come from the OpenAPI document, so a new route fails until it is listed in ROUTES.
tests/realtime/test_access.py does the same for the socket's events.
"""

from collections.abc import Callable
from dataclasses import dataclass
from types import SimpleNamespace
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from curbnote.app import create_api
from curbnote.auth.models import DeviceSession
from curbnote.database import open_transaction
from curbnote.invites.models import Invite
from curbnote.sync.models import QuarantinedItem, Record
from tests.factory import build_email, build_item
from tests.sockets import create_thread

ACTORS = ("anonymous", "stranger", "other_admin", "removed_member", "non_admin")
# Appears only in the organization's data.
SECRET = "Zyzzyva"

# The expected statuses, in the order of ACTORS.
PUBLIC = (200, 200, 200, 200, 200)
OWN_DATA = (401, 200, 200, 200, 200)
OWN_DATA_NO_CONTENT = (401, 204, 204, 204, 204)
OWN_CODE_REQUIRED = (401, 400, 400, 400, 400)
OWN_ORGANIZATION_ADMIN = (401, 403, 200, 403, 403)
TARGET_ORGANIZATION_ADMIN = (401, 403, 404, 403, 403)

STOP = {
    "id": str(uuid4()),
    "lat": 39.28,
    "lng": -76.59,
    "start": "2027-01-12T14:00:00Z",
    "durationMin": 45,
    "fixedTime": False,
}
ROUTE_REQUEST = {
    "origin": {"lat": 39.29, "lng": -76.61},
    "departureTime": "2027-01-12T13:00:00Z",
    "stops": [STOP],
}
CSV_FILE = {"file": ("patients.csv", b"First name,Last name,DOB\nAda,Byrne,1941-03-04\n")}


@dataclass(frozen=True)
class Route:
    statuses: tuple[int, ...]
    # A JSON body, or a function of the target that returns one.
    body: dict | Callable | None = None
    files: dict | None = None
    query: Callable | None = None
    # Whether the route reads or changes data that every member of the organization shares.
    is_open_to_members: bool = False


def build_push_body(target):
    return {"items": [build_item("patient", {"firstName": "Changed"}, target.patient_id)]}


ROUTES = {
    "GET /health": Route(PUBLIC),
    "GET /ready": Route(PUBLIC),
    "GET /invite": Route(PUBLIC),
    "POST /auth/code": Route((204,) * 5, {"email": build_email()}),
    "POST /auth/verify": Route((400,) * 5, lambda t: {"email": t.admin.email, "code": "0" * 8}),
    "POST /auth/password": Route(
        (400,) * 5, lambda t: {"email": t.admin.email, "password": "not the password"}
    ),
    "GET /me": Route(OWN_DATA),
    "PATCH /me": Route(OWN_DATA, {"role": "admin", "theme": "dark"}, is_open_to_members=True),
    "PUT /me/password": Route(OWN_CODE_REQUIRED, {"code": "0" * 8, "password": "a long password"}),
    "DELETE /me/password": Route(OWN_DATA),
    "POST /me/session/renew": Route(OWN_DATA),
    "DELETE /me/session": Route(OWN_DATA_NO_CONTENT),
    "GET /me/devices": Route(OWN_DATA),
    "DELETE /me/devices/{deviceId}": Route((401, 404, 404, 404, 404)),
    "POST /me/export": Route(OWN_DATA),
    "GET /me/export": Route((401,) * 5, query=lambda t: {"token": t.admin.token}),
    "GET /me/deletion": Route(OWN_DATA),
    "POST /me/deletion": Route(OWN_CODE_REQUIRED, {"code": "0" * 8}),
    "GET /subscription": Route(OWN_DATA),
    "GET /sync/pull": Route(OWN_DATA, query=lambda t: {"since": t.cursor}, is_open_to_members=True),
    "POST /sync/push": Route(OWN_DATA, build_push_body, is_open_to_members=True),
    "POST /notes/draft": Route(OWN_DATA, {"transcript": "Pain 4 of 10.", "discipline": "PT"}),
    "POST /geocode": Route(OWN_DATA, {"address": "724 S Ann St, Baltimore, MD 21231"}),
    "POST /routes/legs": Route(OWN_DATA, ROUTE_REQUEST),
    "POST /routes/optimize": Route(OWN_DATA, ROUTE_REQUEST),
    "POST /codes/icd10/search": Route(OWN_DATA, {"text": "knee"}),
    "GET /documents/{document_id}/file": Route((401, 404, 404, 404, 200), is_open_to_members=True),
    "PUT /documents/{document_id}/file": Route((401, 404, 404, 404, 403), files={"file": b"x"}),
    "POST /imports/patients/preview": Route(OWN_DATA, files=CSV_FILE),
    "POST /imports/patients": Route(OWN_DATA, files=CSV_FILE, is_open_to_members=True),
    "POST /organizations": Route((401, 200, 409, 200, 409), {"name": "Other", "kind": "clinic"}),
    "PATCH /organizations/current": Route(OWN_ORGANIZATION_ADMIN, {"name": "Changed"}),
    "POST /organizations/leave": Route((401, 403, 200, 403, 200), is_open_to_members=True),
    "PATCH /organizations/members/{userId}": Route(TARGET_ORGANIZATION_ADMIN, {"role": "admin"}),
    "DELETE /organizations/members/{userId}": Route(TARGET_ORGANIZATION_ADMIN),
    "GET /organizations/quarantine": Route(OWN_ORGANIZATION_ADMIN),
    "POST /organizations/quarantine/{itemId}/accept": Route(TARGET_ORGANIZATION_ADMIN),
    "DELETE /organizations/quarantine/{itemId}": Route(TARGET_ORGANIZATION_ADMIN),
    "GET /invites": Route(OWN_ORGANIZATION_ADMIN),
    "POST /invites": Route(OWN_ORGANIZATION_ADMIN, {"email": build_email()}),
    "POST /invites/accept": Route((401, 403, 403, 403, 403), lambda t: {"code": t.invite["code"]}),
    "POST /invites/{inviteId}/revoke": Route(TARGET_ORGANIZATION_ADMIN),
    "POST /threads": Route(
        (401, 403, 404, 403, 404), lambda t: {"id": t.thread_id, "memberIds": [t.admin.id]}
    ),
    "POST /appointments/reassign": Route(
        (401, 403, 404, 403, 403), lambda t: {"appointmentIds": [], "clinicianId": t.admin.id}
    ),
    "GET /audit": Route(OWN_ORGANIZATION_ADMIN),
    "POST /audit/export": Route(
        OWN_ORGANIZATION_ADMIN, {"start": "2000-01-01T00:00:00Z", "end": "2100-01-01T00:00:00Z"}
    ),
}


def create_target(client, factory):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)
    removed_member = factory.create_account(org_id=admin.org_id)
    cursor = client.get("/sync/pull", headers=removed_member.headers).json()["cursor"]
    client.patch("/me", json={"displayName": SECRET}, headers=admin.headers)
    patient_id = factory.create_record(admin, "patient", orgId=admin.org_id, lastName=SECRET)
    appointment_id = factory.create_record(removed_member, "appointment", patientId=patient_id)
    document_id = factory.create_record(
        admin,
        "document",
        patientId=patient_id,
        fileName="order.txt",
        mime="text/plain",
        sizeBytes=len(SECRET),
        uploadedAt="2027-01-12T14:00:00Z",
    )
    upload = {"file": SECRET.encode()}
    client.put(f"/documents/{document_id}/file", files=upload, headers=admin.headers)
    email = f"{SECRET}-{build_email()}"
    invite = client.post("/invites", json={"email": email}, headers=admin.headers).json()
    thread_id = create_thread(client, admin, member, removed_member, title=SECRET)
    client.delete(f"/organizations/members/{removed_member.id}", headers=admin.headers)
    visit = {"appointmentId": appointment_id, "phase": "done"}
    factory.push_items(removed_member, build_item("visit", visit))
    [entry] = client.get("/organizations/quarantine", headers=admin.headers).json()["entries"]
    [device] = client.get("/me/devices", headers=admin.headers).json()["devices"]
    return SimpleNamespace(
        admin=admin,
        removed_member=removed_member,
        cursor=cursor,
        patient_id=patient_id,
        invite=invite,
        thread_id=thread_id,
        path_ids={
            "userId": member.id,
            "inviteId": invite["id"],
            "itemId": entry["id"],
            "deviceId": device["id"],
            "document_id": document_id,
        },
    )


def read_target_state(target):
    org_id = UUID(target.admin.org_id)
    queries = [
        select(Record.id, Record.version).where(Record.scope_id == org_id),
        select(Invite.id, Invite.status).where(Invite.org_id == org_id),
        select(QuarantinedItem.id).where(QuarantinedItem.org_id == org_id),
        select(DeviceSession.id, DeviceSession.revoked_at).filter_by(user_id=target.admin.id),
    ]
    with open_transaction() as session:
        return [set(session.execute(query)) for query in queries]


def call_route(client, name, target, account):
    route = ROUTES[name]
    method, path = name.split()
    return client.request(
        method,
        path.format(**target.path_ids),
        json=route.body(target) if callable(route.body) else route.body,
        files=route.files,
        params=route.query and route.query(target),
        headers=account and account.headers,
    )


def test_every_route_is_listed():
    paths = create_api().openapi()["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(ROUTES)


@pytest.mark.parametrize("name", ROUTES)
def test_route_keeps_outsiders_from_the_organizations_data(client, factory, name):
    target = create_target(client, factory)
    accounts = (
        None,
        factory.create_account(),
        factory.create_account(is_admin=True),
        target.removed_member,
        factory.create_account(org_id=target.admin.org_id),
    )
    initial_state = read_target_state(target)

    for actor, account, status in zip(ACTORS, accounts, ROUTES[name].statuses, strict=True):
        response = call_route(client, name, target, account)

        assert (actor, response.status_code) == (actor, status), response.text
        if actor != "non_admin" or not ROUTES[name].is_open_to_members:
            assert SECRET.lower() not in response.text.lower(), actor
            assert read_target_state(target) == initial_state, actor
