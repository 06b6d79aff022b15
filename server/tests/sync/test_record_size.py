from tests.factory import build_item


def test_record_that_android_could_not_read_is_refused(factory):
    account = factory.create_account()
    sentences = [{"text": "x" * 100_000, "sourceText": ""}] * 16
    payload = {"visitId": factory.create_visit(account), "status": "draft", "sentences": sentences}

    [result] = factory.push_items(account, build_item("note", payload))

    assert (result["status"], result["error"]["code"]) == (413, "payload_too_large")
