"""JSON logs and crash reports, both without secrets."""

import json
import logging
import re
import sys
from typing import cast

import sentry_sdk
import structlog
from sentry_sdk.types import Event, Hint
from structlog.typing import EventDict, Processor, WrappedLogger

from taplet.settings import ServiceSettings

# The server's own messages contain no secret. Those of libraries can: PostgreSQL, for example,
# quotes the row that violates a constraint.
_SECRET_PATTERN = re.compile(
    r"""
    eyJ[\w-]+\.[\w-]+\.[\w-]*                       # JWT
    | gAAAAA[\w=-]+                                 # encrypted payment key
    | [0-9A-Fa-f]{32,}                              # key or chip data
    | (?<!\d)(?<!\d\.)\d{13,}                       # token or card number, but no fraction
    """,
    re.VERBOSE,
)
# The other fields of a Sentry event hold its own ids, which look like keys.
_SENTRY_TEXT_FIELDS = ("exception", "logentry", "message", "breadcrumbs", "extra", "request")


def _redact_secrets(value: object) -> object:
    match value:
        case None | int() | float():
            return value
        case dict():
            return {key: _redact_secrets(item) for key, item in value.items()}
        case list() | tuple():
            return [_redact_secrets(item) for item in value]
        case _:
            return _SECRET_PATTERN.sub("[redacted]", str(value))


def _render_log_entry(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> str:
    # A proxy's request id can look like a key.
    return json.dumps(
        {
            field: value if field == "request_id" else _redact_secrets(value)
            for field, value in entry.items()
        }
    )


def _prepare_crash_report(event: Event, _hint: Hint) -> Event:
    event.setdefault("tags", {}).update(structlog.contextvars.get_contextvars())
    redacted_event = {
        field: _redact_secrets(value) if field in _SENTRY_TEXT_FIELDS else value
        for field, value in event.items()
    }
    return cast(Event, redacted_event)


def configure_logging(settings: ServiceSettings) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, _render_log_entry],
        wrapper_class=structlog.make_filtering_bound_logger(settings.log_level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *processors],
            processor=_render_log_entry,
        )
    )
    logging.basicConfig(handlers=[library_handler], level=settings.log_level, force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Uvicorn's access log contains query strings. RequestMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers.clear()


def configure_crash_reports(settings: ServiceSettings) -> None:
    if settings.sentry_dsn is None:
        return
    sentry_sdk.init(
        dsn=settings.sentry_dsn,
        before_send=_prepare_crash_report,
        data_collection={
            "user_info": False,
            "cookies": {"mode": "off"},
            "http_headers": {"request": {"mode": "off"}},
            "http_bodies": [],
            "url_query_params": {"mode": "off"},
            "database_query_data": False,
            "stack_frame_variables": False,
        },
    )
