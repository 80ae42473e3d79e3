// npm runs `prepare` after every install in this folder, and also when another project installs this one from git.
// Only the second needs a build, and `prepack` is not run for it.
const { execFileSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const path = require('node:path');

const startedIn = path.relative(process.cwd(), realpathSync(process.env.INIT_CWD ?? '.'));
const isForAnotherProject = startedIn.startsWith('..');

if (isForAnotherProject) execFileSync('npm', ['run', 'prepack'], { stdio: 'inherit' });
