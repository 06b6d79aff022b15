import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import VisitScreen from './VisitScreen';

export type VisitParamList = {
  Visit: { visitId: string };
};

export const VISIT_SCREENS: ScreenTable<VisitParamList> = {
  Visit: { component: VisitScreen, options: SLIDE_UP },
};
