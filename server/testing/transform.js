const { transformSync } = require('esbuild');

/** The server is built with esbuild, so its tests are too: Expo's Babel preset targets phones. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'ts',
    format: 'cjs',
    target: 'node20',
    sourcemap: 'inline',
    supported: { 'dynamic-import': false },
  });
