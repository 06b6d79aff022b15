from fastapi import APIRouter

from curbnote.appointments import service
from curbnote.appointments.schemas import Reassignment, ReassignmentResult
from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession

router = APIRouter(tags=["appointments"])


@router.post("/appointments/reassign")
def reassign_appointments(
    body: Reassignment, session: DatabaseSession, user: CurrentUser
) -> ReassignmentResult:
    """Skips an appointment that is not scheduled, or whose clinician is a current member."""
    reassigned_count = service.reassign_appointments(
        session, user, appointment_ids=body.appointment_ids, clinician_id=body.clinician_id
    )
    return ReassignmentResult(reassigned_count=reassigned_count)
