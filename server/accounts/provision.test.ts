import { newDevice } from '../../src/api/testing/device';
import { runCli } from '../testing/cli';
import { startServer, startServerOn } from '../testing/server';
import { emptyStorage } from '../testing/storage';
import { listUsers, provisionOrganisation, provisionUser, resetPassword, setDisabled } from './provision';

const passwordIn = ({ stdout }) => /Password: (\S+)/.exec(stdout)[1];

test('the provider adds, lists, resets and disables accounts while the server runs', async () => {
  const { storage, connect, db } = await startServerOn(await emptyStorage());
  const cli = (...args) => runCli(args, { storage });
  const email = 'boss@kedai.example';
  const device = newDevice(connect);
  const signIn = async (password) =>
    Object.assign(device, await device.api.sessions.signIn({ email, password }));

  await cli('org', 'add', 'Kedai Kereta 车行');
  const first = passwordIn(
    await cli('user', 'add', ' Boss@Kedai.example', '--org', 'kedai kereta 车行', '--role', 'admin'),
  );
  expect((await signIn(first)).user).toMatchObject({ email, role: 'admin', displayName: 'boss' });
  expect(await device.api.bands.list()).toHaveLength(6);
  expect(await db.selectFrom('companies').select(['name', 'isDefault']).execute()).toEqual([
    { name: 'Kedai Kereta 车行', isDefault: 1 },
  ]);
  expect((await cli('org', 'list')).stdout).toBe(`${device.user.companyId}\tKedai Kereta 车行\t1\n`);

  const heard = device.api.sessions.nextEvent(await device.api.sessions.nextEvent({}));
  const second = passwordIn(await cli('user', 'reset', email));
  expect((await heard).status).toBe('revoked');
  await expect(signIn(first)).rejects.toMatchObject({ code: 'invalid_credentials' });
  await signIn(second);

  await cli('user', 'disable', email);
  await expect(device.api.sessions.me()).rejects.toMatchObject({ body: { reason: 'revoked' } });
  await expect(signIn(second)).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect((await cli('user', 'list')).stdout).toBe(`${email}\tboss\tadmin\tKedai Kereta 车行\tdisabled\n`);

  await cli('user', 'enable', email);
  expect((await signIn(second)).user.email).toBe(email);
}, 120_000);

test('a mistake is named, and changes nothing', async () => {
  const { db, users, storage } = await startServer();
  const before = await listUsers(db);
  const add = (email, fields) =>
    provisionUser(db, email, { org: users.admin.companyId, role: 'dealer', ...fields });

  await expect(provisionOrganisation(db, ' first  MOTORS ')).rejects.toThrow('already an organisation');
  await expect(provisionOrganisation(db, ' ')).rejects.toThrow('1 to 80 characters');
  await expect(add('ADMIN@other.example')).rejects.toThrow('already a user');
  await expect(add('not an address')).rejects.toThrow('not an e-mail address');
  await expect(add('new@first.example', { org: 'Frist Motors' })).rejects.toThrow(
    'no organisation "Frist Motors"',
  );
  await expect(add('new@first.example', { name: 'x'.repeat(81) })).rejects.toThrow('1 to 80 characters');
  await expect(resetPassword(db, 'new@first.example')).rejects.toThrow('no user');
  await expect(setDisabled(db, 'new@first.example', true)).rejects.toThrow('no user');
  expect(await runCli(['user', 'list', '--org', 'Nobody'], { storage })).toEqual({
    code: 1,
    stdout: '',
    stderr: 'error: there is no organisation "Nobody"; see "import-duty org list"\n',
  });

  expect(await listUsers(db)).toEqual(before);
  expect(await listUsers(db, 'other motors')).toHaveLength(2);
});
