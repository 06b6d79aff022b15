from fastapi import APIRouter

from curbnote.auth.dependencies import CurrentUser
from curbnote.codes import service
from curbnote.codes.schemas import CodeSearchRequest, CodeSearchResponse

router = APIRouter(tags=["codes"])


@router.post("/codes/icd10/search")
def search_icd_codes(request: CodeSearchRequest, _user: CurrentUser) -> CodeSearchResponse:
    """POST, because the search text describes a patient and must stay out of URLs."""
    return CodeSearchResponse(codes=service.search_codes(request.text))
