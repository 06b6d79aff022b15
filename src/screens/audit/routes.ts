import type { ScreenTable } from '../../navigation/screenTable';
import AuditLogScreen from './AuditLogScreen';

export type AuditParamList = {
  AuditLog: undefined;
};

export const AUDIT_SCREENS: ScreenTable<AuditParamList> = {
  AuditLog: { component: AuditLogScreen },
};
