import json
from importlib.metadata import version

from fastapi import FastAPI

from taplet.routes import api_router
from taplet.web.problems import PROBLEM_MEDIA_TYPE


def render_openapi_document() -> str:
    app = FastAPI(title="Taplet", version=version("taplet"), separate_input_output_schemas=False)
    app.include_router(api_router)
    document = app.openapi()
    # FastAPI lists every response model under the media type of the successful response.
    for path_item in document["paths"].values():
        for operation in path_item.values():
            for status_range in api_router.responses:
                content = operation["responses"][status_range]["content"]
                content[PROBLEM_MEDIA_TYPE] = content.pop("application/json")
    return json.dumps(document, indent=2) + "\n"
