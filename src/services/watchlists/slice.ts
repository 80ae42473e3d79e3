import { createSlice } from '@reduxjs/toolkit';
import type { State } from '../store';

export const watchlistsSlice = createSlice({ name: 'watchlists', initialState: {}, reducers: {} });

export const selectUnseenLots = (_state: State): number => 0;
