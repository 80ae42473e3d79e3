import Constants from 'expo-constants';

function apiAddress(): string {
  const configured = Constants.expoConfig?.extra?.apiAddress as string | undefined;
  if (__DEV__) {
    // Unless told otherwise, the server of `npm start`, on the computer that serves this bundle.
    const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configured ?? `http://${computer}:3000`;
  }
  if (!configured?.startsWith('https://')) {
    throw new Error('A release build needs API_ADDRESS, and it must start with https://.');
  }
  return configured;
}

/** Fixed when the app is built, from the API_ADDRESS setting that app.config.ts reads. */
export const API_ADDRESS = apiAddress();
