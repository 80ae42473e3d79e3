import { createHttpApi } from '../../src/api/httpApi';
import { ACCOUNTS, PASSWORD } from '../../src/api/memory/accounts';
import { signInDevice } from '../../src/api/testing/device';
import { addOrganisation } from '../accounts/organisations';
import { hashPassword } from '../accounts/passwords';
import { addUser } from '../accounts/users';
import { buildApp } from '../app';
import { openContext } from '../context';
import { afterTest } from './cleanUp';
import { emptyStorage } from './storage';

let passwordHash;

/** A server on a free loopback port with the four test accounts. It stops when the test ends. */
export async function startServer(options = {}) {
  const server = await startServerOn(await emptyStorage(), options);
  return { ...server, users: await addAccounts(server.db) };
}

/** A server on storage that may already hold data, or be in use by another. */
export async function startServerOn(storage, options = {}) {
  const context = await openContext(storage);
  const app = await buildApp(context, { logLevel: 'error', ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const stop = () => app.close().then(() => context.db.destroy());
  afterTest(stop);
  return { ...context, ...clientOf(url), context, storage, app, stop };
}

export function clientOf(url) {
  const connect = (connection) => createHttpApi(url, connection);

  /** For what the Api cannot send. An object goes as JSON, and a JSON answer is parsed. */
  async function request(method, path, { token, body, headers } = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: json && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  return { url, connect, request, signIn: (who, deviceId) => signInDevice(connect, who, deviceId) };
}

export async function addAccounts(db) {
  passwordHash ??= await hashPassword(PASSWORD);
  return db.transaction().execute(async (trx) => {
    const organisationIds = {};
    const users = {};
    for (const [who, { organisation, ...account }] of Object.entries(ACCOUNTS)) {
      const organisationId = (organisationIds[organisation] ??= await addOrganisation(trx, organisation));
      users[who] = await addUser(trx, { ...account, organisationId, passwordHash });
    }
    return users;
  });
}
