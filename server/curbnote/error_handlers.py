from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from curbnote.errors import ApiError, build_validation_error
from curbnote.schemas import ErrorResponse


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI starts each location with the request part: "body", "query" or "path".
        errors = ({**detail, "loc": detail["loc"][1:]} for detail in error.errors())
        return build_error_response(build_validation_error(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = "payload_too_large" if status == 413 else status.name.lower()
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
