import { sessionEvent } from '../../src/api/sessions/shapes';
import type { Routes } from '../http/routes';
import { EventWatcher } from './EventWatcher';

export const eventRoutes: Routes = async (app, { db }) => {
  const watcher = new EventWatcher(db, (err) => app.log.error({ err }, 'could not read events'));
  app.addHook('preClose', async () => watcher.close());

  app.get(
    '/events',
    {
      config: { access: 'anySession' },
      schema: {
        summary: "Wait up to 10 seconds for the session's status or news to differ from those given",
        querystring: sessionEvent.partial(),
        response: { 200: sessionEvent },
      },
    },
    ({ caller, query }) => watcher.next(caller.sessionId, query),
  );
};
