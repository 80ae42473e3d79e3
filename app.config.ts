import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const settings: Record<string, string | undefined> = process.env;

const APP_ID = settings.APP_ID ?? 'my.importduty.app';
const PAPER = { light: '#FFFFFF', dark: '#121315' };

const PHOTO_LIBRARY_REASON = {
  en: 'Choose the logo, signature, watermark and banner for your quotations.',
  ms: 'Pilih logo, tandatangan, tera air dan sepanduk untuk sebut harga anda.',
  'zh-Hans': '为您的报价单选择标志、签名、水印和横幅。',
};

const PLEX = './node_modules/@expo-google-fonts/ibm-plex-sans';
/** iOS finds a font by the name inside its file, which is the same as the key. */
const FONTS = {
  'IBMPlexSans-Regular': `${PLEX}/400Regular/IBMPlexSans_400Regular.ttf`,
  'IBMPlexSans-SemiBold': `${PLEX}/600SemiBold/IBMPlexSans_600SemiBold.ttf`,
};

/** Android stops at 6 MB by default. 10,000 calculations of 5 kB need 50; the rest is room for SQLite and more users. */
const STORAGE_MB = 256;

function apiAddress(): string | undefined {
  const address = settings.API_ADDRESS || undefined;
  if (address && !/^https?:$/.test(URL.parse(address)?.protocol ?? '')) {
    throw new Error(`API_ADDRESS must be an address such as https://duty.example.com, not "${address}".`);
  }
  // Every profile in eas.json makes a release build.
  if (settings.EAS_BUILD_PROFILE && !address?.startsWith('https://')) {
    throw new Error('A release build needs API_ADDRESS, and it must start with https://.');
  }
  return address?.replace(/\/+$/, '');
}

function withLargeStorage(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: String(STORAGE_MB) }] };
  });
}

export default (): ExpoConfig =>
  withLargeStorage({
    name: 'Import Duty',
    slug: 'import-duty',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    locales: Object.fromEntries(
      Object.entries(PHOTO_LIBRARY_REASON).map(([language, reason]) => [
        language,
        { ios: { NSPhotoLibraryUsageDescription: reason } },
      ]),
    ),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: PAPER.light,
      },
      // The server holds the history. A backup would copy margins to the cloud, and this device's id to another phone.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { output: 'single' },
    plugins: [
      'expo-background-task',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-image-picker',
        { photosPermission: PHOTO_LIBRARY_REASON.en, cameraPermission: false, microphonePermission: false },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 180,
          backgroundColor: PAPER.light,
          dark: { image: './assets/splash-dark.png', backgroundColor: PAPER.dark },
        },
      ],
      [
        'expo-font',
        {
          ios: { fonts: Object.values(FONTS) },
          // Each face is a family of its own, at the weight that a style without fontWeight asks for.
          android: {
            fonts: Object.entries(FONTS).map(([fontFamily, path]) => ({
              fontFamily,
              fontDefinitions: [{ path, weight: 400 }],
            })),
          },
        },
      ],
    ],
    extra: { apiAddress: apiAddress(), eas: { projectId: settings.EAS_PROJECT_ID } },
  });
