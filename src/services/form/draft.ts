import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BLANK_FORM, type Form } from './form';

/** The Calculate tab's form, kept so that it survives a restart and so that a lot starts from the dealer's habits. */
export const draftSlice = createSlice({
  name: 'draft',
  initialState: BLANK_FORM,
  reducers: { draftChanged: (_, { payload }: PayloadAction<Form>) => payload },
});

export const { draftChanged } = draftSlice.actions;
