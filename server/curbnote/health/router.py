from fastapi import APIRouter

from curbnote.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse(status="ok")
