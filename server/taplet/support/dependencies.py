from typing import Annotated

from fastapi import Depends, Security
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from taplet.errors import InvalidBearerTokenError
from taplet.signing import Audience, verify_bearer_token
from taplet.support.models import Agent
from taplet.web.dependencies import SessionDep, SettingsDep

_bearer = HTTPBearer(scheme_name="AgentSession")


async def get_current_agent(
    credentials: Annotated[HTTPAuthorizationCredentials, Security(_bearer)],
    session: SessionDep,
    settings: SettingsDep,
) -> Agent:
    agent_id = verify_bearer_token(settings, Audience.SUPPORT, credentials.credentials)
    agent = await session.get(Agent, agent_id)
    if agent is None or agent.is_disabled:
        raise InvalidBearerTokenError
    return agent


CurrentAgent = Annotated[Agent, Depends(get_current_agent)]
