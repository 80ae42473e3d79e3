export function bandsContract(start) {
  test("lists only the organisation's bands, by market and then by price", async () => {
    const { signIn } = await start();
    const { api, user } = await signIn('dealer');

    const bands = await api.bands.list();

    expect(bands.map(({ market, minPrice }) => `${market} ${minPrice}`)).toEqual([
      'JP 0',
      'JP 2000000',
      'JP 5000000',
      'UK 0',
      'UK 15000',
      'UK 50000',
    ]);
    expect(bands[1]).toMatchObject({
      companyId: user.companyId,
      freight: '150000',
      localTaxes: true,
      sample: true,
    });
  });
}
