export function tariffContract(start) {
  test('lists future tariffs before the one in force', async () => {
    const { signIn, provider } = await start();
    const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
    await provider.publishTariff(yesterday);
    await provider.publishTariff('2999-01-01');
    const { api } = await signIn('dealer');

    const tariffs = await api.tariff.list();

    expect(tariffs.map(({ effectiveFrom }) => effectiveFrom)).toEqual(['2999-01-01', yesterday]);
    expect(tariffs[0].duty.salesTaxPct).toBe('10');
  });
}
