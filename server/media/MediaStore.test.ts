import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startServer } from '../testing/server';

const file = { bytes: Buffer.from([137, 80, 78, 71, 0]), contentType: 'image/png' };

test("branding is readable within its organisation, and a lot's photo by any signed-in user", async () => {
  const { media, signIn, request } = await startServer();
  const [dealer, outsider] = [await signIn('dealer'), await signIn('otherAdmin')];
  const logo = await media.put({ ...file, organisationId: dealer.user.companyId });
  const photo = await media.put({ ...file, organisationId: null });

  const own = await request('GET', `/media/${logo}`, dealer);

  expect([own.body, own.headers.get('content-type')]).toEqual([file.bytes, 'image/png']);
  expect((await request('GET', `/media/${logo}`, outsider)).status).toBe(404);
  expect((await request('GET', `/media/${photo}`, outsider)).status).toBe(200);
  expect((await request('GET', '/media/..%2fimport-duty.db', dealer)).status).toBe(400);
});

test('a removed file is gone from the folder too', async () => {
  const { media, storage, users } = await startServer();
  const key = await media.put({ ...file, organisationId: null });

  await media.remove(key);

  expect(await media.read(key, users.admin.companyId)).toBeUndefined();
  expect(await readdir(join(storage.dataDir, 'media'))).toEqual([]);
});
