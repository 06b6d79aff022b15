from pydantic import ConfigDict, Field

from curbnote.organizations.entities import OrganizationKind
from curbnote.schemas import ApiModel, Text


class OrganizationCreate(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    name: Text = Field(min_length=1, max_length=100)
    kind: OrganizationKind
