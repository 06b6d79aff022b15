from curbnote.appointments.entities import APPOINTMENT
from curbnote.documents.entities import DOCUMENT
from curbnote.messaging.entities import MESSAGE, THREAD, THREAD_READ
from curbnote.mileage.entities import MILEAGE_RATE, TRIP
from curbnote.notes.entities import ADDENDUM, NOTE
from curbnote.organizations.entities import MEMBER, ORGANIZATION
from curbnote.patients.entities import PATIENT
from curbnote.sync.definition import EntityDefinition
from curbnote.sync.entities import REPLACED_EDIT
from curbnote.visits.entities import VISIT

# Parents precede their children.
DEFINITIONS: dict[str, EntityDefinition] = {
    definition.name: definition
    for definition in (
        ORGANIZATION,
        MEMBER,
        PATIENT,
        APPOINTMENT,
        VISIT,
        NOTE,
        ADDENDUM,
        DOCUMENT,
        TRIP,
        MILEAGE_RATE,
        THREAD,
        MESSAGE,
        THREAD_READ,
        REPLACED_EDIT,
    )
}
