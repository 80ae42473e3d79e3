function addressIn(build, expoConfig) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ __esModule: true, default: { expoConfig } }));
  global.__DEV__ = build === 'development';
  return require('./apiAddress').API_ADDRESS;
}

afterEach(() => {
  global.__DEV__ = true;
});

test('a development build talks to the computer that serves it, unless told otherwise', () => {
  const hostUri = 'office.example:8081';
  expect(addressIn('development', { hostUri })).toBe('http://office.example:3000');
  expect(addressIn('development', { hostUri, extra: { apiAddress: 'http://test.example' } })).toBe(
    'http://test.example',
  );
});

test('a release build talks only over HTTPS', () => {
  expect(addressIn('release', { extra: { apiAddress: 'https://duty.example' } })).toBe(
    'https://duty.example',
  );
  expect(() => addressIn('release', { extra: { apiAddress: 'http://duty.example' } })).toThrow('https://');
  expect(() => addressIn('release', {})).toThrow('API_ADDRESS');
});
