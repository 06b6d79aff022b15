import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import PatientFormScreen from './form/PatientFormScreen';

export type PatientParamList = {
  PatientChart: { patientId: string };
  /** `newPatientId` is the id to give the added patient, so that the caller can select it. */
  PatientForm: { patientId?: string; newPatientId?: string } | undefined;
  PatientImport: undefined;
  PatientVisits: { patientId: string; period: 'upcoming' | 'history' };
};

export const PATIENT_SCREENS: ScreenTable<PatientParamList> = {
  PatientForm: { component: PatientFormScreen, options: SLIDE_UP },
};
