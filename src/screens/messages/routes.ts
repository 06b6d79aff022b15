import type { ScreenTable } from '../../navigation/screenTable';
import ThreadScreen from './ThreadScreen';

export type MessageParamList = {
  Thread: { threadId: string };
};

export const MESSAGE_SCREENS: ScreenTable<MessageParamList> = {
  Thread: { component: ThreadScreen },
};
