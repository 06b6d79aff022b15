import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AuditParamList } from '../screens/audit/routes';
import type { AuthParamList } from '../screens/auth/routes';
import type { MessageParamList } from '../screens/messages/routes';
import type { MileageParamList } from '../screens/mileage/routes';
import type { NoteParamList } from '../screens/notes/routes';
import type { OnboardingParamList } from '../screens/onboarding/routes';
import type { OrganizationParamList } from '../screens/organization/routes';
import type { PatientParamList } from '../screens/patients/routes';
import type { ScheduleParamList } from '../screens/schedule/routes';
import type { SettingsParamList } from '../screens/settings/routes';
import type { SyncParamList } from '../screens/sync/routes';
import type { VisitParamList } from '../screens/visit/routes';

export type TabParamList = {
  Today: { date?: string } | undefined;
  Patients: undefined;
  Messages: undefined;
  Mileage: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuditParamList &
  AuthParamList &
  MessageParamList &
  MileageParamList &
  NoteParamList &
  OnboardingParamList &
  OrganizationParamList &
  PatientParamList &
  ScheduleParamList &
  SettingsParamList &
  SyncParamList &
  VisitParamList;

type AllParamLists = RootStackParamList & TabParamList;

export function useRouteParams<
  Name extends keyof AllParamLists,
>(): AllParamLists[Name] {
  return useRoute().params as AllParamLists[Name];
}

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
