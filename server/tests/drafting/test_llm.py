from datetime import timedelta

import pytest
from pydantic import HttpUrl, SecretStr
from sqlalchemy import select

from curbnote.database import open_transaction
from curbnote.drafting.llm.client import build_completions_url
from curbnote.drafting.models import DraftJob
from curbnote.drafting.service import create_builtin_draft
from curbnote.drafting.settings import get_drafting_settings
from curbnote.drafting.tasks import delete_expired_draft_jobs, run_draft_job
from tests.account_support import advance_clock
from tests.drafting.llm_server import LlmServer

TRANSCRIPT = "[NAME_1] denies falls um pain six out of ten"
LLM_SUBJECTIVE = "[NAME_1] denies falls. Pain is 6/10."


@pytest.fixture
def llm(monkeypatch):
    settings = get_drafting_settings()
    with LlmServer() as server:
        monkeypatch.setattr(settings, "llm_url", HttpUrl(server.url))
        monkeypatch.setattr(settings, "llm_model", "local-model")
        yield server
        server.shutdown()


@pytest.fixture
def collect_draft(request_draft):
    def request_twice(transcript=TRANSCRIPT):
        assert request_draft(transcript).status_code == 202
        return request_draft(transcript).json()

    return request_twice


@pytest.fixture
def queued_arguments(monkeypatch):
    """Stops the worker: tasks are recorded and never run."""
    arguments = []
    monkeypatch.setattr(run_draft_job, "delay", lambda *values: arguments.append(values))
    return arguments


def list_jobs(account):
    with open_transaction() as session:
        return session.scalars(select(DraftJob).filter_by(user_id=account.id)).all()


def test_first_request_says_when_to_retry(llm, request_draft):
    response = request_draft(TRANSCRIPT)

    assert (response.status_code, response.json()) == (202, {"retryAfterSeconds": 3})


def test_repeated_request_collects_the_draft_with_its_sources(llm, collect_draft):
    llm.queue_sections(subjective=LLM_SUBJECTIVE)

    draft = collect_draft()

    assert [(item["text"], item["sourceText"]) for item in draft["sentences"]] == [
        ("[NAME_1] denies falls.", "[NAME_1] denies falls"),
        ("Pain is 6/10.", "pain six out of ten"),
    ]
    assert len(llm.requests) == 1


def test_request_constrains_the_reply_to_four_sections(llm, request_draft):
    request_draft(TRANSCRIPT)

    request = llm.requests[0]
    response_format = request.body["response_format"]
    assert (request.path, request.body["model"]) == ("/v1/chat/completions", "local-model")
    assert request.body["messages"][1] == {"role": "user", "content": TRANSCRIPT}
    assert response_format["type"] == "json_schema"
    assert response_format["json_schema"]["schema"]["required"] == [
        "subjective",
        "objective",
        "assessment",
        "plan",
    ]


def test_api_key_is_sent_as_a_bearer_token(llm, request_draft, monkeypatch):
    monkeypatch.setattr(get_drafting_settings(), "llm_api_key", SecretStr("test-key"))

    request_draft(TRANSCRIPT)

    assert llm.requests[0].authorization == "Bearer test-key"


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/", "/v1/chat/completions"])
def test_llm_url_may_be_the_root_the_base_or_the_endpoint(path):
    assert build_completions_url(f"http://llm.example{path}").path == "/v1/chat/completions"


def test_failed_request_is_retried(llm, collect_draft):
    llm.replies.append((500, {}))
    llm.queue_sections(subjective=LLM_SUBJECTIVE)

    assert collect_draft()["subjective"] == LLM_SUBJECTIVE


@pytest.mark.parametrize(
    "content",
    [
        None,
        '{"subjective": "[NAME_1] den',
        '{"subjective": "[NAME_1] denies falls."}',
        '{"subjective": "[NAME_1]\\u0000", "objective": "", "assessment": "", "plan": ""}',
    ],
)
def test_malformed_reply_is_retried(llm, collect_draft, content):
    llm.queue_content(content)
    llm.queue_sections(subjective=LLM_SUBJECTIVE)

    assert collect_draft()["subjective"] == LLM_SUBJECTIVE


@pytest.mark.parametrize("name", ["Patient", "[NAME_2]", "[name_1]", "[NAME_1] [NAME_1]"])
def test_reply_that_changes_a_placeholder_is_retried(llm, collect_draft, name):
    llm.queue_sections(subjective=f"{name} denies falls. Pain is 6/10.")
    llm.queue_sections(subjective=LLM_SUBJECTIVE)

    assert collect_draft()["subjective"] == LLM_SUBJECTIVE


def test_reply_that_omits_most_of_a_long_transcript_is_refused(llm, collect_draft):
    transcript = "Walked to the kitchen. " * 50
    llm.queue_sections(objective="Walked to the kitchen.")

    assert collect_draft(transcript) == create_builtin_draft(transcript).model_dump()


def test_builtin_drafter_answers_when_retries_run_out(llm, collect_draft):
    assert collect_draft() == create_builtin_draft(TRANSCRIPT).model_dump()
    assert len(llm.requests) == 4


def test_builtin_drafter_answers_when_the_server_is_down(llm, collect_draft):
    llm.shutdown()
    llm.server_close()

    assert collect_draft() == create_builtin_draft(TRANSCRIPT).model_dump()


def test_builtin_drafter_answers_when_no_worker_runs_the_job(
    llm, request_draft, queued_arguments, monkeypatch
):
    request_draft(TRANSCRIPT)
    advance_clock(monkeypatch, timedelta(minutes=10))

    assert request_draft(TRANSCRIPT).json() == create_builtin_draft(TRANSCRIPT).model_dump()


def test_pending_job_is_queued_once_by_its_id(llm, request_draft, account, queued_arguments):
    request_draft(TRANSCRIPT)
    request_draft(TRANSCRIPT)

    assert queued_arguments == [(str(job.id),) for job in list_jobs(account)]


def test_llm_draft_is_reviewed(llm, collect_draft):
    llm.queue_sections(subjective="[NAME_1] denies falls. Pain 7/10.")

    assert [(flag["reason"], flag["text"]) for flag in collect_draft()["reviewFlags"]] == [
        ("number_not_in_transcript", "7/10"),
        ("value_missing_from_draft", "six out of ten"),
    ]


def test_another_user_does_not_collect_the_draft(llm, collect_draft, request_draft, factory):
    collect_draft()

    assert request_draft(TRANSCRIPT, factory.create_account()).status_code == 202


def test_empty_transcript_is_not_sent(llm, request_draft):
    assert request_draft(" ").status_code == 200
    assert llm.requests == []


def test_finished_job_keeps_no_transcript(llm, collect_draft, account):
    collect_draft()

    assert [job.transcript for job in list_jobs(account)] == [None]


def test_failure_is_logged_without_patient_text(llm, collect_draft, capsys, caplog):
    llm.queue_content('{"subjective": "denies falls"}')

    collect_draft()

    output = "".join(capsys.readouterr()) + caplog.text
    assert "llm_draft_failed" in output
    assert "denies" not in output


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
def test_job_is_deleted_after_24_hours(
    llm, collect_draft, account, monkeypatch, hours, expected_count
):
    collect_draft()
    advance_clock(monkeypatch, timedelta(hours=hours))

    delete_expired_draft_jobs()

    assert len(list_jobs(account)) == expected_count
