import type { MemoryContext, MemorySeed } from '../memory/backend';
import type { NotificationsApi } from './http';
import type { SystemMessage } from './systemMessage';

export interface NotificationsState {
  notifications: (SystemMessage & { id: string; userId: string | null; createdAt: string })[];
}

export const notificationsState = (_seed: MemorySeed): NotificationsState => ({ notifications: [] });

export const notificationsInMemory = (_context: MemoryContext): NotificationsApi => ({});

export function notifyInMemory(
  { state, newId, raiseNews }: MemoryContext,
  userId: string,
  message: SystemMessage,
): void {
  state.notifications.push({ ...message, id: newId(), userId, createdAt: new Date().toISOString() });
  raiseNews();
}
