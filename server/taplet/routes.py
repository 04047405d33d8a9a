from fastapi import APIRouter, Depends
from pydantic.alias_generators import to_camel

from taplet.authorizations import router as authorizations
from taplet.cards import router as cards
from taplet.devices import router as devices
from taplet.exchange_rates import router as exchange_rates
from taplet.health import router as health
from taplet.keys import router as keys
from taplet.live import router as live
from taplet.sessions import router as sessions
from taplet.support import router as support
from taplet.sync import router as sync
from taplet.terms import router as terms
from taplet.wallet_cards import router as wallet_cards
from taplet.web.issuer_auth import IssuerApiKey
from taplet.web.problems import Problem

api_router = APIRouter(
    generate_unique_id_function=lambda route: to_camel(route.name),
    responses={
        "4XX": {"model": Problem, "description": "The request was refused"},
        "5XX": {"model": Problem, "description": "The request failed and can be retried"},
    },
)

# Routes are matched in order, so authorizations come first.
for feature in (authorizations, cards, exchange_rates, terms):
    api_router.include_router(
        feature.issuer_router,
        prefix="/issuer",
        tags=["issuer"],
        dependencies=[Depends(IssuerApiKey(name="X-API-Key"))],
    )
for feature in (sync, keys, sessions, cards, terms, wallet_cards, devices, live):
    api_router.include_router(feature.router, tags=["app"])
api_router.include_router(support.router, prefix="/admin", tags=["support"])
api_router.include_router(health.router, prefix="/health", tags=["health"])
