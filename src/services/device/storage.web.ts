import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';
import type { Storage } from './Device';

// IndexedDB, because localStorage holds only about 5 MB.
const database = createStore('import-duty', 'values');

export const storage: Storage = {
  read: (keys) => getMany(keys, database),
  write: (entries) => setMany(Object.entries(entries), database),
  remove: (keys) => delMany(keys, database),
  keys: (prefix) =>
    database('readonly', async (values) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await promisifyRequest(values.getAllKeys(range))) as string[];
    }),
};
