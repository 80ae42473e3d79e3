import { buildCli } from './build/cli';
import { buildWeb } from './build/web';

const TARGETS: Record<string, () => Promise<void>> = { cli: buildCli, web: buildWeb };

async function build(names: string[]): Promise<void> {
  for (const name of names) {
    const target = TARGETS[name];
    if (!target) throw new Error(`There is no build named ${name}. Choose from cli and web.`);
    await target();
  }
}

build(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
