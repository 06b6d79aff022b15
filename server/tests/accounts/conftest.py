import os

import pytest

os.environ.setdefault("STORAGE_URL", "memory://curbnote")

CONTENT = b"%PDF-1.7 wound care protocol"


@pytest.fixture
def attach_file(client, factory):
    """Returns a function that uploads a document, and returns the document's payload."""

    def upload_document(account, patient_id, file_name="Protocol.pdf"):
        document_id = factory.create_record(
            account,
            "document",
            patientId=patient_id,
            fileName=file_name,
            mime="application/pdf",
            sizeBytes=len(CONTENT),
            uploadedAt="2027-01-12T14:00:00Z",
        )
        url = f"/documents/{document_id}/file"
        client.put(url, files={"file": ("file", CONTENT)}, headers=account.headers)
        return factory.pull_payloads(account, "document")[document_id]

    return upload_document
