"""A mock of the Google Play Developer API's subscription methods, on loopback."""

from flask import Flask, abort, request
from google.auth.credentials import Credentials
from werkzeug.serving import make_server

ACCESS_TOKEN = "mock-access-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.nearbeat/purchases"


class MockCredentials(Credentials):
    """Obtains its token without a request. Service account credentials would contact Google."""

    def refresh(self, request):
        self.token = ACCESS_TOKEN


class GooglePlayMock:
    def __init__(self):
        self.subscriptions = {}
        # The error status with which requests of an HTTP method fail.
        self.failure_statuses = {}
        self.request_count = 0
        app = Flask(__name__)
        app.before_request(self.check_request)
        app.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self.get_subscription)
        app.post(f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge")(
            self.acknowledge_subscription
        )
        self.server = make_server("127.0.0.1", 0, app)
        self.url = f"http://127.0.0.1:{self.server.port}"

    def check_request(self):
        self.request_count += 1
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            abort(401)
        if request.method in self.failure_statuses:
            abort(self.failure_statuses[request.method])

    def get_subscription(self, token):
        return self.subscriptions.get(token) or abort(400)

    def acknowledge_subscription(self, product_id, token):
        subscription = self.get_subscription(token)
        if product_id not in [item["productId"] for item in subscription["lineItems"]]:
            abort(400)
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204
