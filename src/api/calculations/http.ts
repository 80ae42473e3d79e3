import type { Send } from '../transport';
import type { SyncAnswer, SyncRequest } from './shapes';

export interface CalculationsApi {
  sync(request: SyncRequest): Promise<SyncAnswer>;
}

export const calculationsOverHttp = (send: Send): CalculationsApi => ({
  sync: (data) => send({ method: 'POST', url: '/calculations/sync', data }),
});
