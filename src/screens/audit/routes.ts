import type { ScreenTable } from '../../navigation/screenTable';

export type AuditParamList = {
  AuditLog: undefined;
};

export const AUDIT_SCREENS: ScreenTable<AuditParamList> = {};
