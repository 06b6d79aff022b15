import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SubscriptionCheck } from '../../domain/subscription';

const initialState: { lastCheck: SubscriptionCheck | null } = {
  lastCheck: null,
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    subscriptionChecked: (
      _state,
      { payload }: PayloadAction<SubscriptionCheck | null>,
    ) => ({ lastCheck: payload }),
  },
});

export const { subscriptionChecked } = subscriptionSlice.actions;
