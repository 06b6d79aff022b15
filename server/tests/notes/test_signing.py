import pytest

from curbnote import clock
from tests.factory import DEFAULT_PAYLOADS, build_item


@pytest.fixture
def author(factory):
    return factory.create_account()


def create_note(factory, author, **payload):
    note_id = factory.create_record(author, "note", visitId=factory.create_visit(author), **payload)
    return factory.pull_payloads(author, "note")[note_id]


def test_server_sets_the_signer(factory, author):
    note = create_note(factory, author, status="signed", signerName="Someone Else")

    assert (note["signerName"], note["signerCredentials"]) == ("Dana Whitfield", "DPT")


def test_offline_signature_keeps_its_time(factory, author):
    note = create_note(factory, author, status="signed", signedAt="2020-01-02T10:00:00-05:00")

    assert note["signedAt"] == "2020-01-02T15:00:00.000Z"


@pytest.mark.parametrize("signed_at", [None, "2199-01-01T00:00:00Z"])
def test_missing_or_future_signing_time_becomes_the_server_time(factory, author, signed_at):
    start = clock.format_instant(clock.get_current_time())

    note = create_note(factory, author, status="signed", signedAt=signed_at)

    assert start <= note["signedAt"] <= clock.format_instant(clock.get_current_time())


def test_draft_has_no_signature(factory, author):
    note = create_note(factory, author, signedAt="2020-01-02T15:00:00Z")

    assert (note["signedAt"], note["signerName"]) == (None, None)


def test_signing_names_each_empty_section(factory, author):
    payload = {
        **DEFAULT_PAYLOADS["note"],
        "visitId": factory.create_visit(author),
        "status": "signed",
        "objective": "",
        "plan": " \n",
    }

    [result] = factory.push_items(author, build_item("note", payload))

    assert (result["status"], result["error"]["code"]) == (422, "note_incomplete")
    assert [error["field"] for error in result["error"]["fields"]] == ["objective", "plan"]


def test_server_sets_the_signer_of_an_addendum(factory, author):
    note = create_note(factory, author, status="signed")

    addendum_id = factory.create_record(
        author, "addendum", noteId=note["id"], body="Daughter called.", status="signed"
    )

    assert factory.pull_payloads(author, "addendum")[addendum_id]["signerName"] == "Dana Whitfield"


def test_empty_addendum_cannot_be_signed(factory, author):
    note = create_note(factory, author, status="signed")
    item = build_item("addendum", {"noteId": note["id"], "body": " ", "status": "signed"})

    [result] = factory.push_items(author, item)

    assert result["error"]["code"] == "addendum_empty"
