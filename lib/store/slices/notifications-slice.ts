import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertState, PermissionStatus, Reminder } from '@/types/notifications';

import { resetState } from './reset-state';

interface NotificationsState {
  permission: PermissionStatus;
  reminders: Reminder[];
  alert: AlertState | null;
}

const initialState: NotificationsState = { permission: 'undetermined', reminders: [], alert: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setPermission(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permission = payload;
    },
    setReminders(state, { payload }: PayloadAction<Reminder[]>) {
      state.reminders = payload;
    },
    setAlertState(state, { payload }: PayloadAction<AlertState | null>) {
      state.alert = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resetState, ({ permission }, { payload: { reminders, alert } }) => ({
      permission,
      reminders,
      alert,
    })),
});

export const { setPermission, setReminders, setAlertState } = notificationsSlice.actions;
