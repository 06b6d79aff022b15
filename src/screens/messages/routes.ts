import type { ScreenTable } from '../../navigation/screenTable';

export type MessageParamList = {
  Thread: { threadId: string };
};

export const MESSAGE_SCREENS: ScreenTable<MessageParamList> = {};
