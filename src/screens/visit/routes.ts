import type { ScreenTable } from '../../navigation/screenTable';

export type VisitParamList = {
  Visit: { visitId: string };
};

export const VISIT_SCREENS: ScreenTable<VisitParamList> = {};
