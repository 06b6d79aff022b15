from fastapi import APIRouter

from curbnote.database import DatabaseSession
from curbnote.errors import UnavailableError
from curbnote.schema_migrations import is_schema_current
from curbnote.schemas import ApiModel, ErrorResponse

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def get_health() -> HealthResponse:
    """The process is running."""
    return HealthResponse(status="ok")


@router.get("/ready", responses={503: {"model": ErrorResponse}})
def get_readiness(session: DatabaseSession) -> HealthResponse:
    """The database answers and has this version's schema."""
    if not is_schema_current(session.connection()):
        raise UnavailableError("migration_pending", "database schema is not at the head revision")
    return HealthResponse(status="ok")
