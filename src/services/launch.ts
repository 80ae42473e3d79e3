import type { Api } from '../api/Api';
import type { Connection } from '../api/connection';
import type { EndReason } from '../api/sessions/shapes';
import type { Device } from './device/Device';
import { i18n } from './i18n/translator';
import { endSession } from './session/operations';
import { keepSlicesCached, readCachedSlices } from './storage/cachedSlices';
import { readDeviceRecord, userStorage } from './storage/deviceRecord';
import { StorageError } from './storage/StorageError';
import { createStore, type AppStore, type Services } from './store';
import { malaysianDay } from './text/days';

/** The running app: one store at a time, replaced at every sign-in and sign-out. */
export class Launcher {
  /** Undefined until the device has been read. A failed read starts nothing, so no default can overwrite what is stored. */
  current: { store: AppStore; flush(): Promise<void> } | { error: unknown } | undefined;

  private readonly listeners = new Set<() => void>();
  private running = new AbortController();

  constructor(
    private readonly device: Device,
    private readonly report: Services['report'],
  ) {}

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly launch: Services['relaunch'] = async (notice) => {
    this.running.abort();
    const { signal } = (this.running = new AbortController());
    if (this.current && 'flush' in this.current) await this.current.flush();
    const opened = await this.open(signal, notice).catch((error: unknown) => ({ error }));
    if (signal.aborted) return;
    this.current = opened;
    this.listeners.forEach((listener) => listener());
  };

  private async open(closed: AbortSignal, notice?: 'revoked' | 'expired') {
    const { device, report } = this;
    const [record, token] = await Promise.all([
      readDeviceRecord(device),
      device.vault.read().catch((cause: unknown) => Promise.reject(new StorageError('storage_read', cause))),
    ]);
    const account = token ? record.account : undefined;
    const storage = userStorage(device, account?.user.id ?? 'nobody');
    const cached = account && (await readCachedSlices(storage));
    await i18n.changeLanguage(record.language ?? account?.user.language ?? device.systemLanguage() ?? 'en');

    const connection: Connection = {
      getToken: () => services.token.current,
      onUnauthorized: ({ body }) => void store.dispatch(endSession(body.reason as EndReason)).catch(report),
    };
    let api: Api | undefined;
    const services: Services = {
      device,
      api: async () => (api ??= await device.connect(connection)),
      storage,
      token: { current: account ? token : null },
      closed,
      report,
      relaunch: this.launch,
    };
    const store = createStore(services, {
      ...cached,
      session: { account, notice },
      today: malaysianDay(device.now()),
    });
    return { store, flush: keepSlicesCached(store, storage, report) };
  }
}
