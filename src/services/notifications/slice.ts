import { createSlice } from '@reduxjs/toolkit';
import type { State } from '../store';

export const notificationsSlice = createSlice({ name: 'notifications', initialState: {}, reducers: {} });

export const selectUnreadCount = (_state: State): number => 0;
