import { randomUUID } from 'node:crypto';
import type { SystemMessage } from '../../src/api/notifications/systemMessage';
import type { Transaction } from '../database/tables';
import { raiseNews } from '../events/news';

export async function notify(
  trx: Transaction,
  to: 'everyone' | { userId: string },
  message: SystemMessage,
): Promise<void> {
  await trx
    .insertInto('notifications')
    .values({
      ...message,
      id: randomUUID(),
      kind: 'system',
      userId: to === 'everyone' ? null : to.userId,
      operands: JSON.stringify(message.operands),
      createdAt: new Date().toISOString(),
    })
    .execute();
  await raiseNews(trx, to);
}
