import pytest


@pytest.fixture
def account(factory):
    return factory.create_account()


@pytest.fixture
def request_draft(client, account):
    def post_transcript(transcript, author=account):
        body = {"transcript": transcript, "discipline": "PT"}
        return client.post("/notes/draft", json=body, headers=author.headers)

    return post_transcript
