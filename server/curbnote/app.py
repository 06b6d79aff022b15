from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from curbnote.error_handlers import install_error_handlers
from curbnote.features import import_feature_modules
from curbnote.schemas import ErrorResponse
from curbnote.settings import get_settings


def create_api() -> FastAPI:
    api = FastAPI(
        title="Curbnote",
        version="1.0.0",
        docs=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    install_error_handlers(api)
    api.add_middleware(GZipMiddleware, compresslevel=1)
    for module in import_feature_modules("router"):
        api.include_router(module.router)
    return api


def create_app() -> FastAPI:
    """The ASGI factory. Raises if a required setting is missing."""
    get_settings()
    return create_api()
