import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, ROOT } from './paths';

const TEST_FILE = /\.(test|contract)\.tsx?$|[\\/]testing[\\/]/;

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(path.resolve(ROOT, input)))) {
    const name = path.relative(ROOT, file);
    if (!TEST_FILE.test(name)) hash.update(`${name}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs a build, unless its output folder was made from inputs with the same content. */
export async function unlessFresh(
  output: string,
  inputs: string[],
  build: () => Promise<void>,
): Promise<void> {
  const stamp = `${output}.inputs`;
  const current = fingerprint([...inputs, 'package.json', 'package-lock.json', 'scripts/build']);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.error(`Building ${path.relative(ROOT, output)}…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, current);
}
