import { EVENT_WAIT_MS } from '../../src/api/sessions/rules';
import type { SessionEvent } from '../../src/api/sessions/shapes';
import type { Database } from '../database/tables';

const POLL_MS = 500;
/** What a device hears when its session has gone from the database. */
const GONE: SessionEvent = { status: 'revoked', news: '' };

interface Listener {
  sessionId: string;
  known: SessionEvent;
  until: number;
  answer(event: SessionEvent): void;
}

/**
 * Holds long polls until their session's state changes. Changes also come from other servers and from
 * commands, so it reads the database: one query a tick, however many devices are listening.
 */
export class EventWatcher {
  private readonly listeners = new Set<Listener>();
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly db: Database,
    private readonly onError: (error: unknown) => void,
  ) {}

  async next(sessionId: string, known: Partial<SessionEvent>): Promise<SessionEvent> {
    const event = (await readEvents(this.db, [sessionId])).get(sessionId) ?? GONE;
    if (this.closed || differs(event, known)) return event;
    return new Promise((answer) => {
      this.listeners.add({ sessionId, known: event, until: Date.now() + EVENT_WAIT_MS, answer });
      this.timer ??= setTimeout(() => void this.tick(), POLL_MS);
    });
  }

  /** Answers everyone at once, so that no poll holds up a shutdown. */
  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    for (const listener of this.listeners) this.release(listener, listener.known);
  }

  private async tick(): Promise<void> {
    const listeners = [...this.listeners];
    const sessionIds = new Set(listeners.map(({ sessionId }) => sessionId));
    const events = await readEvents(this.db, [...sessionIds]).catch(this.onError);
    for (const listener of listeners) {
      const event = events ? (events.get(listener.sessionId) ?? GONE) : listener.known;
      if (differs(event, listener.known) || Date.now() >= listener.until) this.release(listener, event);
    }
    this.timer = this.listeners.size > 0 ? setTimeout(() => void this.tick(), POLL_MS) : undefined;
  }

  private release(listener: Listener, event: SessionEvent): void {
    this.listeners.delete(listener);
    listener.answer(event);
  }
}

const differs = (event: SessionEvent, known: Partial<SessionEvent>) =>
  event.status !== known.status || event.news !== known.news;

async function readEvents(db: Database, sessionIds: string[]): Promise<Map<string, SessionEvent>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('news as everyone', (join) => join.on('everyone.audience', '=', 'everyone'))
    .leftJoin('news as organisation', 'organisation.audience', 'users.organisationId')
    .leftJoin('news as own', 'own.audience', 'users.id')
    .select([
      'sessions.id',
      'status',
      'everyone.stamp as everyone',
      'organisation.stamp as organisation',
      'own.stamp as own',
    ])
    .where('sessions.id', 'in', sessionIds)
    .execute();
  return new Map(
    rows.map(({ id, status, everyone, organisation, own }) => [
      id,
      { status, news: status === 'active' ? [everyone, organisation, own].join('.') : 'none' },
    ]),
  );
}
