// Prints the size of each release bundle, and fails if its source map lists a development file.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const OUTPUT_DIRECTORY = join(__dirname, '../mobile/dist');
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|bench|server)\/|^\/(core|mobile)\/src\/(.*\/)?testing\/|\/react-native-web\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert(
    sources.includes('/mobile/index.tsx'),
    `The ${platform} source map's paths are not relative to the repository`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const megabytes = (statSync(join(OUTPUT_DIRECTORY, bundle)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from development`);
}
