import fc from 'fast-check';
import { atMinute, changeOf, pull, push, save, vellfire } from '../testing/calculation';

const summary = ({ records }) =>
  records.map(({ model, syncState, deletedAt }) => `${model} ${deletedAt ? 'deleted' : syncState}`).sort();

export function calculationsContract(start) {
  const dealer = async () => (await start()).signIn('dealer');

  test('stores a record as it was sent, under the caller whoever it names', async () => {
    const { api, user } = await dealer();
    const sent = vellfire('a', { model: `威尔法 "2.5"'); -- \\ 🚗`, price: '3150000.10' });

    const [result] = await push(
      api,
      changeOf({ ...sent, userId: 'x y', companyId: 7, syncState: 'conflict' }),
    );

    expect(result).toMatchObject({
      status: 'stored',
      record: { ...sent, revision: 1, syncState: 'synced', deletedAt: null },
    });
    expect(result.record).toMatchObject({ userId: user.id, companyId: user.companyId });
    expect((await pull(api)).records).toEqual([result.record]);
  });

  test('sending a batch twice equals sending it once', async () => {
    const { api } = await dealer();
    const original = await save(api, vellfire('a'));
    const changes = [
      changeOf(original, { model: 'Second', updatedAt: atMinute(2) }),
      changeOf(original, { model: 'Loser', updatedAt: atMinute(1) }),
      changeOf(vellfire('b', { updatedAt: '2999-01-01T00:00:00Z' })),
    ];

    const once = await api.calculations.sync({ cursor: null, changes });

    expect(await api.calculations.sync({ cursor: null, changes })).toEqual(once);
    expect(summary(once)).toEqual(['Loser conflict', 'Second synced', 'Vellfire synced']);
  });

  test('a double tap on Save makes one record', async () => {
    const { api } = await dealer();
    const change = changeOf(vellfire('a'));

    const results = await push(api, change, change, changeOf(vellfire('a')));

    expect(results.map(({ status, record }) => [status, record.revision])).toEqual(
      Array(3).fill(['stored', 1]),
    );
    expect(summary(await pull(api))).toEqual(['Vellfire synced']);
  });

  test('a reply marks as synced only the version that it answers', async () => {
    const { api } = await dealer();
    const change = changeOf(vellfire('a'));
    const [first] = await push(api, change);
    await save(api, first.record, { model: 'Edited elsewhere' });

    const repeat = await api.calculations.sync({ cursor: null, changes: [change] });

    expect(repeat.results).toEqual([first]);
    expect(repeat.records).toMatchObject([{ model: 'Edited elsewhere', revision: 2 }]);
  });

  test('an edit made on the stored revision simply applies, even from a slow clock', async () => {
    const { api } = await dealer();
    const original = await save(api, vellfire('a', { updatedAt: atMinute(9) }));

    const [result] = await push(api, changeOf(original, { model: 'Alphard', updatedAt: atMinute(1) }));

    expect(result).toMatchObject({ status: 'stored', record: { revision: 2 } });
    expect(summary(await pull(api))).toEqual(['Alphard synced']);
  });

  const early = { model: 'Early', updatedAt: '2024-01-01T08:01:00+08:00' };
  const late = { model: 'Late', updatedAt: atMinute(2) };
  const deleted = (edit) => ({ ...edit, deletedAt: edit.updatedAt });

  test.each([
    ['an edit, then a later one', early, late, 'Late synced'],
    ['an edit, then an earlier one', late, early, 'Late synced'],
    ['an edit, then a later delete', early, deleted(late), 'Late deleted'],
    ['a delete, then an earlier edit', deleted(late), early, 'Late deleted'],
    ['a delete, then a later edit', deleted(early), late, 'Late synced'],
    ['an edit, then an earlier delete', late, deleted(early), 'Late synced'],
  ])('the latest updatedAt wins and the loser is kept: %s', async (_, first, second, winner) => {
    const { api } = await dealer();
    const original = await save(api, vellfire('a'));
    await save(api, original, first);

    const [result] = await push(api, changeOf(original, second));

    const all = await pull(api);
    const entry = all.records.find(({ id }) => id !== 'a');
    expect(result).toMatchObject({ status: 'conflict', record: { id: 'a', model: 'Late' } });
    expect(summary(all)).toEqual(['Early conflict', winner]);
    expect(entry.conflictOf).toBe('a');
    expect(Boolean(entry.lostDelete)).toBe(
      [first, second].some((edit) => edit.model === 'Early' && edit.deletedAt),
    );
  });

  test('two deletes do not conflict', async () => {
    const { api } = await dealer();
    const original = await save(api, vellfire('a'));

    await push(api, changeOf(original, deleted(early)), changeOf(original, deleted(late)));

    expect(summary(await pull(api))).toEqual(['Early deleted']);
  });

  test('a conflict raises news, and its entry can be kept as a calculation of its own', async () => {
    const { api } = await dealer();
    const { news } = await api.sessions.nextEvent({});
    await push(api, changeOf(vellfire('a', late)), changeOf(vellfire('a', early)));
    const entry = (await pull(api)).records.find(({ conflictOf }) => conflictOf);

    await save(api, entry, { conflictOf: undefined });

    expect(summary(await pull(api))).toEqual(['Early synced', 'Late synced']);
    expect((await api.sessions.nextEvent({})).news).not.toBe(news);
  });

  test('a wrong phone clock neither wins for ever nor loses to its own earlier edit', async () => {
    const { api } = await dealer();
    const original = await save(api, vellfire('a'));

    const fast = await save(api, original, { model: 'Fast', updatedAt: '2999-01-01T00:00:00Z' });
    const again = await save(api, original, { model: 'Fast again', updatedAt: '2999-01-01T00:00:01Z' });
    const right = await save(api, original, { model: 'Right', updatedAt: new Date().toISOString() });

    expect(Date.parse(fast.updatedAt)).toBeLessThanOrEqual(Date.now());
    expect([again.model, right.model]).toEqual(['Fast again', 'Right']);
  });

  test('a refused record has its reason, and holds up no other', async () => {
    const { api } = await dealer();
    const faults = {
      price: '0.00',
      cif: 100650,
      rateUsed: '-3',
      year: 2999,
      engineCc: 8001,
      model: 'a\0b',
      make: 'x'.repeat(81),
      currency: 'GBP',
      rateUnit: 1,
      updatedAt: 'yesterday',
      id: '../a',
    };
    const bad = Object.entries(faults).map(([field, value]) => changeOf(vellfire('bad', { [field]: value })));
    bad.push(changeOf(vellfire('bad', { otrEnabled: true })), { mutationId: 'empty' });

    const results = await push(api, ...bad, changeOf(vellfire('good')));

    expect(results.pop().status).toBe('stored');
    expect(results.map(({ status, reason }) => `${status} ${reason.field}`)).toEqual(
      [...Object.keys(faults), 'roadTaxRegion', 'record'].map((field) => `refused ${field}`),
    );
    expect((await pull(api)).records.map(({ id }) => id)).toEqual(['good']);
  });

  test('a record past the size limit is refused', async () => {
    const { api } = await dealer();
    const operands = Object.fromEntries(Array.from({ length: 400 }, (_, key) => [key, 'x'.repeat(80)]));
    const basis = { market: 'JP', rateManual: false, pricedOn: '2024-01-01', tariffFrom: null };
    const quote = { lines: [], warnings: [{ code: 'low_price', operands }], basis };

    const [result] = await push(
      api,
      changeOf(vellfire('a', { snapshot: { version: 1, inputs: { market: 'JP' }, quote } })),
    );

    expect(result).toMatchObject({ status: 'refused', reason: { code: 'too_large' } });
  });

  test('more than 200 changes, or a made-up cursor, is refused whole', async () => {
    const { api } = await dealer();
    const changes = Array.from({ length: 201 }, (_, index) => changeOf(vellfire(`car-${index}`)));

    await expect(push(api, ...changes)).rejects.toMatchObject({ status: 400, body: { field: 'changes' } });
    await expect(pull(api, 'start')).rejects.toMatchObject({ status: 400, body: { field: 'cursor' } });
    expect((await pull(api)).records).toEqual([]);
  });

  test('a new device receives the whole history, and deletes reach every device', async () => {
    const { signIn } = await start();
    const phone = await signIn('dealer', 'phone');
    const changes = Array.from({ length: 450 }, (_, index) => changeOf(vellfire(`car-${index}`)));
    for (let from = 0; from < 450; from += 150) await push(phone.api, ...changes.slice(from, from + 150));

    const { api } = await signIn('dealer', 'tablet');
    const { records, cursor } = await pull(api);
    expect(records.map(({ id }) => id)).toEqual(changes.map(({ record }) => record.id));
    expect(await pull(api, cursor)).toMatchObject({ records: [], cursor, restored: false });

    await save(api, records[0], { deletedAt: atMinute(1) });
    expect((await pull(api, cursor)).records).toMatchObject([{ id: 'car-0', deletedAt: atMinute(1) }]);
  });

  test("one user's ids and changes never meet another's", async () => {
    const { signIn } = await start();
    const users = [await signIn('dealer'), await signIn('admin'), await signIn('otherAdmin')];
    const change = changeOf(vellfire('a'));

    for (const { api, user } of users) {
      await push(api, {
        ...change,
        baseRevision: 1,
        record: vellfire('a', { model: user.email, userId: users[0].user.id }),
      });
    }

    for (const { api, user } of users) expect(summary(await pull(api))).toEqual([`${user.email} synced`]);
  });

  test('after any seeded mix of stale edits, deletes and repeats, a following copy agrees and no edit has vanished', async () => {
    const { api } = await dealer();
    const step = fc.record({
      car: fc.nat(1),
      base: fc.nat(9),
      minute: fc.nat(9),
      remove: fc.boolean(),
      repeat: fc.nat(9),
    });
    const copy = new Map();
    const sent = [];
    const superseded = new Set();
    let cursor = null;

    for (const [run, steps] of fc
      .sample(fc.array(step, { minLength: 8, maxLength: 12 }), { seed: 4, numRuns: 10 })
      .entries()) {
      for (const { car, base, minute, remove, repeat } of steps) {
        const id = `car-${run}-${car}`;
        const stored = copy.get(id);
        const time = atMinute(minute);
        const record = vellfire(id, {
          model: `Edit ${sent.length}`,
          updatedAt: time,
          deletedAt: remove ? time : null,
        });
        const change = { ...changeOf(record), baseRevision: stored ? (base % stored.revision) + 1 : null };
        if (stored?.revision === change.baseRevision) superseded.add(stored.model);
        sent.push(change);

        const answer = await api.calculations.sync({
          cursor,
          changes: [change, sent.at(-1 - (repeat % sent.length))],
        });
        for (const changed of answer.records) copy.set(changed.id, changed);
        cursor = answer.cursor;
      }
    }

    const { records } = await pull(api);
    expect(copy).toEqual(new Map(records.map((record) => [record.id, record])));
    const edits = sent.filter(({ record }) => !record.deletedAt && !superseded.has(record.model));
    const visible = records.filter(({ deletedAt, lostDelete }) => !deletedAt && !lostDelete);
    expect(visible.map(({ model }) => model).sort()).toEqual(edits.map(({ record }) => record.model).sort());
    expect(visible.filter(({ conflictOf }) => conflictOf).length).toBeGreaterThan(5);
  });

  test.each(['7.1', '0.999'])('the cursor %s, from before a restore, starts over', async (cursor) => {
    const { api } = await dealer();
    await save(api, vellfire('a'));

    const page = await pull(api, cursor);

    expect(page).toMatchObject({ restored: true, records: [{ id: 'a' }] });
    expect(await pull(api, page.cursor)).toMatchObject({ restored: false, records: [] });
  });
}
