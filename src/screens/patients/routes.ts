import type { ScreenTable } from '../../navigation/screenTable';

export type PatientParamList = {
  PatientChart: { patientId: string };
  PatientForm: { patientId?: string } | undefined;
};

export const PATIENT_SCREENS: ScreenTable<PatientParamList> = {};
