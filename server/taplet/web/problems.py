"""Renders every error as an RFC 9457 problem document."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from taplet.errors import ErrorCode, TapletError
from taplet.schemas import Schema

PROBLEM_MEDIA_TYPE = "application/problem+json"
_MAX_REPORTED_ISSUES = 10
_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger()


class Problem(Schema):
    code: ErrorCode
    title: str
    status: int
    detail: str


def render_problem(error: TapletError) -> JSONResponse:
    problem = Problem(
        code=error.code, title=error.status.phrase, status=error.status, detail=error.detail
    )
    return JSONResponse(problem.model_dump(), error.status, error.headers, PROBLEM_MEDIA_TYPE)


def register_problem_handlers(app: FastAPI) -> None:
    @app.exception_handler(TapletError)
    async def handle_refusal(_request: Request, error: TapletError) -> JSONResponse:
        return render_problem(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return render_problem(TapletError(code, error.detail, dict(error.headers or {})))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI leaves the body unparsed unless its media type is JSON.
        if isinstance(error.body, bytes):
            return render_problem(
                TapletError(ErrorCode.INVALID_REQUEST, "Content-Type must be application/json")
            )
        # FastAPI's own handler echoes the input, which can be a token number.
        detail = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}"
            for issue in error.errors()[:_MAX_REPORTED_ISSUES]
        )
        return render_problem(TapletError(ErrorCode.INVALID_REQUEST, detail))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return render_problem(
            TapletError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        )

    @app.exception_handler(Exception)
    async def handle_crash(request: Request, _error: Exception) -> JSONResponse:
        # Starlette calls this outside all middleware, then re-raises for Uvicorn and Sentry.
        headers = {"X-Request-ID": request.state.request_id}
        return render_problem(TapletError(ErrorCode.INTERNAL_ERROR, "Unexpected error", headers))
