import time
from base64 import b64encode
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

CLIENT_ID = "taplet"
CLIENT_SECRET = "client-secret"
CODE_VERIFIER = "v" * 43
NONCE = "nonce"
REDIRECT_URI = "taplet://sign-in"


def generate_signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class OpenIdProvider:
    """The discovery, key and token endpoints of an OpenID provider."""

    def __init__(self):
        self.issuer = None
        self._signing_key = generate_signing_key()
        self._id_tokens_by_code = {}

    def issue_code(self, signing_key=None, **claims):
        """Return a single-use authorization code. A claim set to None is left out."""
        now = int(time.time())
        defaults = {"iss": self.issuer, "aud": CLIENT_ID, "nonce": NONCE}
        claims = defaults | {"iat": now, "auth_time": now, "exp": now + 600} | claims
        code = str(uuid4())
        self._id_tokens_by_code[code] = jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(signing_key or self._signing_key, "RS256"),
            headers={"kid": "1"},
        )
        return code

    def handle_request(self, path, headers, body):
        if path == "/token":
            return self._redeem_code(headers, dict(parse_qsl(body.decode())))
        if path == "/jwks":
            key = RSAAlgorithm.to_jwk(self._signing_key.public_key(), as_dict=True)
            return 200, {"keys": [key | {"kid": "1"}]}
        if path == "/.well-known/openid-configuration":
            return 200, {
                "issuer": self.issuer,
                "token_endpoint": f"{self.issuer}/token",
                "jwks_uri": f"{self.issuer}/jwks",
            }
        return 503, {}

    def _redeem_code(self, headers, form):
        credentials = b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
        if headers["Authorization"] != f"Basic {credentials}":
            return 401, {"error": "invalid_client"}
        id_token = self._id_tokens_by_code.pop(form.get("code"), None)
        proof = (form.get("code_verifier"), form.get("redirect_uri"))
        if id_token is None or proof != (CODE_VERIFIER, REDIRECT_URI):
            return 400, {"error": "invalid_grant"}
        return 200, {"access_token": "unused", "token_type": "Bearer", "id_token": id_token}
