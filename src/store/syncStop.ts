import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SyncStopReason = 'refused' | 'listGone';

/** Why Reminders sync turned itself off, kept until the user has been told. */
export const {
  reducer: syncStop,
  actions: { syncStopped, syncStopExplained },
} = createSlice({
  name: 'syncStop',
  initialState: null as SyncStopReason | null,
  reducers: {
    syncStopped: (_, { payload }: PayloadAction<SyncStopReason>) => payload,
    syncStopExplained: () => null,
  },
});
