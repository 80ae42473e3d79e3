import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeeBand } from '../../api/bands/shapes';
import type { Operation } from '../store';

export const bandsSlice = createSlice({
  name: 'bands',
  initialState: [] as FeeBand[],
  reducers: { bandsReceived: (_, { payload }: PayloadAction<FeeBand[]>) => payload },
});

export const { bandsReceived } = bandsSlice.actions;

export const refreshBands =
  (): Operation =>
  async (dispatch, _getState, { api }) => {
    dispatch(bandsReceived(await (await api()).bands.list()));
  };
