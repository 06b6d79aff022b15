import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** A feature's stack screens by route name. A screen reads its parameters with useRouteParams. */
export type ScreenTable<ParamList> = {
  [Name in keyof ParamList]?: {
    component: ComponentType;
    options?: NativeStackNavigationOptions;
  };
};

/** For a form or an overlay. It stays a stack card, so that sheets and the app lock cover it. */
export const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
