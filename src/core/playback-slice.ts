import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { IDLE_PLAYER, type PlayerState } from '@/playback/state';

/** A copy of what the controller publishes. Commands go to the controller, never here. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: IDLE_PLAYER,
  reducers: { published: (_state, { payload }: PayloadAction<PlayerState>) => payload },
});
