import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

JSON_HEADERS = {"Content-Type": "application/json"}


def request_code(client, email):
    return client.post("/auth/request-code", json={"email": email})


def verify_code(client, email, code):
    return client.post("/auth/verify-code", json={"email": email, "code": code})


def sign_in_device(client, inbox, email):
    request_code(client, email).raise_for_status()
    session = verify_code(client, email, inbox[-1].code).raise_for_status().json()
    return Device(client, session["token"], session["userId"])


def run_concurrently(function, arguments):
    """Call `function` once per argument, each in its own thread, all starting together."""
    barrier = Barrier(len(arguments))

    def call(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call, arguments))


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def get_error(response):
    return response.status_code, response.json()["code"]


class Device:
    """A signed-in API client."""

    def __init__(self, client, token, user_id):
        self.client = client
        self.token = token
        self.user_id = user_id
        self.headers = {"Authorization": f"Bearer {token}"}

    def send(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    def try_push(self, *records):
        # json.dumps escapes lone surrogates as JSON.stringify does; httpx would fail on them.
        return self.send("POST", "/sync", JSON_HEADERS, content=json.dumps({"records": records}))

    def push(self, *records):
        """Push in batches of the largest size, and return the stored versions."""
        batches = [records[start : start + 500] for start in range(0, len(records), 500)]
        responses = [self.try_push(*batch).raise_for_status() for batch in batches]
        return [record for response in responses for record in response.json()["records"]]

    def try_pull_page(self, since=None, page_token=None):
        parameters = {"since": since, "pageToken": page_token}
        return self.send("GET", "/sync", params={k: v for k, v in parameters.items() if v})

    def pull_page(self, since=None, page_token=None):
        return self.try_pull_page(since, page_token).raise_for_status().json()

    def pull_pages(self, since=None):
        pages = [self.pull_page(since)]
        while page_token := pages[-1]["nextPageToken"]:
            pages.append(self.pull_page(since, page_token))
        return pages

    def pull(self, since=None):
        return [record for page in self.pull_pages(since) for record in page["records"]]

    def get_since(self):
        return self.pull_page()["nextSince"]

    def upload_photo(self, photo_id, content):
        file = ("photo.jpg", content, "image/jpeg")
        return self.send("PUT", f"/photos/{photo_id}", files={"file": file})

    def download_photo(self, photo_id):
        return self.send("GET", f"/photos/{photo_id}")
