import io
import json
import logging

import pytest
from pydantic import TypeAdapter
from sqlalchemy import text

from curbnote.app import create_app
from curbnote.logs import build_log_formatter
from curbnote.users import service

PATIENT_TEXT = "Okafor 1952-03-04 MRN204817"


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, logger="curbnote")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(build_log_formatter())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


def raise_database_error(session, *_arguments):
    session.execute(text("SELECT CAST(:value AS integer)"), {"value": PATIENT_TEXT})


def raise_validation_error(*_arguments):
    TypeAdapter(int).validate_python(PATIENT_TEXT)


@pytest.mark.parametrize(
    ("raise_error", "error_type"),
    [(raise_database_error, "DataError"), (raise_validation_error, "ValidationError")],
)
def test_unhandled_error_is_logged_without_patient_data(
    client, factory, log_stream, monkeypatch, raise_error, error_type
):
    monkeypatch.setattr(service, "update_user", raise_error)

    response = client.patch("/me", json={}, headers=factory.create_account().headers)

    assert json.loads(log_stream.getvalue())["error_type"] == error_type
    assert not any(word in log_stream.getvalue() + response.text for word in PATIENT_TEXT.split())


def test_task_failure_is_logged_without_the_exception_text(log_stream):
    error = ValueError(PATIENT_TEXT)

    logging.getLogger("celery.app.trace").error("raised: %(exc)s", {"exc": error}, exc_info=error)

    assert json.loads(log_stream.getvalue())["event"] == "raised: %(exc)s"
    assert "Okafor" not in log_stream.getvalue()


def test_request_is_logged_by_route_without_its_query(client, log_stream):
    client.get("/health?name=Okafor")

    assert json.loads(log_stream.getvalue())["route"] == "/health"
    assert "Okafor" not in log_stream.getvalue()


def test_socket_libraries_add_no_handler_of_their_own(monkeypatch):
    monkeypatch.setattr(logging.getLogger(), "handlers", [])

    create_app()

    assert [logging.getLogger(f"{name}.server").handlers for name in ("engineio", "socketio")] == [
        [],
        [],
    ]
