import type { ScreenTable } from '../../navigation/screenTable';

export type MileageParamList = {
  MileageRates: undefined;
};

export const MILEAGE_SCREENS: ScreenTable<MileageParamList> = {};
