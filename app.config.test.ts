import { execFileSync } from 'node:child_process';

/** The configuration as Expo sees it once every plugin has run. */
function introspect(settings) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  return JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8', stdio: 'pipe' }));
}

describe('a store build', () => {
  let config;
  beforeAll(() => {
    config = introspect({ EAS_BUILD_PROFILE: 'production', API_ADDRESS: 'https://duty.example/' });
  });

  test('knows its server', () => {
    expect(config.extra.apiAddress).toBe('https://duty.example');
  });

  test('asks iOS for photos and background time, and nothing else', () => {
    const { infoPlist } = config._internal.modResults.ios;
    const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons).toEqual(['NSPhotoLibraryUsageDescription']);
    expect(infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('removes the Android permissions that libraries add and the app does not use', () => {
    const removed = config._internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(removed.sort()).toEqual(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  test('has room on Android for 10,000 calculations of 5 kB', () => {
    const { gradleProperties } = config._internal.modResults.android;
    const size = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(Number(size.value)).toBeGreaterThan(50);
  });
});

test.each([
  [{ EAS_BUILD_PROFILE: 'preview', API_ADDRESS: 'http://duty.example' }, 'must start with https://'],
  [{ EAS_BUILD_PROFILE: 'production', API_ADDRESS: '' }, 'needs API_ADDRESS'],
  [{ API_ADDRESS: 'duty.example' }, 'must be an address such as'],
])('%j is refused', (settings, reason) => {
  expect(() => introspect(settings)).toThrow(reason);
});
