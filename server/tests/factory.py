from dataclasses import dataclass
from uuid import UUID, uuid4

from curbnote.auth.tokens import start_device_session
from curbnote.database import open_transaction
from curbnote.organizations.members import add_member
from curbnote.organizations.service import create_organization
from curbnote.users.service import create_user

DEFAULT_PAYLOADS = {
    "patient": {"firstName": "Walter", "lastName": "Okafor", "dob": "1948-03-04"},
    "appointment": {"start": "2027-01-12T14:00:00Z", "durationMin": 45},
    "visit": {"phase": "documenting"},
    "note": {
        "status": "draft",
        "subjective": "S",
        "objective": "O",
        "assessment": "A",
        "plan": "P",
    },
    "trip": {"date": "2027-01-12", "miles": 3.1},
}


@dataclass
class Account:
    id: str
    email: str
    org_id: str | None
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def build_email():
    return f"{uuid4().hex}@curbnote.example"


def build_item(entity, payload, record_id=None, **fields):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "recordId": record_id or str(uuid4()),
        "op": "upsert",
        "payload": payload,
        **fields,
    }


class Factory:
    def __init__(self, client):
        self.client = client

    def create_account(self, *, is_admin=False, org_id=None):
        with open_transaction() as session:
            user = create_user(session, email=build_email())
            user.display_name, user.credentials, user.discipline = "Dana Whitfield", "DPT", "PT"
            if is_admin:
                create_organization(session, user, name="Cedar Valley", kind="agency")
            elif org_id:
                add_member(session, user, org_id=UUID(org_id), role="member")
            token = start_device_session(session, user)
        return Account(str(user.id), user.email, user.org_id and str(user.org_id), token)

    def push_items(self, account, *items):
        response = self.client.post("/sync/push", json={"items": items}, headers=account.headers)
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def create_record(self, account, entity, **payload):
        """Push a new record and return its id."""
        item = build_item(entity, {**DEFAULT_PAYLOADS.get(entity, {}), **payload})
        [result] = self.push_items(account, item)
        assert result["status"] == 200, result
        return item["recordId"]

    def create_visit(self, account):
        patient_id = self.create_record(account, "patient", orgId=account.org_id)
        appointment_id = self.create_record(account, "appointment", patientId=patient_id)
        return self.create_record(account, "visit", appointmentId=appointment_id)

    def pull_payloads(self, account, entity):
        """Return the payloads of `entity` on the first pull page, keyed by record id."""
        changes = self.client.get("/sync/pull", headers=account.headers).json()["changes"]
        return {
            change["recordId"]: change["payload"]
            for change in changes
            if change["entity"] == entity and change["op"] == "upsert"
        }
