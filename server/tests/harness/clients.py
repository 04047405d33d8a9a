"""The server's three kinds of caller."""

from uuid import uuid4

ISSUER_API_KEY = "issuer-api-key"
AGENT_PASSWORD = "correct horse battery"


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_problem(response):
    return response.status_code, response.json()["code"]


class ApiClient:
    def __init__(self, http_client, headers):
        self.http_client = http_client
        self.headers = headers

    def request(self, method, path, json=None, **options):
        return self.http_client.request(method, path, json=json, headers=self.headers, **options)

    def get_json(self, path, **params):
        return read_json(self.request("GET", path, params=params))


class Bank(ApiClient):
    def __init__(self, http_client, api_key=ISSUER_API_KEY):
        super().__init__(http_client, {"X-API-Key": api_key})

    def save_card(self, card_id, **fields):
        defaults = {
            "customerId": "anna",
            "last4": "4242",
            "expiry": "12/60",
            "network": "visa",
            "kind": "personal",
            "funding": "debit",
            "status": "active",
            "isEligible": True,
        }
        return self.request("PUT", f"/issuer/cards/{card_id}", defaults | fields)

    def create_card(self, **fields):
        card_id = str(uuid4())
        self.save_card(card_id, **fields).raise_for_status()
        return card_id

    def upload_terms(self, version, content, filename="terms.txt", media_type="text/plain"):
        files = {"file": (filename, content, media_type)}
        return self.request("PUT", f"/issuer/terms/{version}", files=files)

    def send_authorization(self, payment, **fields):
        body = {"reference": str(uuid4())} | payment | fields
        return self.request("POST", "/issuer/authorizations", body)

    def authorize_payment(self, payment, **fields):
        return read_json(self.send_authorization(payment, **fields))

    def report_result(self, authorization, status, **fields):
        path = f"/issuer/authorizations/{authorization['id']}/result"
        return self.request("PUT", path, {"status": status} | fields)


class Phone(ApiClient):
    def __init__(self, http_client, session):
        super().__init__(http_client, {"Authorization": f"Bearer {session['sessionToken']}"})
        self.session = session
        self.id = session["deviceId"]

    def sync_wallet(self):
        return self.get_json("/sync")

    def list_wallet_cards(self):
        return self.sync_wallet()["walletCards"]

    def list_default_ids(self):
        return [card["id"] for card in self.list_wallet_cards() if card["isDefault"]]

    def list_transactions(self):
        return self.sync_wallet()["transactions"]

    def add_card(self, card_id, terms_version="1"):
        body = {"cardId": card_id, "termsVersion": terms_version}
        return self.request("POST", "/wallet-cards", body)

    def update_card(self, wallet_card_id, **changes):
        return self.request("PATCH", f"/wallet-cards/{wallet_card_id}", changes)

    def remove_card(self, wallet_card_id):
        return self.request("DELETE", f"/wallet-cards/{wallet_card_id}")

    def request_keys(self, wallet_card_id, last_used_atc=0):
        cards = [{"walletCardId": wallet_card_id, "lastUsedAtc": last_used_atc}]
        return self.request("POST", f"/devices/{self.id}/keys", {"cards": cards})

    def refill_card(self, wallet_card_id, last_used_atc=0):
        [card_keys] = read_json(self.request_keys(wallet_card_id, last_used_atc))["cards"]
        return card_keys

    def refill_atcs(self, wallet_card_id, last_used_atc=0):
        return [key["atc"] for key in self.refill_card(wallet_card_id, last_used_atc)["keys"]]

    def revoke_keys(self, wallet_card_id, first_atc, last_atc):
        body = {"walletCardId": wallet_card_id, "firstAtc": first_atc, "lastAtc": last_atc}
        return self.request("POST", f"/devices/{self.id}/key-revocations", body)

    def report_lock(self, lock_number=1):
        return self.request("POST", f"/devices/{self.id}/lock", {"lockNumber": lock_number})

    def remove_device(self):
        return self.request("DELETE", f"/devices/{self.id}")


def log_in_agent(http_client, username="sam", password=AGENT_PASSWORD):
    return http_client.post("/admin/session", json={"username": username, "password": password})


class SupportDesk(ApiClient):
    def __init__(self, http_client):
        self.access_token = read_json(log_in_agent(http_client))["accessToken"]
        super().__init__(http_client, {"Authorization": f"Bearer {self.access_token}"})

    def unlock_device(self, device_id):
        return self.request("POST", f"/admin/devices/{device_id}/unlock")

    def remove_device(self, device_id):
        return self.request("DELETE", f"/admin/devices/{device_id}")
