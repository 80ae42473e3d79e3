import Constants from 'expo-constants';

/** Set when the app is built, from the API_ADDRESS setting that app.config.ts checks. */
export const API_ADDRESS = Constants.expoConfig?.extra?.apiAddress as string;
