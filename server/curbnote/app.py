from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import to_thread
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from curbnote.error_handlers import install_error_handlers
from curbnote.features import import_feature_modules
from curbnote.logs import configure_logging
from curbnote.middleware import BodyLimitMiddleware, LoadSheddingMiddleware, RequestLogMiddleware
from curbnote.preload import start_preload
from curbnote.realtime.server import wrap_with_sockets
from curbnote.schemas import ErrorResponse

# A request keeps its connection between hops to the thread pool. With few threads, a burst could
# leave every thread waiting for a connection and every connection waiting for a thread.
MAX_THREAD_COUNT = 1000


@asynccontextmanager
async def run_lifespan(_api: FastAPI) -> AsyncIterator[None]:
    to_thread.current_default_thread_limiter().total_tokens = MAX_THREAD_COUNT
    yield


def create_api() -> FastAPI:
    api = FastAPI(
        title="Curbnote",
        version="1.0.0",
        docs=None,
        lifespan=run_lifespan,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    install_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(LoadSheddingMiddleware)
    api.add_middleware(RequestLogMiddleware)
    api.add_middleware(GZipMiddleware, compresslevel=1)
    for module in import_feature_modules("router"):
        api.include_router(module.router)
    return api


def create_app() -> ASGIApp:
    """The ASGI factory. Raises if a required setting is missing."""
    configure_logging()
    start_preload()
    return wrap_with_sockets(create_api())
