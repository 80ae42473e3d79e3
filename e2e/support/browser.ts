import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/programs';

export const LAUNCH: LaunchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 360, height: 740 },
  hasTouch: true,
  locale: 'en-MY',
  timezoneId: 'Asia/Kuala_Lumpur',
} satisfies BrowserContextOptions;
