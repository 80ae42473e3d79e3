// Plain JavaScript with no imports from packages: the set-up runs this before any is installed.
const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

/** @param {string} name A program on PATH, or a full path. */
function findProgram(name) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return folders.map((folder) => path.resolve(folder, name)).find((file) => existsSync(file));
}

/** The CHROMIUM setting, or else the system's Chromium or Chrome. */
function findChromium() {
  return process.env.CHROMIUM || CHROMIUMS.map(findProgram).find(Boolean);
}

module.exports = { findProgram, findChromium };
