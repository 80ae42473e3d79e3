import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Import Duty',
  slug: 'import-duty',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { apiAddress: process.env.API_ADDRESS as string | undefined },
});
