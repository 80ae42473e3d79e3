import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExchangeRate } from '../../api/rates/shapes';
import type { Operation } from '../store';

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: [] as ExchangeRate[],
  reducers: { ratesReceived: (_, { payload }: PayloadAction<ExchangeRate[]>) => payload },
});

export const { ratesReceived } = ratesSlice.actions;

export const refreshRates =
  (): Operation =>
  async (dispatch, _getState, { api }) => {
    dispatch(ratesReceived(await (await api()).rates.list()));
  };
