import { jwtDecode } from 'jwt-decode';
import { ACCOUNTS, PASSWORD } from '../memory/accounts';
import { newDevice } from '../testing/device';

const { email } = ACCOUNTS.dealer;
const ended = (reason) => ({ status: 401, body: { code: 'session_ended', reason } });
const devicesOf = async ({ api }) =>
  (await api.sessions.list()).map(({ deviceName, status, current }) => [deviceName, status, current]);

export function sessionsContract(start) {
  test('signs in whatever the case of the e-mail and the spaces around it, for 30 days', async () => {
    const { api } = newDevice((await start()).connect);

    const { token, user } = await api.sessions.signIn({
      email: ` ${email.toUpperCase()}\u00a0`,
      password: PASSWORD,
    });

    expect(user).toMatchObject({ email, role: 'dealer', language: 'en' });
    expect((jwtDecode(token).exp - Date.now() / 1000) / 86_400).toBeCloseTo(30);
  });

  test('gives one answer for an unknown e-mail and a wrong password, and ends no session', async () => {
    const { connect, signIn } = await start();
    const phone = await signIn('dealer');
    const { api } = newDevice(connect);

    for (const attempt of [
      { email, password: 'wrong' },
      { email: 'nobody@first.example', password: PASSWORD },
    ]) {
      const error = await api.sessions.signIn(attempt).catch((refusal) => refusal);
      expect([error.status, error.body]).toEqual([401, { code: 'invalid_credentials' }]);
    }
    expect(await phone.api.sessions.me()).toEqual(phone.user);
  });

  test('refuses a call with no token, and ends the session of an unknown one', async () => {
    const device = newDevice((await start()).connect);
    await expect(device.api.rates.list()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });

    device.token = 'not.a.token';
    await expect(device.api.rates.list()).rejects.toMatchObject(ended('expired'));
  });

  test('a sign-in supersedes the other device, which is told at its next call', async () => {
    const { signIn } = await start();
    const [phone, colleague] = [await signIn('dealer', 'phone'), await signIn('admin')];
    const tablet = await signIn('dealer', 'tablet');

    await expect(phone.api.rates.list()).rejects.toMatchObject(ended('superseded'));
    await expect(phone.api.sessions.renew()).rejects.toMatchObject(ended('superseded'));
    expect(phone.refusals[0]).toEqual({ code: 'session_ended', reason: 'superseded' });
    expect(await devicesOf(tablet)).toEqual([
      ['tablet', 'active', true],
      ['phone', 'superseded', false],
    ]);
    expect(await devicesOf(colleague)).toEqual([['phone', 'active', true]]);
  });

  test('an idle device hears that it was superseded, and then that it was signed out', async () => {
    const { signIn } = await start();
    const phone = await signIn('dealer', 'phone');

    const superseded = phone.api.sessions.nextEvent(await phone.api.sessions.nextEvent({}));
    const tablet = await signIn('dealer', 'tablet');
    expect((await superseded).status).toBe('superseded');

    const revoked = phone.api.sessions.nextEvent(await superseded);
    await tablet.api.sessions.revoke(phone.sessionId);
    expect((await revoked).status).toBe('revoked');
    await expect(phone.api.sessions.me()).rejects.toMatchObject(ended('revoked'));
    expect(await devicesOf(tablet)).toEqual([['tablet', 'active', true]]);
  });

  test('a poll for events can be called off', async () => {
    const { api } = await (await start()).signIn('dealer');
    const controller = new AbortController();

    const poll = api.sessions.nextEvent(await api.sessions.nextEvent({}), controller.signal);
    controller.abort();

    await expect(poll).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('a device has one row however often it signs in, and its old tokens stay dead', async () => {
    const { signIn } = await start();
    const first = await signIn('dealer', 'phone');
    const second = await signIn('dealer', 'phone');
    await expect(first.api.sessions.me()).rejects.toMatchObject(ended('superseded'));
    expect(await devicesOf(second)).toEqual([['phone', 'active', true]]);

    const tablet = await signIn('dealer', 'tablet');
    await tablet.api.sessions.revoke(second.sessionId);
    expect(await devicesOf(tablet)).toEqual([['tablet', 'active', true]]);
  });

  test("a device can sign itself out, but not another user's", async () => {
    const { signIn } = await start();
    const [dealer, admin] = [await signIn('dealer'), await signIn('admin')];

    await expect(admin.api.sessions.revoke(dealer.sessionId)).rejects.toMatchObject({ status: 404 });
    await dealer.api.sessions.revoke(dealer.sessionId);

    await expect(dealer.api.sessions.me()).rejects.toMatchObject(ended('revoked'));
    expect(await admin.api.sessions.me()).toEqual(admin.user);
  });

  test('a renewed token carries on the same session, and the language is remembered', async () => {
    const phone = await (await start()).signIn('dealer');
    await phone.api.sessions.setLanguage('ms');

    const { token, sessionId } = await phone.api.sessions.renew();
    phone.token = token;

    expect(sessionId).toBe(phone.sessionId);
    expect((await phone.api.sessions.me()).language).toBe('ms');
  });

  test('a password change needs the old password and a long enough new one, and signs out other devices', async () => {
    const { signIn } = await start();
    const old = await signIn('dealer', 'old phone');
    const { api } = await signIn('dealer', 'phone');
    const change = (currentPassword, newPassword) =>
      api.sessions.changePassword({ currentPassword, newPassword });

    await expect(change('wrong', 'a new password')).rejects.toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
    await expect(change(PASSWORD, 'short')).rejects.toMatchObject({
      status: 400,
      body: { field: 'newPassword' },
    });
    await change(PASSWORD, 'a new password');

    await expect(old.api.sessions.me()).rejects.toMatchObject(ended('revoked'));
    expect(await devicesOf({ api })).toEqual([['phone', 'active', true]]);
    await expect(api.sessions.signIn({ email, password: PASSWORD })).rejects.toMatchObject({ status: 401 });
    expect((await api.sessions.signIn({ email, password: 'a new password' })).user.email).toBe(email);
  });
}
