import type { Storage } from '../device/Device';
import { StorageError } from './StorageError';

/** The part of a storage whose keys start with `scope`. It cannot reach the rest, and fails with a StorageError. */
export function scoped(storage: Storage, scope: string): Storage {
  const full = (key: string) => scope + key;
  const failed = (code: StorageError['code']) => (cause: unknown) =>
    Promise.reject(new StorageError(code, cause));
  return {
    read: <Value>(keys: string[]) => storage.read<Value>(keys.map(full)).catch(failed('storage_read')),
    write: (entries) =>
      storage
        .write(Object.fromEntries(Object.entries(entries).map(([key, value]) => [full(key), value])))
        .catch(failed('storage_write')),
    remove: (keys) => storage.remove(keys.map(full)).catch(failed('storage_write')),
    keys: (prefix) =>
      storage
        .keys(full(prefix))
        .then((keys) => keys.map((key) => key.slice(scope.length)), failed('storage_read')),
  };
}
