"""No route runs more SQL statements for a larger request or result."""

from types import SimpleNamespace
from uuid import uuid4

from sqlalchemy import Engine, event

from curbnote.auth.tokens import start_device_session
from curbnote.database import open_transaction
from curbnote.users.models import User
from tests.factory import DEFAULT_PAYLOADS, build_email, build_item

PERIOD = {"start": "2000-01-01T00:00:00Z", "end": "2100-01-01T00:00:00Z"}
SMALL_ROW_COUNT = 2
LARGE_ROW_COUNT = 12


def build_visit_items(patient_id):
    appointment_id, visit_id = str(uuid4()), str(uuid4())
    appointment = {**DEFAULT_PAYLOADS["appointment"], "patientId": patient_id}
    return [
        build_item("appointment", appointment, appointment_id),
        build_item("visit", {"phase": "done", "appointmentId": appointment_id}, visit_id),
        build_item("note", {**DEFAULT_PAYLOADS["note"], "visitId": visit_id}),
        build_item("trip", {**DEFAULT_PAYLOADS["trip"], "visitId": visit_id}),
    ]


def build_chart_items(org_id):
    patient = build_item("patient", {**DEFAULT_PAYLOADS["patient"], "orgId": org_id})
    return [patient, *build_visit_items(patient["recordId"])]


def create_agency(client, factory, row_count):
    """Has `row_count` each of members, charts, threads, invites, devices and quarantined visits."""
    admin = factory.create_account(is_admin=True)
    members = [factory.create_account(org_id=admin.org_id) for _ in range(row_count)]
    former_member = factory.create_account(org_id=admin.org_id)
    client.delete(f"/organizations/members/{former_member.id}", headers=admin.headers)
    for member in members:
        items = build_chart_items(admin.org_id)
        factory.push_items(admin, *items)
        factory.push_items(former_member, *build_visit_items(items[0]["recordId"]))
        thread = {"id": str(uuid4()), "memberIds": [member.id]}
        client.post("/threads", json=thread, headers=admin.headers).raise_for_status()
        invite = {"email": build_email()}
        client.post("/invites", json=invite, headers=admin.headers).raise_for_status()
        with open_transaction() as session:
            start_device_session(session, session.get(User, admin.id))
    ticket = client.post("/me/export", headers=admin.headers).json()
    return SimpleNamespace(admin=admin, members=members, row_count=row_count, ticket=ticket)


def build_push(agency):
    charts = (build_chart_items(agency.admin.org_id) for _ in range(agency.row_count))
    return {"json": {"items": [item for chart in charts for item in chart]}}


def build_import(agency):
    rows = (f"Ann {uuid4().hex},1941-03-14,21231" for _ in range(agency.row_count))
    return {"files": {"file": "\n".join(["Name,DOB,ZIP", *rows]).encode()}}


def build_thread(agency):
    return {"json": {"id": str(uuid4()), "memberIds": [member.id for member in agency.members]}}


REQUEST_BUILDERS = {
    "GET /audit": lambda _: {},
    "POST /audit/export": lambda _: {"json": PERIOD},
    "GET /invites": lambda _: {},
    "GET /me/deletion": lambda _: {},
    "GET /me/devices": lambda _: {},
    "GET /me/export": lambda agency: {"params": agency.ticket},
    "GET /organizations/quarantine": lambda _: {},
    "GET /sync/pull": lambda _: {},
    "PATCH /organizations/current": lambda _: {"json": {"billingDefault": True}},
    "POST /imports/patients/preview": build_import,
    "POST /imports/patients": build_import,
    "POST /sync/push": build_push,
    "POST /threads": build_thread,
}


def count_statements(client, agency, route):
    statements = []

    def add_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    arguments = REQUEST_BUILDERS[route](agency)
    event.listen(Engine, "before_cursor_execute", add_statement)
    try:
        client.request(*route.split(), headers=agency.admin.headers, **arguments).raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", add_statement)
    return len(statements)


def test_query_counts_do_not_grow_with_the_result(client, factory):
    counts = []
    for row_count in (SMALL_ROW_COUNT, LARGE_ROW_COUNT):
        agency = create_agency(client, factory, row_count)
        counts.append(
            {route: count_statements(client, agency, route) for route in REQUEST_BUILDERS}
        )

    assert counts[1] == counts[0]
