import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../../api/vocabulary';

/** The day in Kuala Lumpur, which picks the rate and the tariff in force. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: '',
  reducers: { dayChecked: (_, { payload }: PayloadAction<Day>) => payload },
});

export const { dayChecked } = todaySlice.actions;
