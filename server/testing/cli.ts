import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { afterTest } from './cleanUp';
import { clientOf } from './server';

const ROOT = join(__dirname, '../..');

function launch(args, { storage, env } = {}) {
  const data = storage ? ['--data', storage.dataDir] : [];
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/cli/main.ts', ...args, ...data], {
    cwd: ROOT,
    env: { ...process.env, DATABASE_URL: storage?.databaseUrl ?? '', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal = 'SIGKILL') => (child.kill(signal), ended);
  afterTest(stop);
  return { child, output, ended, stop };
}

/** Runs `import-duty` to its end and gives `{ code, stdout, stderr }`. With `storage`, on that database. */
export function runCli(args, options) {
  const { child, ended } = launch(args, options);
  child.stdin.end(options?.stdin);
  return ended;
}

/** Runs `import-duty serve` in a process of its own, until `stop(signal)` or the end of the test. */
export async function runServe(args, options) {
  const { child, output, ended, stop } = launch(['serve', '--port', '0', ...args], options);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/\S+/.exec(output.stdout);
      if (address) resolve(address[0]);
    });
    ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { ...clientOf(url), output, stop };
}
