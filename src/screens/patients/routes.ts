import type { VisitPeriod } from '../../database/chartRepository';
import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import PatientChartScreen from './chart/PatientChartScreen';
import PatientVisitsScreen from './chart/PatientVisitsScreen';
import PhotoScreen from './chart/PhotoScreen';
import PatientFormScreen from './form/PatientFormScreen';
import ImportScreen from './import/ImportScreen';

export type PatientParamList = {
  PatientChart: { patientId: string };
  /** `newPatientId` is the id to give the added patient, so that the caller can select it. */
  PatientForm: { patientId?: string; newPatientId?: string } | undefined;
  PatientImport: undefined;
  PatientVisits: { patientId: string; period: VisitPeriod };
  Photo: { documentId: string; uri: string };
};

export const PATIENT_SCREENS: ScreenTable<PatientParamList> = {
  PatientChart: { component: PatientChartScreen },
  PatientForm: { component: PatientFormScreen, options: SLIDE_UP },
  PatientImport: { component: ImportScreen },
  PatientVisits: { component: PatientVisitsScreen },
  Photo: { component: PhotoScreen, options: SLIDE_UP },
};
