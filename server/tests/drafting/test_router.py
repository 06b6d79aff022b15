from curbnote.database import get_engine
from curbnote.drafting import service
from curbnote.drafting.settings import get_drafting_settings


def test_draft_has_sections_sentences_and_flags(request_draft):
    response = request_draft("Objective: pulse seven hundred.")

    assert response.json() == {
        "subjective": "",
        "objective": "Pulse 700.",
        "assessment": "",
        "plan": "",
        "sentences": [
            {"section": "objective", "text": "Pulse 700.", "sourceText": "pulse seven hundred."}
        ],
        "reviewFlags": [
            {
                "reason": "implausible_vital",
                "section": "objective",
                "sentence": "Pulse 700.",
                "text": "700",
            }
        ],
    }


def test_draft_requires_a_token(client):
    response = client.post("/notes/draft", json={"transcript": "No falls.", "discipline": "PT"})

    assert response.status_code == 401


def test_transcript_at_the_length_limit_is_drafted(request_draft):
    assert request_draft("No falls. " * 10_000).status_code == 200


def test_transcript_over_the_length_limit_is_refused(request_draft):
    response = request_draft("a" * 100_001)

    assert response.status_code == 422
    assert response.json()["message"] == "transcript: String should have at most 100000 characters"


def test_requests_over_the_hourly_limit_are_refused(request_draft, monkeypatch):
    monkeypatch.setattr(get_drafting_settings(), "draft_hourly_limit_per_user", 1)

    assert [request_draft("No falls.").status_code for _ in range(2)] == [200, 429]


def test_no_database_connection_is_held_while_drafting(request_draft, monkeypatch):
    connection_counts = []
    create_draft = service.create_builtin_draft

    def record_connection_count(transcript):
        connection_counts.append(get_engine().pool.checkedout())
        return create_draft(transcript)

    monkeypatch.setattr(service, "create_builtin_draft", record_connection_count)

    request_draft("No falls.")

    assert connection_counts == [0]
