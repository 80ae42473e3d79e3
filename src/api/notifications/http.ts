import type { Send } from '../transport';

export type NotificationsApi = Record<string, never>;

export const notificationsOverHttp = (_send: Send): NotificationsApi => ({});
