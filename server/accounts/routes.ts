import { user } from '../../src/api/sessions/shapes';
import type { Routes } from '../http/routes';
import { toUser, userById } from './users';

export const accountRoutes: Routes = async (app, { db }) => {
  app.get('/me', { schema: { summary: 'The signed-in user', response: { 200: user } } }, async ({ caller }) =>
    toUser(await userById(db, caller.userId)),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: "Set the user's language",
        body: user.pick({ language: true }),
        response: { 200: user },
      },
    },
    async ({ caller, body }) => {
      await db.updateTable('users').set(body).where('id', '=', caller.userId).execute();
      return toUser(await userById(db, caller.userId));
    },
  );
};
