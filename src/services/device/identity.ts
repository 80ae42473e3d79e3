import { deviceName, modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import { LIMITS } from '../../api/limits';

/** How this device appears in the device list. */
export function identity() {
  const name = deviceName ?? [osName, modelName].filter(Boolean).join(' ');
  return { deviceName: name.slice(0, LIMITS.nameLength), platform: Platform.OS };
}
