from curbnote import schema_migrations


def test_migrated_server_is_ready(client):
    assert client.get("/ready").status_code == 200


def test_server_with_a_pending_migration_is_not_ready(client, monkeypatch):
    monkeypatch.setattr(schema_migrations, "get_head_revision", lambda: "9999")

    assert client.get("/ready").json()["code"] == "migration_pending"


def test_replies_are_not_cacheable(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"
