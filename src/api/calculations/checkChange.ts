import { sentChange, type ChangeResult, type SentChange, type SyncEnvelope } from './shapes';

/** Several times the largest that the app can make. */
export const MAX_RECORD_CHARACTERS = 32_000;

export type Refusal = Extract<ChangeResult, { status: 'refused' }>;

export function checkChange(change: SyncEnvelope['changes'][number]): SentChange | Refusal {
  const refusal = { mutationId: change.mutationId, status: 'refused', record: null } as const;
  const { data, error } = sentChange.safeParse(change);
  if (error) {
    const field = error.issues[0]?.path.join('.').replace(/^record\./, '');
    return { ...refusal, reason: { code: 'invalid_record', field } };
  }
  return JSON.stringify(data.record).length > MAX_RECORD_CHARACTERS
    ? { ...refusal, reason: { code: 'too_large' } }
    : data;
}
