import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tariff } from '../../api/tariff/shapes';
import type { Operation } from '../store';

export const tariffsSlice = createSlice({
  name: 'tariffs',
  initialState: [] as Tariff[],
  reducers: { tariffsReceived: (_, { payload }: PayloadAction<Tariff[]>) => payload },
});

export const { tariffsReceived } = tariffsSlice.actions;

export const refreshTariffs =
  (): Operation =>
  async (dispatch, _getState, { api }) => {
    dispatch(tariffsReceived(await (await api()).tariff.list()));
  };
