from concurrent.futures import ThreadPoolExecutor

import pytest

CONTENT = b"Name,DOB,MRN,City,State,ZIP\nAnn Lee,3/14/41,004417,Baltimore,MD,21231\nBo Ray,x,,,,"


def post_file(client, account, content=CONTENT, path="/imports/patients", **params):
    return client.post(path, files={"file": content}, params=params, headers=account.headers)


def list_patients(factory, account):
    return list(factory.pull_payloads(account, "patient").values())


def test_import_adds_the_good_rows_with_their_pins(client, factory):
    account = factory.create_account()

    post_file(client, account)

    [patient] = list_patients(factory, account)
    assert (patient["mrn"], patient["dob"], patient["pinPrecision"]) == (
        "004417",
        "1941-03-14",
        "zip",
    )


def test_preview_stores_nothing(client, factory):
    account = factory.create_account()

    preview = post_file(client, account, path="/imports/patients/preview").json()

    assert (preview["newCount"], list_patients(factory, account)) == (1, [])


def test_the_same_file_twice_adds_nothing(client, factory):
    account = factory.create_account()
    post_file(client, account)

    assert post_file(client, account).json() == {"addedCount": 0}


def test_concurrent_imports_add_a_patient_once(client, factory):
    account = factory.create_account()

    with ThreadPoolExecutor() as pool:
        replies = pool.map(lambda _: post_file(client, account).json(), range(4))

    assert sum(reply["addedCount"] for reply in replies) == 1


def test_a_strangers_patient_is_no_duplicate(client, factory):
    post_file(client, factory.create_account())

    assert post_file(client, factory.create_account()).json() == {"addedCount": 1}


@pytest.mark.parametrize(("is_shared", "expected_count"), [(True, 1), (False, 0)])
def test_colleagues_see_only_a_shared_import(client, factory, is_shared, expected_count):
    admin = factory.create_account(is_admin=True)

    post_file(client, admin, isShared=is_shared)

    colleague = factory.create_account(org_id=admin.org_id)
    assert len(list_patients(factory, colleague)) == expected_count


def test_an_ambiguous_date_order_is_not_guessed(client, factory):
    response = post_file(client, factory.create_account(), b"Name,DOB\nAnn Lee,3/4/41")

    assert (response.status_code, response.json()["code"]) == (422, "date_order_required")


@pytest.mark.parametrize("fields", ["fullName,dob", "dob,dob,,,,", "ssn,dob,,,,"])
def test_fields_must_fit_the_file(client, factory, fields):
    assert post_file(client, factory.create_account(), fields=fields).status_code == 422


def test_a_file_over_5_mb_is_refused(client, factory):
    response = post_file(client, factory.create_account(), b"x" * (5 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_import_requires_sign_in(client):
    assert client.post("/imports/patients", files={"file": CONTENT}).status_code == 401
