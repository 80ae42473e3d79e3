import { setTimeout as delay } from 'node:timers/promises';
import { changeOf, pull, push, vellfire } from '../../src/api/testing/calculation';
import { runServe } from '../testing/cli';
import { startServer, startServerOn } from '../testing/server';

const ROUNDS = 20;
const BATCH = 5;

test('kill -9 during writes, 20 rounds, loses nothing that was acknowledged and leaves no half batch', async () => {
  const { storage, signIn, stop } = await startServer();
  const { token } = await signIn('dealer');
  await stop();
  const connection = { getToken: () => token };
  const acknowledged = [];
  let sent = 0;

  async function write(api) {
    const ids = Array.from({ length: BATCH }, () => `car-${sent++}`);
    const results = await push(api, ...ids.map((id) => changeOf(vellfire(id))));
    acknowledged.push(...results.map(({ record }) => record.id));
  }

  async function writeUntilCut(api) {
    for (;;) await write(api);
  }

  for (let round = 0; round < ROUNDS; round++) {
    const server = await runServe([], { storage });
    const api = server.connect(connection);
    await write(api);
    const writers = Promise.allSettled([writeUntilCut(api), writeUntilCut(api), writeUntilCut(api)]);
    await delay(20 + round * 3);
    await server.stop('SIGKILL');
    expect((await writers).map(({ reason }) => reason.code)).toEqual(Array(3).fill('unreachable'));
  }

  const { records } = await pull((await startServerOn(storage)).connect(connection));
  const stored = new Set(records.map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(acknowledged.length).toBeGreaterThanOrEqual(ROUNDS * BATCH);
  const batchSizes = new Map();
  for (const id of stored) {
    const batch = Math.floor(id.slice('car-'.length) / BATCH);
    batchSizes.set(batch, (batchSizes.get(batch) ?? 0) + 1);
  }
  expect(new Set(batchSizes.values())).toEqual(new Set([BATCH]));
}, 300_000);
