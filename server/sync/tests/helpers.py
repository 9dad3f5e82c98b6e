import base64
import hashlib
import json


def push(client, *items, checkpoint=None, counters=()):
    body = {"checkpoint": checkpoint, "records": items, "counters": counters}
    # json.dumps escapes lone surrogates, as JSON.stringify does; DRF's renderer cannot.
    return client.post("/sync/push", json.dumps(body), content_type="application/json")


def pull(client, **query):
    return client.get("/sync/pull", query)


def pull_records(client, **query):
    return pull(client, **query).json()["records"]


def get_results(response):
    return response.json()["results"]


def get_outcomes(response):
    return [result["outcome"] for result in get_results(response)]


def get_logo_url(content):
    return f"/logos/{hashlib.sha256(content).hexdigest()}"


def upload_logo(client, content, url=None):
    return client.put(url or get_logo_url(content), {"base64": base64.b64encode(content).decode()})
