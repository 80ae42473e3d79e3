import { bandsContract } from '../src/api/bands/bands.contract';
import { calculationsContract } from '../src/api/calculations/calculations.contract';
import { companiesContract } from '../src/api/companies/companies.contract';
import { lotsContract } from '../src/api/lots/lots.contract';
import { createMemoryBackend } from '../src/api/memoryApi';
import { notificationsContract } from '../src/api/notifications/notifications.contract';
import { ratesContract } from '../src/api/rates/rates.contract';
import { sessionsContract } from '../src/api/sessions/sessions.contract';
import { tariffContract } from '../src/api/tariff/tariff.contract';
import { signInDevice } from '../src/api/testing/device';
import { watchlistsContract } from '../src/api/watchlists/watchlists.contract';
import { STARTER_BANDS } from '../src/services/pricing/starterBands';
import * as lotsProvider from './lots/testing/provider';
import * as coreProvider from './testing/provider';
import { startServer } from './testing/server';

const providers = [coreProvider, lotsProvider];

const versions = {
  async 'over HTTP'() {
    const server = await startServer();
    return { connect: server.connect, acts: providers.map(({ onServer }) => onServer(server.context)) };
  },
  async 'in memory'() {
    const backend = createMemoryBackend({ bands: STARTER_BANDS });
    return { connect: backend.connect, acts: providers.map(({ inMemory }) => inMemory(backend)) };
  },
};

const contracts = {
  sessions: sessionsContract,
  rates: ratesContract,
  tariff: tariffContract,
  bands: bandsContract,
  calculations: calculationsContract,
  companies: companiesContract,
  lots: lotsContract,
  watchlists: watchlistsContract,
  notifications: notificationsContract,
};

describe.each(Object.keys(versions))('%s', (version) => {
  /** A backend of its own for one test, with the test accounts and what the provider can do to it. */
  async function start() {
    const { connect, acts } = await versions[version]();
    const signIn = (who, deviceId) => signInDevice(connect, who, deviceId);
    return { connect, signIn, provider: Object.assign({}, ...acts) };
  }

  describe.each(Object.keys(contracts))('%s', (feature) => contracts[feature](start));
});
