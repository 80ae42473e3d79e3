import type { BrowserContext } from '@playwright/test';

/** Notes what no page may ever do: call another host, throw, or break the content security policy. */
export async function watchForFaults(
  context: BrowserContext,
  serverUrl: string,
  faults: string[],
): Promise<void> {
  context.on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (/^(http|ws)/.test(protocol) && origin !== serverUrl) faults.push(`Request to another host: ${href}`);
  });
  context.on('weberror', (thrown) =>
    faults.push(`Uncaught: ${thrown.error().stack ?? thrown.error().message}`),
  );
  await context.exposeFunction('reportViolation', (what: string) => faults.push(`CSP violation: ${what}`));
  await context.addInitScript(
    `addEventListener('securitypolicyviolation', (e) => reportViolation(e.violatedDirective + ' ' + e.blockedURI))`,
  );
}
