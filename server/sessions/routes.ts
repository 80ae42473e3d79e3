import { z } from 'zod';
import { ApiError } from '../../src/api/ApiError';
import { invalidCredentials, wrongPassword } from '../../src/api/sessions/rules';
import { credentials, passwordChange, session, signedIn } from '../../src/api/sessions/shapes';
import { hashPassword, passwordMatches } from '../accounts/passwords';
import { changeAccess, toUser, userByEmail, userById } from '../accounts/users';
import type { Tables } from '../database/tables';
import { idParams, noContent, type Routes } from '../http/routes';
import { listDevices, revokeDevice, startSession } from './sessions';
import { createThrottle } from './throttle';

export const sessionRoutes: Routes = async (app, { db }) => {
  const throttled = await createThrottle(app);
  const admit = (user: Tables['users'], sessionId: string) => ({
    token: app.jwt.sign({ sid: sessionId }),
    sessionId,
    user: toUser(user),
  });

  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        summary: "Sign in, superseding the user's other session",
        body: credentials,
        response: { 200: signedIn },
      },
    },
    async ({ body }, reply) => {
      const user = await userByEmail(db, body.email);
      const passed = await throttled(
        reply,
        async () => (await passwordMatches(user?.passwordHash, body.password)) && !user?.disabled,
      );
      const sessionId = passed && user && (await startSession(db, user, body));
      if (!sessionId) throw invalidCredentials();
      return admit(user, sessionId);
    },
  );

  app.post(
    '/auth/renew',
    { schema: { summary: 'A fresh token for the same session', response: { 200: signedIn } } },
    async ({ caller }) => admit(await userById(db, caller.userId), caller.sessionId),
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: "Change the user's password and sign out their other devices",
        body: passwordChange,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      const user = await userById(db, caller.userId);
      if (!(await throttled(reply, () => passwordMatches(user.passwordHash, body.currentPassword))))
        throw wrongPassword();
      await changeAccess(
        db,
        user.id,
        { passwordHash: await hashPassword(body.newPassword) },
        caller.sessionId,
      );
      reply.code(204);
    },
  );

  app.get(
    '/sessions',
    { schema: { summary: "The user's devices", response: { 200: z.array(session) } } },
    ({ caller }) => listDevices(db, caller.userId, caller.sessionId),
  );

  app.delete(
    '/sessions/:id',
    { schema: { summary: 'Sign a device out', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      if (!(await revokeDevice(db, caller.userId, params.id))) throw ApiError.notFound();
      reply.code(204);
    },
  );
};
