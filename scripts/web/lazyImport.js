/**
 * What `import()` calls on the web. Metro gathers the code that lazy chunks share into one chunk, and would load it
 * at start-up. The build takes that script out of the page and names it in a meta tag, to be fetched here on first need.
 */
const expoImport = require('expo/internal/async-require-module');

const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;

module.exports = async (...request) => {
  // Expo's loader fetches an address once, and again only after a failure.
  if (sharedChunk) await globalThis[`${__METRO_GLOBAL_PREFIX__}__loadBundleAsync`](sharedChunk);
  return expoImport(...request);
};
