from fastapi import APIRouter, Depends

from curbnote.auth.detached import require_sign_in
from curbnote.geocoding import service
from curbnote.geocoding.schemas import GeocodedPin, GeocodeRequest

router = APIRouter(tags=["geocoding"], dependencies=[Depends(require_sign_in)])


@router.post("/geocode")
def geocode_address(body: GeocodeRequest) -> GeocodedPin:
    return service.geocode_address(body.address)
