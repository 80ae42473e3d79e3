import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CLI, WEB_DIR } from '../../scripts/build/paths';
import { credentials, PASSWORD, type Who } from './demo';

type Settings = Record<string, string>;

/** The built `import-duty serve --demo`, on a free port and a data folder of its own. */
export class DemoServer {
  readonly dataDir = mkdtempSync(path.join(tmpdir(), 'import-duty-'));
  url = '';
  /** All that the server has printed. */
  output = '';
  private process?: ChildProcess;
  private readonly env: NodeJS.ProcessEnv;

  private constructor(settings: Settings) {
    // A developer's own DATABASE_URL must never receive test data.
    this.env = { ...process.env, DATABASE_URL: undefined, DEMO_PASSWORD: PASSWORD, WEB_DIR, ...settings };
  }

  /** `seed` is a data folder to start from, which is quicker than filling an empty one. */
  static async launch(options: { seed?: string; settings?: Settings } = {}): Promise<DemoServer> {
    const server = new DemoServer(options.settings ?? {});
    if (options.seed) cpSync(options.seed, server.dataDir, { recursive: true });
    await server.start();
    return server;
  }

  /** After a `stop`, comes back at the same address. */
  async start(): Promise<void> {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, [CLI, 'serve', '--demo', '--port', port, '--data', this.dataDir], {
      env: this.env,
    });
    this.process = child;
    const from = this.output.length;
    this.url = await new Promise((resolve, reject) => {
      let address: string | undefined;
      const read = (text: Buffer) => {
        this.output += text.toString();
        address ??= /http:\/\/[\w.]+:\d+/.exec(this.output.slice(from))?.[0];
        if (address) resolve(address);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.on('close', () => reject(new Error(`The server did not start:\n${this.output}`)));
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.process?.kill(signal)) await once(this.process, 'exit');
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stop('SIGKILL');
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** Runs `import-duty ARGS --data DIR` on this server's data and gives what it printed. Throws if it fails. */
  cli(...args: string[]): string {
    const command = [CLI, ...args, '--data', this.dataDir];
    const { status, stdout, stderr } = spawnSync(process.execPath, command, {
      env: this.env,
      encoding: 'utf8',
    });
    if (status !== 0) throw new Error(`import-duty ${args.join(' ')} failed:\n${stdout}${stderr}`);
    return stdout;
  }

  /** Signs in without a browser, which ends that account's other session, and gives a caller of the API. */
  async api(who: Who) {
    const { token } = await this.call<{ token: string }>('POST', '/auth/sign-in', credentials(who));
    return <Answer>(method: string, route: string, body?: unknown) =>
      this.call<Answer>(method, route, body, token);
  }

  private async call<Answer>(method: string, route: string, body: unknown, token?: string): Promise<Answer> {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('content-type', 'application/json');
    const response = await fetch(this.url + route, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Answer;
  }
}
