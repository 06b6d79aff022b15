import type { ScreenTable } from '../../navigation/screenTable';
import CreateOrganizationScreen from './CreateOrganizationScreen';
import InviteColleaguesScreen from './InviteColleaguesScreen';
import JoinOrganizationScreen from './JoinOrganizationScreen';
import MembersScreen from './MembersScreen';
import OrganizationScreen from './OrganizationScreen';
import QuarantineScreen from './QuarantineScreen';

export type OrganizationParamList = {
  Organization: undefined;
  Members: undefined;
  Quarantine: undefined;
  InviteColleagues: undefined;
  CreateOrganization: undefined;
  JoinOrganization: { code?: string } | undefined;
};

export const ORGANIZATION_SCREENS: ScreenTable<OrganizationParamList> = {
  Organization: { component: OrganizationScreen },
  Members: { component: MembersScreen },
  Quarantine: { component: QuarantineScreen },
  InviteColleagues: { component: InviteColleaguesScreen },
  CreateOrganization: { component: CreateOrganizationScreen },
  JoinOrganization: { component: JoinOrganizationScreen },
};
