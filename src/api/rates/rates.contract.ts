const yenRate = (effectiveFrom, rateMyr) => ({
  id: effectiveFrom,
  currency: 'JPY',
  unit: 100,
  rateMyr,
  effectiveFrom,
  fetchedAt: '2024-01-01T00:00:00.000Z',
});

export function ratesContract(start) {
  test('lists past and future rates, newest first, with their digits as published', async () => {
    const { signIn, provider } = await start();
    const [past, future] = [yenRate('2024-01-01', '3.0500'), yenRate('2999-01-01', '3.10')];
    await provider.publishRate(past);
    await provider.publishRate(future);
    const { api } = await signIn('dealer');

    expect(await api.rates.list()).toEqual([
      { ...future, sample: false },
      { ...past, sample: false },
    ]);
  });

  test('an open device hears of a new rate', async () => {
    const { signIn, provider } = await start();
    const { api } = await signIn('dealer');
    const known = await api.sessions.nextEvent({});

    const heard = api.sessions.nextEvent(known);
    await provider.publishRate(yenRate('2024-01-01', '3.05'));

    expect((await heard).news).not.toBe(known.news);
  });
}
