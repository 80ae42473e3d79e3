import { draftChanged } from './form/draft';
import { selectReference } from './form/reference';
import { refreshAll } from './refresh';
import { signOut } from './session/operations';
import { rateOf, testDevice } from './testing/device';

const DRAFT = { typed: { market: 'JP', price: '3,150', margin: '8%' } };

test('rates, bands and a half-filled form survive a restart with no network', async () => {
  const phone = await testDevice().signIn();
  await phone.dispatch(refreshAll());
  phone.dispatch(draftChanged(DRAFT));
  phone.backend.network.offline = true;
  await phone.restart();
  await phone.dispatch(refreshAll());
  expect(phone.state().draft).toEqual(DRAFT);
  expect(selectReference(phone.state()).rates.JP.rateMyr).toBe('3.05');
  expect(phone.state().bands).toHaveLength(6);
});

test('a future rate takes over on its day', () => {
  const rates = [rateOf('JPY', '3.05'), rateOf('JPY', '3.2', '2027-01-11')];
  const on = (today) => selectReference({ today, rates, tariffs: [], bands: [] }).rates.JP.rateMyr;
  expect([on('2027-01-10'), on('2027-01-11')]).toEqual(['3.05', '3.2']);
});

test("one user's draft is kept for them and never shown to another", async () => {
  const phone = await testDevice().signIn('dealer');
  phone.dispatch(draftChanged(DRAFT));
  await phone.dispatch(signOut());
  await phone.signIn('admin');
  expect(phone.state().draft.typed.margin).toBeUndefined();
  await phone.dispatch(signOut());
  await phone.signIn('dealer');
  expect(phone.state().draft).toEqual(DRAFT);
});

test('a failed read starts nothing, and a failed write is reported', async () => {
  const phone = await testDevice().signIn();
  phone.failing.write = true;
  phone.dispatch(draftChanged(DRAFT));
  phone.failing.read = true;
  await phone.restart();
  expect(phone.reported).toMatchObject([{ code: 'storage_write' }]);
  expect(phone.launcher.current.error.code).toBe('storage_read');
});

test('data from a newer release is refused and left alone', async () => {
  const phone = testDevice();
  phone.values.set('device/record', '{"format":2}');
  await phone.restart();
  expect(phone.launcher.current.error.code).toBe('storage_newer');
  expect([...phone.values.values()]).toEqual(['{"format":2}']);
});
