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
