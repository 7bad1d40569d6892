import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { entryOpened, entrySelected } from '@/redux/dex/slice';
import { getDefaultSettings } from '@/redux/settings/defaults';
import type { Settings } from '@/types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: getDefaultSettings,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
  extraReducers(builder) {
    for (const actionCreator of [entryOpened, entrySelected]) {
      builder.addCase(actionCreator, (state, action) => {
        state.lastSeenId = action.payload;
      });
    }
  },
  selectors: {
    selectSettings: (state) => state,
    selectLanguage: (state) => state.lang,
    selectUnits: (state) => state.units,
    selectCurrentCreatureId: (state) => state.lastSeenId,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage, selectUnits, selectCurrentCreatureId } = settingsSlice.selectors;
