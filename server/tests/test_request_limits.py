from concurrent.futures import ThreadPoolExecutor

import pytest

from curbnote import middleware
from curbnote.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "build_body",
    [lambda chunk: chunk * 2, lambda chunk: iter([chunk] * 2)],
    ids=["sized", "chunked"],
)
def test_oversized_body_is_refused(client, build_body):
    response = client.post(
        "/auth/code", content=build_body(b" " * MAX_BODY_BYTES), headers=JSON_HEADERS
    )

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body",
    [
        b"[" * 100_000 + b"]" * 100_000,
        b'{"displayName": ' + b"[" * 500 + b"]" * 500 + b"}",
        b'{"displayName": ' + b"9" * 10_000 + b"}",
        b'{"displayName": "a\\u0000b"}',
        b'{"displayName": "\\ud800"}',
        b"\xff\xfe\xfd",
    ],
    ids=["deep", "deep field", "huge number", "NUL", "lone surrogate", "not UTF-8"],
)
def test_malformed_body_gets_a_client_error(client, factory, body):
    headers = {**JSON_HEADERS, **factory.create_account().headers}

    assert client.patch("/me", content=body, headers=headers).status_code in (400, 422)


def test_overloaded_process_refuses_at_once(client, monkeypatch):
    monkeypatch.setattr(middleware, "MAX_CONCURRENT_REQUEST_COUNT", 0)

    response = client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "overloaded")


def test_queued_pulls_are_all_answered(client, factory):
    headers = factory.create_account().headers

    with ThreadPoolExecutor(20) as pool:
        responses = list(pool.map(lambda _: client.get("/sync/pull", headers=headers), range(20)))

    assert [response.json()["changes"] for response in responses] == [[]] * 20
