from fastapi import APIRouter, Depends

from curbnote.auth.detached import require_sign_in
from curbnote.routing import legs
from curbnote.routing.schemas import RoutePlan, RouteRequest

router = APIRouter(tags=["routing"], dependencies=[Depends(require_sign_in)])


@router.post("/routes/legs")
def plan_legs(body: RouteRequest) -> RoutePlan:
    return legs.plan_legs(body)
