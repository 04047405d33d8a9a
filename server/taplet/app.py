"""The API process: `uvicorn --factory taplet.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from taplet.observability import configure_crash_reports, configure_logging
from taplet.routes import api_router
from taplet.settings import ApiSettings, load_settings
from taplet.web.middleware import BodyLimitMiddleware, RequestMiddleware
from taplet.web.problems import register_problem_handlers
from taplet.web.resources import Resources, open_resources


def create_app() -> FastAPI:
    settings = load_settings(ApiSettings)
    configure_logging(settings)
    configure_crash_reports(settings)
    # Otherwise each full collection scans every imported module, and stalls all requests.
    gc.freeze()
    return build_app(settings)


def build_app(settings: ApiSettings) -> FastAPI:
    @asynccontextmanager
    async def provide_resources(_app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with open_resources(settings) as resources:
            yield {"resources": resources}

    # The API description is published as openapi.json, not served to the internet.
    app = FastAPI(lifespan=provide_resources, openapi_url=None, redirect_slashes=False)
    app.include_router(api_router)
    app.add_middleware(BodyLimitMiddleware, max_body_bytes=settings.max_body_bytes)
    app.add_middleware(RequestMiddleware)
    register_problem_handlers(app)
    return app
