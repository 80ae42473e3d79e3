import { cleanUp } from './cleanUp';

jest.setTimeout(60_000);
afterEach(cleanUp);
