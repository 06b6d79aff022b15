from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends

from curbnote.auth.detached import require_sign_in
from curbnote.routing import legs, optimizer
from curbnote.routing.schemas import OptimizedRoutes, RoutePlan, RouteRequest
from curbnote.routing.search import MAX_ENUMERATED_VISIT_COUNT

# Routing has its own threads, so that a solve or a slow engine never holds a request thread.
# Long searches have a separate limit, so that they do not delay an ordinary day either.
ROUTING_THREADS = CapacityLimiter(8)
SEARCH_THREADS = CapacityLimiter(2)

router = APIRouter(tags=["routing"], dependencies=[Depends(require_sign_in)])


@router.post("/routes/legs")
async def plan_legs(body: RouteRequest) -> RoutePlan:
    return await to_thread.run_sync(legs.plan_legs, body, limiter=ROUTING_THREADS)


@router.post("/routes/optimize")
async def optimize_day(body: RouteRequest) -> OptimizedRoutes:
    limiter = SEARCH_THREADS if len(body.stops) > MAX_ENUMERATED_VISIT_COUNT else ROUTING_THREADS
    return await to_thread.run_sync(optimizer.optimize_day, body, limiter=limiter)
