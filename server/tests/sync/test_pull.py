from concurrent.futures import ThreadPoolExecutor
from secrets import token_hex
from uuid import UUID, uuid4

from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from curbnote.database import open_transaction
from curbnote.sync.cursor import decode_cursor, encode_cursor
from curbnote.sync.epoch import get_epoch
from curbnote.sync.models import Record
from curbnote.sync.pull_pool import get_pull_engine
from curbnote.sync.records import save_records
from curbnote.sync.schemas import PullResponse
from tests.factory import DEFAULT_PAYLOADS, build_item


def pull_pages(client, account, cursor=""):
    pages = []
    while not pages or pages[-1].has_more:
        response = client.get("/sync/pull", params={"since": cursor}, headers=account.headers)
        pages.append(PullResponse.model_validate(response.json()))
        cursor = pages[-1].cursor
    return pages


def store_records(scope_id, entity, count, payload=None):
    scope_id = UUID(scope_id)
    records = [
        Record(id=uuid4(), entity=entity, scope_id=scope_id, root_id=uuid4(), payload=payload or {})
        for _ in range(count)
    ]
    with open_transaction() as session:
        save_records(session, records)


def list_record_ids(pages, entity):
    return [str(each.record_id) for page in pages for each in page.changes if each.entity == entity]


@given(st.text())
def test_any_text_decodes_to_no_versions(cursor):
    assert decode_cursor(cursor, uuid4()) == {}


@given(st.uuids(), st.dictionaries(st.uuids(), st.integers(0, 2**53), max_size=2))
def test_cursor_decodes_to_its_versions(epoch, versions):
    assert decode_cursor(encode_cursor(epoch, versions), epoch) == versions


def test_pages_cover_both_scopes_once(client, factory):
    account = factory.create_account(is_admin=True)
    store_records(account.id, "trip", 1000)
    store_records(account.org_id, "trip", 1200)

    pages = pull_pages(client, account)

    record_ids = list_record_ids(pages, "trip")
    assert (len(pages), len(record_ids), len(set(record_ids))) == (3, 2200, 2200)


def test_long_records_make_shorter_pages(client, factory):
    account = factory.create_account()
    store_records(account.id, "note", 10, {"plan": token_hex(250_000)})

    assert [len(page.changes) for page in pull_pages(client, account)] == [4, 4, 2]


def test_cursor_passes_hidden_rows(client, factory):
    account = factory.create_account(is_admin=True)
    store_records(account.org_id, "message", 1500)

    pages = pull_pages(client, account)

    assert list_record_ids(pages, "message") == []
    assert len(pull_pages(client, account, pages[-1].cursor)) == 1


def test_cursor_that_names_another_scope_reads_nothing_from_it(client, factory):
    account, other = factory.create_account(), factory.create_account()
    factory.create_record(other, "trip")
    with open_transaction() as session:
        cursor = encode_cursor(get_epoch(session).id, {UUID(other.id): 0})

    assert pull_pages(client, account, cursor)[0].changes == []


def test_page_is_compressed(client, factory):
    account = factory.create_account()
    store_records(account.id, "trip", 50)

    assert client.get("/sync/pull", headers=account.headers).headers["content-encoding"] == "gzip"


def test_polling_client_misses_no_concurrent_write(client, factory):
    reader = factory.create_account(is_admin=True)
    writers = [factory.create_account(org_id=reader.org_id) for _ in range(8)]
    patient_id = factory.create_record(reader, "patient", orgId=reader.org_id)
    payload = {**DEFAULT_PAYLOADS["appointment"], "patientId": patient_id}

    def push_batches(writer):
        for _ in range(10):
            factory.push_items(writer, *(build_item("appointment", payload) for _ in range(15)))

    pages = pull_pages(client, reader)
    with ThreadPoolExecutor(8) as pool:
        futures = [pool.submit(push_batches, writer) for writer in writers]
        while not all(future.done() for future in futures):
            pages += pull_pages(client, reader, pages[-1].cursor)
    pages += pull_pages(client, reader, pages[-1].cursor)

    assert len(list_record_ids(pages, "appointment")) == 1200


def test_pull_replaces_a_stale_connection(client, factory):
    account = factory.create_account()
    get_pull_engine().dispose()
    with get_pull_engine().connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
    with open_transaction() as session:
        session.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert client.get("/sync/pull", headers=account.headers).status_code == 200
