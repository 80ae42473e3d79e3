import { startServer } from '../testing/server';
import { raiseNews } from './news';

test('news reaches its audience and nobody else', async () => {
  const { db, signIn, users } = await startServer();
  const devices = [await signIn('dealer'), await signIn('admin'), await signIn('otherAdmin')];
  const stamps = () => Promise.all(devices.map(async ({ api }) => (await api.sessions.nextEvent({})).news));
  async function whoHears(audience) {
    const before = await stamps();
    await raiseNews(db, audience);
    return (await stamps()).map((stamp, index) => stamp !== before[index]);
  }

  expect(await whoHears({ userId: users.dealer.id })).toEqual([true, false, false]);
  expect(await whoHears({ organisationId: users.dealer.companyId })).toEqual([true, true, false]);
  expect(await whoHears('everyone')).toEqual([true, true, true]);
  expect(await whoHears('everyone')).toEqual([true, true, true]);
});

test('a poll that hears nothing is answered with the same state before the call times out', async () => {
  const { api } = await (await startServer()).signIn('dealer');
  const known = await api.sessions.nextEvent({});

  expect(await api.sessions.nextEvent(known)).toEqual(known);
});
