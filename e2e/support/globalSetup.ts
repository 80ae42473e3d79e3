import { execFileSync } from 'node:child_process';
import { ROOT } from '../../scripts/build/paths';
import { DemoServer } from './DemoServer';

/** Builds what has changed, and fills one demo folder for every test to copy. */
export default async function globalSetup() {
  execFileSync('npm', ['run', '--silent', 'build'], { cwd: ROOT, stdio: 'inherit' });
  const seeder = await DemoServer.launch();
  await seeder.stop();
  process.env.E2E_SEED = seeder.dataDir;
  return () => seeder[Symbol.asyncDispose]();
}
