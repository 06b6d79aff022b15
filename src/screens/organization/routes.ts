import type { ScreenTable } from '../../navigation/screenTable';

export type OrganizationParamList = {
  Organization: undefined;
  InviteColleagues: undefined;
  CreateOrganization: undefined;
  JoinOrganization: { code?: string } | undefined;
};

export const ORGANIZATION_SCREENS: ScreenTable<OrganizationParamList> = {};
