import asyncio
from urllib.parse import unquote
from uuid import UUID

import pytest
from starlette.requests import Request

from curbnote.database import open_transaction
from curbnote.documents import storage
from curbnote.documents.entities import MAX_DOCUMENT_BYTES
from curbnote.documents.settings import get_document_settings
from curbnote.documents.uploads import stream_body
from curbnote.errors import PayloadTooLargeError
from curbnote.sync import quarantine
from curbnote.users.models import User
from tests.factory import build_item

CONTENT = b"%PDF-1.7 protocol"
PAYLOAD = {
    "fileName": "Protocol.pdf",
    "mime": "application/pdf",
    "sizeBytes": len(CONTENT),
    "uploadedAt": "2027-01-01T00:00:00Z",
}


@pytest.fixture
def use_storage(monkeypatch):
    def clear_caches():
        get_document_settings.cache_clear()
        storage.get_file_system.cache_clear()

    def set_storage_url(url):
        monkeypatch.setenv("STORAGE_URL", url)
        clear_caches()

    yield set_storage_url
    clear_caches()


@pytest.fixture(autouse=True)
def storage_directory(tmp_path, use_storage):
    use_storage(str(tmp_path))
    return tmp_path


@pytest.fixture
def admin(factory):
    return factory.create_account(is_admin=True)


@pytest.fixture
def member(factory, admin):
    return factory.create_account(org_id=admin.org_id)


@pytest.fixture
def patient_id(factory, admin):
    return factory.create_record(admin, "patient", orgId=admin.org_id)


@pytest.fixture
def document_id(factory, admin, patient_id):
    return factory.create_record(admin, "document", patientId=patient_id, **PAYLOAD)


def upload_file(client, account, document_id, content=CONTENT):
    path = f"/documents/{document_id}/file"
    return client.put(path, files={"file": content}, headers=account.headers)


def download_file(client, account, document_id):
    return client.get(f"/documents/{document_id}/file", headers=account.headers)


def remove_member(client, admin, member):
    client.delete(f"/organizations/members/{member.id}", headers=admin.headers).raise_for_status()


def test_a_colleague_downloads_the_uploaded_bytes(client, admin, member, document_id):
    upload_file(client, admin, document_id)

    assert download_file(client, member, document_id).content == CONTENT


def test_any_fsspec_url_can_hold_the_files(client, admin, document_id, use_storage):
    use_storage("memory://documents")
    upload_file(client, admin, document_id)

    assert download_file(client, admin, document_id).content == CONTENT


def test_a_repeated_upload_keeps_one_file_under_the_storage_id(
    client, factory, admin, document_id, storage_directory
):
    upload_file(client, admin, document_id)
    upload_file(client, admin, document_id)

    storage_id = factory.pull_payloads(admin, "document")[document_id]["storageId"]
    assert [path.name for path in storage_directory.iterdir()] == [storage_id]


def test_a_file_name_stays_text_in_the_attachment_header(client, factory, admin, patient_id):
    name = '../a/"病歴";\r\n.html'
    payload = {**PAYLOAD, "fileName": name, "mime": "text/html"}
    document_id = factory.create_record(admin, "document", patientId=patient_id, **payload)
    upload_file(client, admin, document_id)

    headers = download_file(client, admin, document_id).headers

    kind, encoded_name = headers["Content-Disposition"].split("; filename*=UTF-8''")
    assert (kind, unquote(encoded_name)) == ("attachment", name)
    assert headers["Content-Type"] == "application/octet-stream"


def test_a_stranger_cannot_download(client, factory, admin, document_id):
    upload_file(client, admin, document_id)

    assert download_file(client, factory.create_account(), document_id).status_code == 404


def test_a_removed_member_cannot_download(client, admin, member, document_id):
    upload_file(client, admin, document_id)
    remove_member(client, admin, member)

    assert download_file(client, member, document_id).status_code == 404


def test_only_its_owner_uploads_a_document(client, member, document_id):
    assert upload_file(client, member, document_id).status_code == 403


def test_a_document_without_a_file_is_not_found(client, admin, document_id):
    assert download_file(client, admin, document_id).json()["code"] == "file_not_found"


def test_a_truncated_file_is_refused(client, admin, document_id):
    assert upload_file(client, admin, document_id, CONTENT[:-1]).json()["code"] == "size_mismatch"


def test_an_edit_cannot_change_the_size_of_a_stored_file(client, factory, admin, document_id):
    upload_file(client, admin, document_id)

    factory.push_items(admin, build_item("document", {"sizeBytes": 1}, document_id))

    assert factory.pull_payloads(admin, "document")[document_id]["sizeBytes"] == len(CONTENT)


def test_a_body_that_is_not_multipart_is_refused(client, admin, document_id):
    response = client.put(f"/documents/{document_id}/file", content=CONTENT, headers=admin.headers)

    assert (response.status_code, response.json()["code"]) == (422, "file_missing")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_the_limit_is_25_mb(client, factory, admin, patient_id, extra_bytes, expected_status):
    payload = {**PAYLOAD, "sizeBytes": MAX_DOCUMENT_BYTES}
    document_id = factory.create_record(admin, "document", patientId=patient_id, **payload)

    response = upload_file(client, admin, document_id, bytes(MAX_DOCUMENT_BYTES + extra_bytes))

    assert response.status_code == expected_status


def test_an_endless_body_is_refused_while_it_streams():
    async def receive_chunk():
        return {"type": "http.request", "body": bytes(1024), "more_body": True}

    async def read_body():
        request = Request({"type": "http", "headers": []}, receive_chunk)
        return [chunk async for chunk in stream_body(request, 10_000)]

    with pytest.raises(PayloadTooLargeError):
        asyncio.run(read_body())


def test_deleting_a_document_removes_its_file(
    client, factory, admin, document_id, storage_directory
):
    upload_file(client, admin, document_id)

    factory.push_items(admin, build_item("document", None, document_id, op="delete"))

    assert list(storage_directory.iterdir()) == []


def test_a_removed_members_pending_file_reaches_the_chart_once_accepted(
    client, factory, admin, member, patient_id
):
    remove_member(client, admin, member)
    item = build_item("document", {**PAYLOAD, "patientId": patient_id})
    factory.push_items(member, item)
    upload_file(client, member, item["recordId"])

    with open_transaction() as session:
        [held] = quarantine.list_items(session, UUID(admin.org_id))
        quarantine.accept_item(session, session.get(User, UUID(admin.id)), held.id)

    assert download_file(client, admin, item["recordId"]).content == CONTENT


def test_a_removed_member_finishes_the_upload_of_an_accepted_record(
    client, factory, admin, member, patient_id
):
    document_id = factory.create_record(member, "document", patientId=patient_id, **PAYLOAD)
    remove_member(client, admin, member)

    upload_file(client, member, document_id)

    assert download_file(client, admin, document_id).content == CONTENT
