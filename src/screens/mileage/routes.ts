import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import DriveScreen from './DriveScreen';
import MileageRatesScreen from './MileageRatesScreen';

export type MileageParamList = {
  MileageRates: undefined;
  Drive: undefined;
};

export const MILEAGE_SCREENS: ScreenTable<MileageParamList> = {
  MileageRates: { component: MileageRatesScreen },
  Drive: { component: DriveScreen, options: SLIDE_UP },
};
