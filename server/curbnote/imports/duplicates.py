from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote.imports.keys import build_text_key
from curbnote.imports.problems import RowError
from curbnote.sync.models import Payload, Record
from curbnote.sync.records import list_scope_ids
from curbnote.users.models import User

IDENTITY_KEYS = ("firstName", "lastName", "dob", "mrn")


class Identity(NamedTuple):
    name: str
    dob: str
    mrn: str


def build_identity(first_name: str, last_name: str, dob: str, mrn: str | None) -> Identity:
    """An MRN is compared without leading zeros, which a spreadsheet may have dropped."""
    return Identity(
        build_text_key(first_name + last_name), dob, build_text_key(mrn or "").lstrip("0")
    )


def build_payload_identity(payload: Payload) -> Identity:
    return build_identity(*(payload[key] for key in IDENTITY_KEYS))


class PatientIndex:
    def __init__(self) -> None:
        self.names_and_dobs: set[tuple[str, str]] = set()
        self.identities_by_mrn: dict[str, Identity] = {}

    def add_patient(self, identity: Identity) -> None:
        self.names_and_dobs.add((identity.name, identity.dob))
        if identity.mrn:
            self.identities_by_mrn[identity.mrn] = identity

    def has_patient(self, identity: Identity) -> bool:
        """Whether two of name, date of birth and MRN match. Raises if only the MRN does."""
        if (identity.name, identity.dob) in self.names_and_dobs:
            return True
        holder = self.identities_by_mrn.get(identity.mrn)
        if holder and holder.name != identity.name and holder.dob != identity.dob:
            raise RowError("mrn_conflict", "mrn")
        return holder is not None

    def is_new(self, identity: Identity) -> bool:
        """Whether `identity` is neither a duplicate nor in conflict with a patient's MRN."""
        is_known = (identity.name, identity.dob) in self.names_and_dobs
        return not is_known and identity.mrn not in self.identities_by_mrn


def load_caseload(session: Session, user: User) -> PatientIndex:
    values = (Record.payload[key].astext for key in IDENTITY_KEYS)
    query = select(*values).where(
        Record.entity == "patient",
        Record.scope_id.in_(list_scope_ids(user)),
        Record.payload["deletedAt"].astext.is_(None),
    )
    caseload = PatientIndex()
    for first_name, last_name, dob, mrn in session.execute(query):
        caseload.add_patient(build_identity(first_name, last_name, dob, mrn))
    return caseload
