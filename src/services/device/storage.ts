import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './Device';

export const storage: Storage = {
  async read<Value>(keys: string[]) {
    const stored = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => {
      const json = stored.get(key);
      return json ? (JSON.parse(json) as Value) : undefined;
    });
  },
  write: (entries) =>
    AsyncStorage.multiSet(Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)])),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort(),
};
